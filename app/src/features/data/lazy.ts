// The one way in to the readers and writers of files, which keeps them out of a browser's first screen.
export { ExportScreen } from './ExportScreen';
export { ImportScreen } from './ImportScreen';
