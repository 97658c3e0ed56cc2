export const CheckInSheet = (_: { day: string; onClose: () => void }) => null;
