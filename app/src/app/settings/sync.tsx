export { SyncRoute as default } from '@/features/sync/routes';
