export { MainTabs as default } from '@/features/shell/Navigation';
