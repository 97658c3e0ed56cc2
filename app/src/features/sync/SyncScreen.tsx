import { SYNC_KEY, type SyncState } from '@gut-diary/core/sync/state';
import { t } from '@lingui/core/macro';
import Cloud from 'lucide-react-native/icons/cloud';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { systemCloud } from '@/platform/systemCloud';
import { useOwnDiary } from '@/state/diary';
import { useLocal } from '@/state/query';
import { problemTitle } from '@/text/syncStatus';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/States';
import { Intro } from './Intro';
import { LoginScreen } from './LoginScreen';
import { adviceFor } from './problems';
import { PROVIDER_NAMES } from './providers';
import { EnterCodeScreen, KeepCodeScreen } from './RecoveryCode';
import { SyncStatus } from './SyncStatus';
import { useSetup, type Setup } from './useSetup';

export function SyncScreen() {
  const query = useLocal<SyncState>(useOwnDiary(), SYNC_KEY);
  const setup = useSetup();
  const { step, failure, close } = setup;
  const failed = failure && (
    <Notice tone="danger" title={problemTitle(failure.problem)} text={adviceFor(failure.problem, failure.provider)} />
  );

  if (step?.name === 'login')
    return (
      <LoginScreen initial={step.login} onDone={(login) => setup.open({ provider: 'webdav', login })} onCancel={close}>
        {failed}
      </LoginScreen>
    );
  if (step?.name === 'newCode')
    return (
      <KeepCodeScreen title={t`Sync`} onDone={(key) => setup.finish(step, key)} onCancel={close}>
        {failed}
      </KeepCodeScreen>
    );
  if (step?.name === 'enterCode')
    return (
      <EnterCodeScreen
        title={t`Sync`}
        reason={t`This cloud already holds a diary. Its code is under Settings, Sync on a device that has it. That code then also opens the backups that you make here.`}
        keyIds={step.keyIds}
        onDone={(key) => setup.finish(step, key)}
        onCancel={close}
      >
        {failed}
        <WithoutCode onConfirm={() => setup.startDiary(step)} />
      </EnterCodeScreen>
    );
  if (query.data && query.data.mode !== 'off')
    return (
      <SyncStatus state={query.data} setup={setup}>
        {failed}
      </SyncStatus>
    );
  return (
    <Screen title={t`Sync`}>
      {failed}
      <Loaded query={query}>{() => <ChooseCloud setup={setup} />}</Loaded>
    </Screen>
  );
}

function ChooseCloud({ setup }: { setup: Setup }) {
  const devices = {
    icloud: t`Your iPhones and iPads`,
    drive: t`Your Android devices`,
    webdav: t`Nextcloud and others, on any device`,
  };
  return (
    <>
      <Intro
        icon={LockKeyhole}
        title={t`Your diary, in your own cloud`}
        text={t`Keep devices in step, and lose nothing with a lost phone. Entries are encrypted before they leave, so neither the cloud nor we can read them.`}
      />
      <Section title={t`Choose a cloud`} note={t`Entries that are already on each device are all kept.`}>
        <List>
          {[...(systemCloud ? [systemCloud.provider] : []), 'webdav' as const].map((provider) => (
            <Row
              key={provider}
              icon={provider === 'webdav' ? Server : Cloud}
              title={PROVIDER_NAMES[provider]}
              detail={devices[provider]}
              onPress={() => setup.begin(provider, { askLogin: true })}
            />
          ))}
        </List>
      </Section>
    </>
  );
}

function WithoutCode({ onConfirm }: { onConfirm: () => unknown }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quiet" label={t`I do not have the code`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t`Sync as a separate diary?`}
          text={t`The diary that is there cannot be opened without its code, and is left untouched. This device will sync beside it.`}
          confirm={t`Sync separately`}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
