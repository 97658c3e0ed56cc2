/** Such as "https://groups.example.com". Without one, a build has no groups. */
export const groupServer: string | undefined = process.env.EXPO_PUBLIC_GROUPS_URL?.replace(/\/$/, '') || undefined;
