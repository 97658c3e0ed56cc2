export { ExportScreen } from './ExportScreen';
export { ImportScreen } from './ImportScreen';
