import { lazyScreen } from '@/ui/lazyScreen';
import type { PageName } from './entry';

export const GroupsPage = lazyScreen<'Page', { name: PageName }>(() => import('./entry'), 'Page');
