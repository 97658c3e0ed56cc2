import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useIsSample } from '@/state/diary';
import type { Answer } from '@/state/groups/queries';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { EmptyState, Loading } from '@/ui/States';
import { Banned } from './Banned';

/** Says so when what is shown is saved, or an example. */
export function SourceNotice({ problem }: Pick<Answer<unknown>, 'problem'>) {
  if (useIsSample())
    return <Notice text={t`An example, with made-up members and posts. Nothing is sent from the sample diary.`} />;
  if (problem !== 'offline') return null;
  return <Notice announced tone="caution" icon={CloudOff} text={t`Offline — showing saved posts`} />;
}

export const openList = (): void => router.dismissTo('/groups');

/** Stands in for an answer that has not come. */
export function NoAnswer({ problem, retry, inList }: Omit<Answer<unknown>, 'data'> & { inList?: boolean }) {
  if (!problem) return <Loading />;
  if (problem === 'banned') return <Banned />;
  const { title, text } =
    problem === 'offline'
      ? { title: t`You are offline`, text: t`Nothing is saved here yet. It will appear once you are connected.` }
      : { title: t`Group unavailable`, text: t`You may no longer be a member. Your diary is not affected.` };
  return (
    <EmptyState icon={problem === 'offline' ? CloudOff : DoorClosed} title={title} text={text}>
      <Button kind="secondary" label={t`Try again`} onPress={retry} />
      {problem === 'unavailable' && !inList && <Button kind="quiet" label={t`Back to groups`} onPress={openList} />}
    </EmptyState>
  );
}
