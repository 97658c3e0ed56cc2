import { inboxText } from '@gut-diary/core/diary/inbox/entry';
import { mergeInbox } from '@gut-diary/core/diary/inbox/merge';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect, useState } from 'react';
import { inbox } from '@/platform/inbox';
import { newId } from '@/platform/random';
import { showErrorToast, showToast } from '@/platform/toast';
import { leaveSample, useIsSample, useOwnDiary, useProfile } from '@/state/diary';
import { gasTitle, typeTitle } from '@/text/entry';
import { BristolPicture } from '@/ui/BristolPicture';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** Where a link leads. One that asks for something unknown is not taken to mean a stool. */
export function QuickScreen() {
  const kind = String(useLocalSearchParams().kind ?? 'bowel')
    .trim()
    .toLowerCase();
  return kind === 'gas' || kind === 'bowel' ? <QuickLog kind={kind} /> : <Redirect href="/" />;
}

/** Any page can hold a link, so only the tap here writes. */
function QuickLog({ kind }: { kind: 'gas' | 'bowel' }) {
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
      return showErrorToast(t`Not saved. Check that there is free storage, then try again.`);
    }
    // The entry is safe in the inbox, where InboxService tries again and reports a failure.
    await mergeInbox(inbox, diary, Date.now()).catch(() => undefined);
    showToast(t`Logged`);
    router.dismissTo('/');
  }

  return (
    <Screen
      title={t`Quick log`}
      footer={<Button large label={kind === 'gas' ? t`Log gas` : t`Log a bowel movement`} onPress={log} />}
    >
      <Card style={{ alignItems: 'center', paddingVertical: space.xxl }}>
        {kind === 'gas' ? (
          <Icon shape={Wind} size={64} color="muted" />
        ) : (
          <BristolPicture type={lastBristol} size={96} />
        )}
        <Heading center>{kind === 'gas' ? gasTitle(lastGasIntensity) : typeTitle(lastBristol)}</Heading>
        <Text color="muted" center>
          {t`Nothing is saved until you tap. You can change the details afterwards.`}
        </Text>
      </Card>
    </Screen>
  );
}
