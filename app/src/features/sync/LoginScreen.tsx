import { readAddress, type WebDavLogin } from '@gut-diary/core/sync/clouds/webdav';
import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { PROVIDER_NAMES } from './providers';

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
    const faults = {
      notAnAddress: t`Enter the address of a WebDAV folder, without a user name or password in it.`,
      notEncrypted: t`Use an https address. Plain http would send your password unprotected.`,
    };
    setError(typeof read === 'string' ? faults[read] : null);
    if (typeof read !== 'string') return onDone({ ...read, user: user.trim(), password });
  }

  const footer = (
    <>
      <Button large label={t`Connect`} onPress={submit} />
      <Button kind="quiet" label={t`Cancel`} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={PROVIDER_NAMES.webdav} footer={footer}>
      {children}
      <Field
        {...verbatim}
        label={t`Server address`}
        hint={t`On Nextcloud: Files, Files settings, WebDAV.`}
        placeholder={t`https://cloud.example.com/remote.php/dav/files/you`}
        error={error}
        inputMode="url"
        value={address}
        onChangeText={setAddress}
      />
      <Field {...verbatim} label={t`User name`} autoComplete="username" value={user} onChangeText={setUser} />
      <Field
        {...verbatim}
        label={t`Password`}
        hint={t`Use an app password if your server offers one.`}
        autoComplete="current-password"
        secureTextEntry
        value={password}
        onChangeText={setPassword}
      />
      {process.env.EXPO_OS === 'web' && (
        <Notice
          title={t`In a browser`}
          text={t`The server must allow requests from this site (CORS). Nextcloud does not unless it is set up to. The phone apps need nothing of the kind.`}
        />
      )}
    </Screen>
  );
}
