// The one way in to the engine and its libraries, which keeps them out of the first screen's bundle.
export { BackupScreen } from './BackupScreen';
export { startSync } from './runner';
export { SyncScreen } from './SyncScreen';
