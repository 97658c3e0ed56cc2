import { newKey, readCode, type Key } from '@gut-diary/core/sync/key';
import { t } from '@lingui/core/macro';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { randomBytes } from '@/platform/random';
import { showErrorToast, showToast } from '@/platform/toast';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { List, Row, SwitchRow } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Heading, Text } from '@/ui/Text';
import { currentKey } from './keys';

function Code({ code }: { code: string }) {
  const copy = async () =>
    (await setStringAsync(code).catch(() => false))
      ? showToast(t`Code copied`)
      : showErrorToast(t`The code could not be copied`);
  return (
    <Card>
      <Text selectable center style={styles.code}>
        {code}
      </Text>
      <Button kind="secondary" icon={Copy} label={t`Copy code`} onPress={copy} />
    </Card>
  );
}

interface StepProps {
  title: string;
  onDone: (key: Key) => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

/** Makes a key, and hands it over only once the user says that its code is kept. */
export function KeepCodeScreen({ title, onDone, onCancel, children }: StepProps) {
  const [key] = useState(() => newKey(randomBytes));
  const [kept, setKept] = useState(false);
  const footer = (
    <>
      <Button large label={t`Continue`} disabled={!kept} onPress={() => onDone(key)} />
      <Button kind="quiet" label={t`Cancel`} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Heading announced>{t`Keep your recovery code`}</Heading>
      <Text>{t`It unlocks your synced diary and your backups on a new device. Nobody else has it, not even us, so it cannot be reset.`}</Text>
      <Code code={key.code} />
      <Text color="muted">{t`Write it down or put it in a password manager, somewhere other than this device.`}</Text>
      <List>
        <SwitchRow title={t`I have kept this code somewhere safe`} on={kept} onChange={setKept} />
      </List>
      {children}
    </Screen>
  );
}

/** Hands over only a key with one of `keyIds`. */
export function EnterCodeScreen({
  title,
  reason,
  keyIds,
  onDone,
  onCancel,
  children,
}: StepProps & { reason: string; keyIds: readonly string[] }) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);

  function unlock() {
    const key = readCode(typed);
    if (typeof key !== 'string' && keyIds.includes(key.id)) return onDone(key);
    const faults = {
      wrongLength: t`A recovery code has 32 letters and digits. Check that none is missing or doubled.`,
      mistyped: t`There is a typing mistake in this code. Compare it group by group.`,
      otherKey: t`This is a valid code, but for another diary. Nothing has been changed.`,
    };
    setError(faults[typeof key === 'string' ? key : 'otherKey']);
  }

  const footer = (
    <>
      <Button large label={t`Unlock`} onPress={unlock} />
      <Button kind="quiet" label={t`Cancel`} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Heading announced>{t`Enter your recovery code`}</Heading>
      <Text>{reason}</Text>
      <Field
        label={t`Recovery code`}
        hint={t`32 letters and digits. Capitals and dashes do not matter.`}
        error={error}
        value={typed}
        onChangeText={(value) => {
          setTyped(value);
          setError(null);
        }}
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={styles.typed}
      />
      {children}
    </Screen>
  );
}

export function ShowCodeRow() {
  const [key, setKey] = useState<Key | null>(null);
  async function show() {
    const found = await currentKey().catch(() => null);
    if (found) setKey(found);
    else showErrorToast(t`This device does not have the code`);
  }
  return (
    <>
      <Row icon={KeyRound} title={t`Show recovery code`} onPress={show} />
      {key && (
        <Sheet title={t`Recovery code`} onClose={() => setKey(null)}>
          <Text>{t`Type it on another device to sync with this diary or to open a backup. Anyone who has both the code and the files can read them.`}</Text>
          <Code code={key.code} />
        </Sheet>
      )}
    </>
  );
}

const fontFamily = process.env.EXPO_OS === 'ios' ? 'Menlo' : 'monospace';

const styles = StyleSheet.create({
  // Four groups to a line.
  code: { fontFamily, fontSize: 20, lineHeight: 30, maxWidth: 270, alignSelf: 'center' },
  typed: { fontFamily },
});
