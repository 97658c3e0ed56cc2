import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useIsSample } from '@/state/diary';
import type { Answer } from '@/state/groups/queries';
import { common } from '@/text/common';
import { exampleGroup, groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { EmptyState, Loading } from '@/ui/States';
import { Banned } from './Banned';

/** Says so when what is shown is saved, or an example. */
export function SourceNotice({ problem }: Pick<Answer<unknown>, 'problem'>) {
  if (useIsSample()) return <Notice text={exampleGroup.label} />;
  if (problem !== 'offline') return null;
  return <Notice announced tone="caution" icon={CloudOff} text={groups.offline} />;
}

export const openList = (): void => router.dismissTo('/groups');

/** Stands in for an answer that has not come. */
export function NoAnswer({ problem, retry, inList }: Omit<Answer<unknown>, 'data'> & { inList?: boolean }) {
  if (!problem) return <Loading />;
  if (problem === 'banned') return <Banned />;
  const { title, text } = problem === 'offline' ? groups.nothingSaved : groups.unavailable;
  return (
    <EmptyState icon={problem === 'offline' ? CloudOff : DoorClosed} title={title} text={text}>
      <Button kind="secondary" label={common.tryAgain} onPress={retry} />
      {problem === 'unavailable' && !inList && (
        <Button kind="quiet" label={groups.unavailable.back} onPress={openList} />
      )}
    </EmptyState>
  );
}
