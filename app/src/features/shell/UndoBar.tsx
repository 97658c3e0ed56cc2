import { plural, t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { announce } from '@/platform/announce';
import { takeUndo, useUndoOffers, withdrawUndo } from '@/state/save';
import { Button, IconButton } from '@/ui/Button';
import { Live } from '@/ui/Live';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

const OFFER_MS = 12_000;

export function UndoBar() {
  const styles = useStyles();
  const offers = useUndoOffers();
  const [offer, earlier] = [offers.at(-1), offers.length - 1];

  // Each offer is said, even one in the same words as the last.
  useEffect(
    () =>
      useUndoOffers.subscribe((all) =>
        all.slice(-1).forEach(({ message }) => announce(t`${message}. Undo is near the foot of the screen.`)),
      ),
    [],
  );

  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(async () => {
      // Reaching it by screen reader takes longer, so it then stays until closed. A browser always claims to have one.
      if (process.env.EXPO_OS === 'web' || !(await AccessibilityInfo.isScreenReaderEnabled())) withdrawUndo();
    }, OFFER_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  return (
    <Live>
      {offer && (
        <Inline gap="none" style={styles.bar}>
          <Stack gap="none" grow>
            <Text>{offer.message}</Text>
            {earlier > 0 && (
              <Text variant="caption" color="muted">
                {plural(earlier, { one: '# more can be undone', other: '# more can be undone' })}
              </Text>
            )}
          </Stack>
          <Button kind="quiet" label={t`Undo`} onPress={() => takeUndo(offer)} />
          <IconButton label={t`Close`} icon={X} color="muted" onPress={withdrawUndo} />
        </Inline>
      )}
    </Live>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    marginHorizontal: space.l,
    marginVertical: space.s,
    padding: space.xs,
    paddingLeft: space.l,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
}));
