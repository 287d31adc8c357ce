export const broadbandRoutes = { Broadband: () => require('./BroadbandScreen').BroadbandScreen };
