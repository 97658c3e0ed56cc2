export { ExportScreen, ImportScreen } from './lazy';
