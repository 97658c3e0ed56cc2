export { BackupRoute as default } from '@/features/sync/routes';
