import { MINUTE_MS } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { leaveSample, useIsSample } from '@/state/diary';
import { withdrawUndo } from '@/state/save';
import { closeSheet } from '@/state/sheets';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space, useColors } from '@/ui/theme';

const FORGOTTEN_MS = 30 * MINUTE_MS;

function leaveToTabs(): Promise<void> {
  if (router.canDismiss()) router.dismissAll();
  return leaveSample();
}

/** Someone who comes back hours later means to log, and an entry made in the sample would be lost. */
function leaveWhenForgotten(): () => void {
  let awaySince = Infinity;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && Date.now() - awaySince >= FORGOTTEN_MS) void leaveToTabs().catch(() => undefined);
    awaySince = state === 'active' ? Infinity : Math.min(awaySince, Date.now());
  });
  return () => subscription.remove();
}

export function SampleBanner() {
  return useIsSample() ? <Banner /> : null;
}

function Banner() {
  const colors = useColors();
  const isLarge = useLargeText();
  const isInSettings = usePathname().startsWith('/settings');
  useEffect(leaveWhenForgotten, []);
  // However the sample is left: a sheet still open on an invented entry would save it into the real diary.
  useEffect(
    () => () => {
      closeSheet();
      withdrawUndo();
    },
    [],
  );

  // A page of Settings makes sense in either diary. One about a sample day, food or group does not.
  const leave = isInSettings ? leaveSample : leaveToTabs;
  return (
    <Inline role="banner" style={{ paddingLeft: space.l, paddingRight: space.s, backgroundColor: colors.cautionWash }}>
      <Text variant="small" style={{ flex: 1 }}>
        {isLarge ? t`Sample diary` : t`Sample diary. Nothing here is yours.`}
      </Text>
      <Button kind="quiet" label={t`Leave sample`} onPress={leave} />
    </Inline>
  );
}
