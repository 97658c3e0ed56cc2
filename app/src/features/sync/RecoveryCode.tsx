import { newKey, readCode, type Key } from '@gut-diary/core/sync/key';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { randomBytes } from '@/platform/random';
import { showErrorToast, showToast } from '@/platform/toast';
import { common } from '@/text/common';
import { recoveryCode as text } from '@/text/recoveryCode';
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
    (await setStringAsync(code).catch(() => false)) ? showToast(text.copied) : showErrorToast(text.notCopied);
  return (
    <Card>
      <Text selectable center style={styles.code}>
        {code}
      </Text>
      <Button kind="secondary" icon={Copy} label={text.copy} onPress={copy} />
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
      <Button large label={text.keep.next} disabled={!kept} onPress={() => onDone(key)} />
      <Button kind="quiet" label={common.cancel} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Heading announced>{text.keep.title}</Heading>
      <Text>{text.keep.text}</Text>
      <Code code={key.code} />
      <Text color="muted">{text.keep.advice}</Text>
      <List>
        <SwitchRow title={text.keep.confirm} on={kept} onChange={setKept} />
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
    setError(text.enter[typeof key === 'string' ? key : 'otherKey']);
  }

  const footer = (
    <>
      <Button large label={text.enter.unlock} onPress={unlock} />
      <Button kind="quiet" label={common.cancel} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Heading announced>{text.enter.title}</Heading>
      <Text>{reason}</Text>
      <Field
        label={text.title}
        hint={text.enter.hint}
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
    else showErrorToast(text.missing);
  }
  return (
    <>
      <Row icon={KeyRound} title={text.show} onPress={show} />
      {key && (
        <Sheet title={text.title} onClose={() => setKey(null)}>
          <Text>{text.shown}</Text>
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
