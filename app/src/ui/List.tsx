import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Emblem } from './Emblem';
import { Icon, type IconShape } from './Icon';
import { Inline, Stack } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { radius, space, themed } from './theme';
import { useBusy } from './useBusy';

/** Rows on one ruled card. For rows without a bound on their number, there is `LongList`. */
export function List({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.ruled}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconShape;
  /** Shown at the end, such as a setting's current value. */
  value?: string;
  danger?: boolean;
  /** One of the few ways on from a screen, and not a setting among many. */
  featured?: boolean;
  onPress?: () => unknown;
  /** Controls at the end of a row that is not itself tapped. */
  children?: ReactNode;
}

function RowText({ title, detail, icon, value, danger, featured }: RowProps) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const words = (
    <View style={!value ? styles.fill : detail && !isLarge ? styles.beside : styles.shrink}>
      <Text variant={featured ? 'lead' : 'body'} color={danger ? 'danger' : 'text'}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
  return (
    <>
      {icon &&
        !isLarge &&
        (featured ? (
          <Emblem shape={icon} size={44} ink="accent" fill="accentWash" />
        ) : (
          <Icon shape={icon} color={danger ? 'danger' : 'muted'} />
        ))}
      {value ? (
        <Inline wrap spread grow style={styles.pair}>
          {words}
          <Text color="muted" style={styles.shrink}>
            {value}
          </Text>
        </Inline>
      ) : (
        words
      )}
    </>
  );
}

const spoken = ({ title, value, detail }: RowProps) => [title, detail, value].filter(Boolean).join(', ');

export function Row(props: RowProps) {
  const styles = useStyles();
  const [press] = useBusy(() => props.onPress?.());
  if (useLargeText() && !props.onPress && props.children)
    return (
      <Stack gap="xs" style={styles.stacked}>
        <Inline>
          <RowText {...props} />
        </Inline>
        <View style={styles.controls}>{props.children}</View>
      </Stack>
    );
  return props.onPress ? (
    <Tap label={spoken(props)} onPress={press} style={styles.row}>
      <RowText {...props} />
      <Icon shape={ChevronRight} size={18} color="outline" />
    </Tap>
  ) : (
    <Inline style={styles.row}>
      <RowText {...props} />
      {props.children}
    </Inline>
  );
}

/** The whole row is the switch, which makes it large enough for a thumb. */
export function SwitchRow({
  on,
  onChange,
  disabled,
  ...props
}: Pick<RowProps, 'title' | 'detail' | 'icon'> & {
  on: boolean;
  onChange: (on: boolean) => unknown;
  disabled?: boolean;
}) {
  const styles = useStyles();
  const [press] = useBusy(() => onChange(!on));
  return (
    <Tap role="switch" label={spoken(props)} aria-checked={on} disabled={disabled} onPress={press} style={styles.row}>
      <RowText {...props} />
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  list: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  stacked: { paddingHorizontal: space.l, paddingVertical: 10 },
  controls: { alignItems: 'flex-end' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  // A long detail wraps beside the value; only a long value moves under it.
  beside: { flexGrow: 1, flexBasis: '50%' },
  pair: { rowGap: 0 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
}));
