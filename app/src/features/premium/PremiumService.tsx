export const PremiumService = () => null;
