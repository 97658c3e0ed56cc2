// The one way into the group code, so that a browser loads it as one piece and only when needed.
import { monthOf } from '@gut-diary/core/time/month';
import { useEffect } from 'react';
import { useToday } from '@/state/clock';
import { useIsSample, useOwnDiary } from '@/state/diary';
import { useSubscription } from '@/state/entitlement';
import { startErrands } from '@/state/groups/errands';
import { useGroupsStarted } from '@/state/groups/session';
import { Loading } from '@/ui/States';
import { AboutScreen } from './AboutScreen';
import { FeedScreen } from './FeedScreen';
import { GroupSettingsScreen } from './GroupSettingsScreen';
import { InGroup } from './InGroup';
import { ListScreen } from './ListScreen';
import { RankingScreen } from './RankingScreen';

const PAGES = {
  list: ListScreen,
  feed: () => <InGroup screen={FeedScreen} />,
  about: () => <InGroup screen={AboutScreen} />,
  ranking: () => <InGroup screen={RankingScreen} />,
  settings: GroupSettingsScreen,
};

export type PageName = keyof typeof PAGES;

export function Page({ name }: { name: PageName }) {
  const Shown = PAGES[name];
  // A query stays with the cache that it began in, so the sample and the user's own groups share no screen.
  const key = String(useIsSample());
  return useGroupsStarted() ? <Shown key={key} /> : <Loading />;
}

export function Errands() {
  const own = useOwnDiary();
  const subscription = useSubscription();
  // A subscription that has not been read yet must not be reported as lapsed.
  const started = useGroupsStarted() && subscription !== undefined;
  const isPremium = subscription !== undefined && 'premiumUntil' in subscription;
  // A new month has counts to share.
  const month = monthOf(useToday());
  useEffect(() => (started ? startErrands(own, isPremium) : undefined), [own, started, isPremium, month]);
  return null;
}
