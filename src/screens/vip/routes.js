export const vipRoutes = {
  Invite: () => require('./InviteScreen').InviteScreen,
  RewardClaims: () => require('./RewardClaimsScreen').RewardClaimsScreen,
};
