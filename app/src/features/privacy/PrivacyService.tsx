export const PrivacyService = () => null;
