import { disconnect, ignoreOtherDiaries } from '@gut-diary/core/sync/connect';
import { decide } from '@gut-diary/core/sync/generation';
import { isStuck, type SyncState } from '@gut-diary/core/sync/state';
import { formatTime } from '@gut-diary/core/text/format';
import { localMoment } from '@gut-diary/core/time/moment';
import { plural, t } from '@lingui/core/macro';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { showErrorToast } from '@/platform/toast';
import { useNow } from '@/state/clock';
import { useOwnDiary } from '@/state/diary';
import { lastSynced, problemTitle } from '@/text/syncStatus';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Intro } from './Intro';
import { adviceFor, remedyFor } from './problems';
import { PROVIDER_NAMES } from './providers';
import { ShowCodeRow } from './RecoveryCode';
import { syncSoon, useSyncing } from './runner';
import type { Setup } from './useSetup';

interface Props {
  state: SyncState;
  setup: Setup;
}

const thenSync = (change: Promise<void>) =>
  change.then(syncSoon, () => showErrorToast(t`Not saved. Check that there is free storage, then try again.`));

export function SyncStatus({ state, setup, children }: Props & { children: ReactNode }) {
  const own = useOwnDiary();
  const now = useNow();
  const syncing = useSyncing((run) => run.syncing);
  const [asking, setAsking] = useState(false);
  const deleting = state.mode === 'deleting';
  const { action, ...question } = deleting
    ? {
        action: t`Stop trying`,
        title: t`Leave the copy in your cloud?`,
        text: t`It stays there, encrypted, and your other devices may keep their entries.`,
        confirm: t`Leave it there`,
      }
    : {
        action: t`Turn off sync`,
        title: t`Turn off sync?`,
        text: t`Your diary stays on this device, and its encrypted copy stays in your cloud. Delete all removes that copy only while sync is on.`,
        confirm: t`Turn off`,
      };

  return (
    <Screen title={t`Sync`} footer={<Button large label={deleting ? t`Try again` : t`Sync now`} onPress={syncSoon} />}>
      {deleting ? (
        <Intro
          icon={CloudOff}
          title={t`Deleting from your cloud`}
          text={t`This device is empty already. The synced copy goes as soon as your cloud can be reached.`}
        />
      ) : (
        <Intro
          icon={state.problem || isStuck(state, now) ? CloudAlert : CloudCheck}
          title={t`Sync is on with ${{ cloud: PROVIDER_NAMES[state.provider] }}`}
          text={syncing ? t`Syncing…` : lastSynced(state.syncedAt, now)}
        >
          <Progress />
        </Intro>
      )}
      {children ?? <Problem state={state} setup={setup} />}
      {!deleting && <Findings state={state} setup={setup} />}
      <List>
        {!deleting && <ShowCodeRow />}
        <Row icon={CloudOff} title={action} onPress={() => setAsking(true)} />
      </List>
      {!deleting && (
        <Text variant="small" color="muted">
          {t`Sync runs by itself after each change, and whenever you open the app.`}
        </Text>
      )}
      {asking && (
        <ConfirmSheet {...question} onConfirm={() => thenSync(disconnect(own))} onClose={() => setAsking(false)} />
      )}
    </Screen>
  );
}

function Progress() {
  const { progress } = useSyncing();
  return progress === null ? null : <ProgressBar label={t`Syncing…`} value={progress} />;
}

function Problem({ state, setup }: Props) {
  const { problem, provider, mode, waitUntil } = state;
  const now = useNow();
  const isMoving = useSyncing(({ progress }) => progress !== null);
  if (!problem)
    return isStuck(state, now) && !isMoving ? (
      <Notice
        tone="caution"
        title={t`Sync is not finishing`}
        text={t`Your cloud is slow or does not answer, so your latest entries may be only on this device. Keep the app open until it finishes, or make a backup.`}
      />
    ) : null;
  const advice =
    waitUntil && waitUntil > now
      ? t`It asked us to wait, so the next try is at ${{ time: formatTime(localMoment(waitUntil)) }}.`
      : adviceFor(problem, provider);
  const remedy = mode === 'on' || problem === 'signedOut' ? remedyFor(problem) : undefined;
  const askLogin = problem === 'signedOut' || problem === 'moved';
  return (
    <Notice
      tone="caution"
      title={problemTitle(problem)}
      text={mode === 'on' ? t`${advice} Your diary is safe on this device.` : advice}
    >
      {remedy && <Button label={remedy} onPress={() => setup.begin(provider, { askLogin })} />}
    </Notice>
  );
}

const undecidedText = ({ undecidedEntries: count, wasEmptied }: SyncState) =>
  wasEmptied
    ? t`What that device had is gone from here too. ${plural(count, {
        0: 'This one still holds something that it had not seen.',
        one: 'This one still holds # entry that it had not seen.',
        other: 'This one still holds # entries that it had not seen.',
      })} Sync waits for your choice.`
    : t`Sync was off here at the time, so nothing has been deleted. ${plural(count, {
        0: 'This device holds something of that diary.',
        one: 'This device holds # entry of that diary.',
        other: 'This device holds # entries of that diary.',
      })} Sync waits for your choice.`;

function Findings({ state, setup }: Props) {
  const { undecided, findings, provider } = state;
  const own = useOwnDiary();
  const keyIds = findings.otherKeyIds;
  return (
    <>
      {undecided.length > 0 && (
        <Notice tone="caution" title={t`The diary was deleted on another device`} text={undecidedText(state)}>
          <Button label={t`Keep and sync`} onPress={() => thenSync(decide(own, 'keep'))} />
          <Button kind="danger" label={t`Delete here too`} onPress={() => thenSync(decide(own, 'delete'))} />
        </Notice>
      )}
      {findings.damaged > 0 && (
        <Notice
          tone="danger"
          title={plural(
            { count: findings.damaged },
            { one: '# damaged file was refused', other: '# damaged files were refused' },
          )}
          text={t`Something in your cloud was altered or cut. It is left there and nothing is taken from it, so some entries from another device may be missing here.`}
        />
      )}
      {findings.tooNew > 0 && (
        <Notice
          tone="caution"
          title={t`Update Gut Diary`}
          text={t`Another device syncs in a newer format. Its latest entries arrive once you update.`}
        />
      )}
      {keyIds.length > 0 && (
        <Notice
          title={t`Another diary syncs here`}
          text={t`It has a different recovery code. If it is yours, enter that code to bring the two together.`}
        >
          <Button label={t`Enter its code`} onPress={() => setup.begin(provider, { keyIds })} />
          <Button kind="quiet" label={t`Leave it alone`} onPress={() => thenSync(ignoreOtherDiaries(own))} />
        </Notice>
      )}
    </>
  );
}
