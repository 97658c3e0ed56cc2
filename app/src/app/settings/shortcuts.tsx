export { ShortcutsScreen as default } from '@/features/shortcuts/ShortcutsScreen';
