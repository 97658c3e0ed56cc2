import { SYNC_KEY, type SyncState } from '@gut-diary/core/sync/state';
import Cloud from 'lucide-react-native/icons/cloud';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { systemCloud } from '@/platform/systemCloud';
import { useOwnDiary } from '@/state/diary';
import { useLocal } from '@/state/query';
import { sync as text } from '@/text/sync';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/States';
import { Intro } from './Intro';
import { LoginScreen } from './LoginScreen';
import { EnterCodeScreen, KeepCodeScreen } from './RecoveryCode';
import { SyncStatus } from './SyncStatus';
import { useSetup, type Setup } from './useSetup';

export function SyncScreen() {
  const query = useLocal<SyncState>(useOwnDiary(), SYNC_KEY);
  const setup = useSetup();
  const { step, failure, close } = setup;
  const failed = failure && <Notice tone="danger" {...text.problem(failure.problem, failure.provider)} />;

  if (step?.name === 'login')
    return (
      <LoginScreen initial={step.login} onDone={(login) => setup.open({ provider: 'webdav', login })} onCancel={close}>
        {failed}
      </LoginScreen>
    );
  if (step?.name === 'newCode')
    return (
      <KeepCodeScreen title={text.title} onDone={(key) => setup.finish(step, key)} onCancel={close}>
        {failed}
      </KeepCodeScreen>
    );
  if (step?.name === 'enterCode')
    return (
      <EnterCodeScreen
        title={text.title}
        reason={text.join.text}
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
    <Screen title={text.title}>
      {failed}
      <Loaded query={query}>{() => <ChooseCloud setup={setup} />}</Loaded>
    </Screen>
  );
}

function ChooseCloud({ setup }: { setup: Setup }) {
  return (
    <>
      <Intro icon={LockKeyhole} title={text.intro.title} text={text.intro.text} />
      <Section title={text.intro.choose} note={text.intro.note}>
        <List>
          {[...(systemCloud ? [systemCloud.provider] : []), 'webdav' as const].map((provider) => (
            <Row
              key={provider}
              icon={provider === 'webdav' ? Server : Cloud}
              title={text.providers[provider].name}
              detail={text.providers[provider].detail}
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
      <Button kind="quiet" label={text.join.afresh} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={text.join.afreshTitle}
          text={text.join.afreshText}
          confirm={text.join.afreshConfirm}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
