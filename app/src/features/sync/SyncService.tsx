export const SyncService = () => null;
