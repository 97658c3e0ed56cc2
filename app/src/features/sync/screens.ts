export { BackupScreen, SyncScreen } from './lazy';
