import type { Cloud } from '@gut-diary/core/sync/cloud';

/** The cloud that comes with the phone's own account. */
export interface SystemCloud {
  provider: 'icloud' | 'drive';
  open(): Cloud;
  /** May show the system's dialogue, so it follows a tap. */
  signIn(): Promise<void>;
}
