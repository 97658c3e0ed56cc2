import { readAddress, type WebDavLogin } from '@gut-diary/core/sync/clouds/webdav';
import { useState, type ReactNode } from 'react';
import { common } from '@/text/common';
import { sync } from '@/text/sync';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

const text = sync.login;
const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

interface Props {
  initial?: WebDavLogin;
  onDone: (login: WebDavLogin) => unknown;
  onCancel: () => void;
  children: ReactNode;
}

export function LoginScreen({ initial, onDone, onCancel, children }: Props) {
  const [address, setAddress] = useState(initial?.address ?? '');
  const [user, setUser] = useState(initial?.user ?? '');
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submit() {
    const read = readAddress(address);
    setError(typeof read === 'string' ? text[read] : null);
    if (typeof read !== 'string') return onDone({ ...read, user: user.trim(), password });
  }

  const footer = (
    <>
      <Button large label={text.connect} onPress={submit} />
      <Button kind="quiet" label={common.cancel} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={sync.providers.webdav.name} footer={footer}>
      {children}
      <Field
        {...verbatim}
        label={text.address}
        hint={text.addressHint}
        placeholder={text.addressExample}
        error={error}
        inputMode="url"
        value={address}
        onChangeText={setAddress}
      />
      <Field {...verbatim} label={text.user} autoComplete="username" value={user} onChangeText={setUser} />
      <Field
        {...verbatim}
        label={text.password}
        hint={text.passwordHint}
        autoComplete="current-password"
        secureTextEntry
        value={password}
        onChangeText={setPassword}
      />
      {process.env.EXPO_OS === 'web' && <Notice {...text.browser} />}
    </Screen>
  );
}
