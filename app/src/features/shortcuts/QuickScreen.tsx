import { inboxText } from '@gut-diary/core/inbox/entry';
import { mergeInbox } from '@gut-diary/core/inbox/merge';
import { localMoment } from '@gut-diary/core/time/moment';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect } from 'react';
import { inbox } from '@/platform/inbox';
import { newId } from '@/platform/random';
import { showErrorToast, showToast } from '@/platform/toast';
import { leaveSample, useIsSample, useOwnDiary, useProfile } from '@/state/diary';
import { common } from '@/text/common';
import { entryText } from '@/text/entry';
import { shortcuts } from '@/text/shortcuts';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';

/** Where a link leads. Any page can hold a link, so only the tap here writes. */
export function QuickScreen() {
  const text = shortcuts.quick;
  const kind = useLocalSearchParams().kind === 'gas' ? 'gas' : 'bowel';
  const diary = useOwnDiary();
  const isSample = useIsSample();
  const { lastBristol, lastGasIntensity } = useProfile().settings;

  // A quick log is always real, so the screen must show the real diary's last type.
  useEffect(() => {
    if (isSample) void leaveSample();
  }, [isSample]);

  async function log() {
    const id = newId();
    try {
      inbox.add(`${id}.json`, inboxText({ id, kind, ...localMoment(Date.now()), bristol: null }));
    } catch {
      return showErrorToast(common.saveFailed);
    }
    // The entry is safe in the inbox, where InboxService tries again and reports a failure.
    await mergeInbox(inbox, diary, Date.now()).catch(() => undefined);
    showToast(text.logged);
    router.dismissTo('/');
  }

  const what =
    kind === 'gas'
      ? `${entryText.gas}, ${entryText.gasIntensity(lastGasIntensity).toLowerCase()}`
      : `${entryText.type(lastBristol)}, ${entryText.typeLook(lastBristol)}`;
  return (
    <Screen title={text.title} footer={<Button large label={text.name[kind]} onPress={log} />}>
      <EmptyState icon={kind === 'gas' ? Wind : Plus} title={what} text={text.hint} />
    </Screen>
  );
}
