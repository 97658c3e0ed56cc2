/** The server that served the app, unless the build names another. */
export const groupServer: string | undefined =
  process.env.EXPO_PUBLIC_GROUPS_URL?.replace(/\/$/, '') || location.origin;
