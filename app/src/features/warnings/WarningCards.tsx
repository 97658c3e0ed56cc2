export const WarningCards = () => null;
