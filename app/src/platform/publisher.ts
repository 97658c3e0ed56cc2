/** Whoever ships this build. A store build without them is refused by app.config.ts. */
export const publisher = {
  name: process.env.EXPO_PUBLIC_PUBLISHER,
  email: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
};
