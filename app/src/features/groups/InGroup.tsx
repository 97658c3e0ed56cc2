import type { Group } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ComponentType } from 'react';
import { useIsSample } from '@/state/diary';
import { followGroup } from '@/state/groups/live';
import { useAnswer } from '@/state/groups/queries';
import { Screen } from '@/ui/Screen';
import { NoAnswer } from './Notices';

/** Draws a screen for the group in the route, and keeps it live while it is in front. */
export function InGroup({ screen: Shown }: { screen: ComponentType<{ group: Group; joined: Group[] }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, problem, retry } = useAnswer('listGroups', {});
  const joined = data?.groups ?? [];
  const group = joined.find((known) => known.id === id);
  const [isFocused, isSample] = [useIsFocused(), useIsSample()];
  const isLive = Boolean(group) && isFocused && !isSample;
  useEffect(() => (isLive ? followGroup(id) : undefined), [id, isLive]);

  if (group) return <Shown group={group} joined={joined} />;
  return (
    <Screen title={t`Groups`}>
      <NoAnswer problem={data ? 'unavailable' : problem} retry={retry} />
    </Screen>
  );
}
