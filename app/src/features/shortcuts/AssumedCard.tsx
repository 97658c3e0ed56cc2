export const AssumedCard = () => null;
