import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Linking } from 'react-native';
import { askForOwner, hasDeviceLock } from '@/platform/deviceLock';
import { askToRemind } from '@/platform/reminder';
import { privacy } from '@/text/privacy';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { DateField } from '@/ui/DateField';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { useLockPreference, useReminderTime } from './preferences';

const EVENING = '20:00';

export function PrivacyScreen() {
  return (
    <Screen title={privacy.title}>
      {hasDeviceLock ? (
        <>
          <LockSection />
          <ReminderSection />
          <Section title={privacy.always.heading}>
            <List>
              <Row icon={EyeOff} {...privacy.always.switcher} />
              <Row icon={CloudOff} {...privacy.always.backups} onPress={() => router.navigate('/settings/backup')} />
            </List>
          </Section>
        </>
      ) : (
        <EmptyState icon={Smartphone} title={privacy.browser.title} text={privacy.browser.body} />
      )}
    </Screen>
  );
}

function LockSection() {
  const text = privacy.lock;
  const lock = useLockPreference();
  const [needsPasscode, setNeedsPasscode] = useState(false);

  // Asks first, so that nobody turns on a lock that they cannot open.
  async function turnOn() {
    const answer = await askForOwner(privacy.prompt);
    setNeedsPasscode(answer === 'noPasscode');
    if (answer === 'owner') await lock.set(true);
  }

  return (
    <Section title={text.heading} note={text.note}>
      <List>
        <SwitchRow
          title={text.row}
          detail={text.detail}
          on={Boolean(lock.data)}
          onChange={(on) => (on ? turnOn() : lock.set(null))}
        />
      </List>
      {needsPasscode && <Notice tone="danger" text={text.noPasscode} />}
    </Section>
  );
}

function ReminderSection() {
  const text = privacy.reminder;
  const time = useReminderTime();
  const [denied, setDenied] = useState(false);

  async function turnOn() {
    const allowed = await askToRemind();
    setDenied(!allowed);
    if (allowed) await time.set(EVENING);
  }

  return (
    <Section title={text.heading} note={text.note(text.notification.body)}>
      <List>
        <SwitchRow title={text.row} on={Boolean(time.data)} onChange={(on) => (on ? turnOn() : time.set(null))} />
      </List>
      {time.data ? (
        <Card>
          <DateField label={text.time} mode="time" value={time.data} onChange={time.set} />
        </Card>
      ) : null}
      {denied && (
        <Notice tone="danger" text={text.denied}>
          <Button kind="secondary" label={text.openSettings} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </Section>
  );
}
