import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Linking } from 'react-native';
import { askForOwner, hasDeviceLock } from '@/platform/deviceLock';
import { askToRemind } from '@/platform/reminder';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { DateField } from '@/ui/DateField';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { useLockPreference, useReminderTime } from './preferences';
import { reminderWords } from './reminderWords';

const EVENING = '20:00';

export function PrivacyScreen() {
  return (
    <Screen title={t`Lock and reminder`}>
      {hasDeviceLock ? (
        <>
          <LockSection />
          <ReminderSection />
          <Section title={t`Always on`}>
            <List>
              <Row
                icon={EyeOff}
                title={t`Hidden in the app switcher`}
                detail={t`The preview never shows your diary.`}
              />
              <Row
                icon={CloudOff}
                title={t`Left out of phone backups`}
                detail={t`Those are not always encrypted end to end. Keep a copy with Sync or Backup.`}
                onPress={() => router.navigate('/settings/backup')}
              />
            </List>
          </Section>
        </>
      ) : (
        <EmptyState
          icon={Smartphone}
          title={t`These are in the phone app`}
          text={t`A browser cannot lock the diary or remind you. Anyone who uses this browser profile can open it, so keep your device locked.`}
        />
      )}
    </Screen>
  );
}

function LockSection() {
  const lock = useLockPreference();
  const [needsPasscode, setNeedsPasscode] = useState(false);

  // Asks first, so that nobody turns on a lock that they cannot open.
  async function turnOn() {
    const answer = await askForOwner(t`Unlock Gut Diary`);
    setNeedsPasscode(answer === 'noPasscode');
    if (answer === 'owner') await lock.set(true);
  }

  return (
    <Section
      title={t({ message: 'Lock', context: 'noun' })}
      note={t`Quick logging still works while the app is locked.`}
    >
      <List>
        <SwitchRow
          title={t`Lock the app`}
          detail={t`Asks for your face, fingerprint or passcode each time you come back.`}
          on={Boolean(lock.data)}
          onChange={(on) => (on ? turnOn() : lock.set(null))}
        />
      </List>
      {needsPasscode && <Notice tone="danger" text={t`Set a passcode in your phone’s settings first.`} />}
    </Section>
  );
}

function ReminderSection() {
  const time = useReminderTime();
  const [denied, setDenied] = useState(false);

  async function turnOn() {
    const allowed = await askToRemind();
    setDenied(!allowed);
    if (allowed) await time.set(EVENING);
  }

  return (
    <Section
      title={t`Reminder`}
      note={t`Beside the app’s name it says only “${{ words: reminderWords().body }}” It follows local time when you travel.`}
    >
      <List>
        <SwitchRow
          title={t`Daily reminder`}
          on={Boolean(time.data)}
          onChange={(on) => (on ? turnOn() : time.set(null))}
        />
      </List>
      {time.data ? (
        <Card>
          <DateField
            label={t({ message: 'Time', comment: 'Of day' })}
            mode="time"
            value={time.data}
            onChange={time.set}
          />
        </Card>
      ) : null}
      {denied && (
        <Notice tone="danger" text={t`Notifications are turned off for Gut Diary, so the reminder cannot appear.`}>
          <Button kind="secondary" label={t`Open phone settings`} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </Section>
  );
}
