export const DailyInsightCard = () => null;
