export { BackupScreen as default } from '@/features/sync/screens';
