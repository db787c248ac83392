/**
 * The PushService of a build without a push vendor. It has no device token, so notifications
 * reach the inbox and, through the socket, the open app.
 *
 * @type {import('../ServicesContext').PushService}
 */
export const pushService = {
  register: async () => null,
  onMessage: () => () => {},
};
