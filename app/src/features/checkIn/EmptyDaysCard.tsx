export const EmptyDaysCard = () => null;
