import { inboxText } from '@gut-diary/core/diary/inbox/entry';
import { mergeInbox } from '@gut-diary/core/diary/inbox/merge';
import { localMoment } from '@gut-diary/core/time/moment';
import { router, useLocalSearchParams } from 'expo-router';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect, useState } from 'react';
import { inbox } from '@/platform/inbox';
import { newId } from '@/platform/random';
import { showErrorToast, showToast } from '@/platform/toast';
import { leaveSample, useIsSample, useOwnDiary, useProfile } from '@/state/diary';
import { common } from '@/text/common';
import { entryText } from '@/text/entry';
import { shortcuts } from '@/text/shortcuts';
import { BristolPicture } from '@/ui/BristolPicture';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** Where a link leads. Any page can hold a link, so only the tap here writes. */
export function QuickScreen() {
  const text = shortcuts.quick;
  const kind = useLocalSearchParams().kind === 'gas' ? 'gas' : 'bowel';
  // One id for the visit, so that a second tap while the screen slides away adds nothing.
  const [id] = useState(newId);
  const diary = useOwnDiary();
  const isSample = useIsSample();
  const { lastBristol, lastGasIntensity } = useProfile().settings;

  // A quick log is always real, so the screen must show the real diary's last type.
  useEffect(() => {
    if (isSample) void leaveSample();
  }, [isSample]);

  async function log() {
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
      <Card style={{ alignItems: 'center', paddingVertical: space.xxl }}>
        {kind === 'gas' ? (
          <Icon shape={Wind} size={64} color="muted" />
        ) : (
          <BristolPicture type={lastBristol} size={96} />
        )}
        <Heading center>{what}</Heading>
        <Text color="muted" center>
          {text.hint}
        </Text>
      </Card>
    </Screen>
  );
}
