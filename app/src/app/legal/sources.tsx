export { SourcesScreen as default } from '@/features/legal/screens';
