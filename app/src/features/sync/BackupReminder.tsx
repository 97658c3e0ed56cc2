export const BackupReminder = () => null;
