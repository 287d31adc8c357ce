export const inboxRoutes = { Inbox: () => require('./InboxScreen').InboxScreen };
