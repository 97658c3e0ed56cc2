import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUndoOffer, withdrawUndo } from '@/state/save';
import { common } from '@/text/common';
import { Button, IconButton } from '@/ui/Button';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

const OFFER_MS = 12_000;

/** Clears the buttons at the foot of a screen. */
const ABOVE_FOOTER = 92;

export function UndoBar() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offer = useUndoOffer((state) => state.offer);

  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(withdrawUndo, OFFER_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  if (!offer) return null;
  return (
    <Inline role="status" gap="none" style={[styles.bar, { bottom: bottom + ABOVE_FOOTER }]}>
      <Text style={{ flex: 1 }}>{offer.message}</Text>
      <Button kind="quiet" label={common.undo} onPress={async () => (await offer.undo()) && withdrawUndo()} />
      <IconButton label={common.close} icon={X} color="muted" onPress={withdrawUndo} />
    </Inline>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    padding: space.xs,
    paddingLeft: space.l,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
}));
