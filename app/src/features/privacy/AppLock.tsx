import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasDeviceLock } from '@/platform/deviceLock';
import { TopLayer } from '@/platform/TopLayer';
import { useLanguage } from '@/state/language';
import { Button } from '@/ui/Button';
import { Inert } from '@/ui/Inert';
import { EmptyState, ReadFailed } from '@/ui/States';
import { FRAME_WIDTH, space, themed } from '@/ui/theme';
import { useLockPreference } from './preferences';
import { useLock } from './useLock';

interface Props {
  children: ReactNode;
}

export const AppLock = ({ children }: Props) => (hasDeviceLock ? <PhoneLock>{children}</PhoneLock> : children);

/** Draws nothing of the diary until it is known whether the lock is on. */
function PhoneLock({ children }: Props) {
  const styles = useStyles();
  const { data, failed, retry } = useLockPreference();
  if (failed)
    return (
      <View style={[styles.fill, styles.cover]}>
        <ReadFailed level={1} retry={retry} />
      </View>
    );
  return data === undefined ? null : <Guarded enabled={data !== null}>{children}</Guarded>;
}

function Guarded({ enabled, children }: Props & { enabled: boolean }) {
  const styles = useStyles();
  const { locked, unlock } = useLock(enabled);
  const language = useLanguage(({ spoken }) => spoken);
  // After the first unlock the screens stay mounted under the lock, and so does a half-typed note.
  const [opened, setOpened] = useState(false);
  if (!locked && !opened) setOpened(true);

  return (
    <>
      <Inert when={locked} style={styles.fill}>
        {opened && children}
      </Inert>
      {locked && <Cover key={language} unlock={unlock} />}
    </>
  );
}

function Cover({ unlock }: { unlock: () => Promise<void> }) {
  const styles = useStyles();
  return (
    <TopLayer>
      <View aria-modal style={[StyleSheet.absoluteFill, styles.cover]}>
        <View style={styles.message}>
          <EmptyState icon={Lock} title={t`Gut Diary is locked`} text={t`Use your face, fingerprint or passcode.`}>
            <Button large label={t`Unlock`} onPress={unlock} />
          </EmptyState>
        </View>
      </View>
    </TopLayer>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1, backgroundColor: colors.page },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  message: { width: '100%', maxWidth: FRAME_WIDTH, padding: space.l },
}));
