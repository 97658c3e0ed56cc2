import type { Provider } from '@gut-diary/core/sync/cloud';

export const PROVIDER_NAMES: Record<Provider, string> = { icloud: 'iCloud', drive: 'Google Drive', webdav: 'WebDAV' };
