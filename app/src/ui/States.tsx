import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { Stack } from './Stack';
import { Heading, Text } from './Text';
import { radius, space, themed, useColors } from './theme';

/** Says why there is nothing here. Its children are the buttons for what to do next. */
export function EmptyState({
  icon,
  title,
  text,
  announced,
  level,
  children,
}: {
  icon: IconShape;
  title: string;
  text: string;
  announced?: boolean;
  /** 1 where it stands in for the whole app. */
  level?: 1 | 2;
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack style={styles.empty}>
      <View style={styles.emblem}>
        <Icon shape={icon} size={28} color="muted" />
      </View>
      <Heading center level={level} variant="heading" announced={announced}>
        {title}
      </Heading>
      <Text color="muted" center>
        {text}
      </Text>
      {children ? (
        <Stack gap="s" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

export function Loading() {
  return (
    <ActivityIndicator accessible aria-label={t`Loading`} color={useColors().muted} style={{ padding: space.xxl }} />
  );
}

export function ReadFailed({ retry, level }: { retry: () => unknown; level?: 1 | 2 }) {
  return (
    <EmptyState
      announced
      level={level}
      icon={TriangleAlert}
      title={t`Your diary could not be read`}
      text={t`Nothing has been changed or deleted.`}
    >
      <Button label={t`Try again`} onPress={retry} />
    </EmptyState>
  );
}

/** Draws a query's data, or its loading or error state. */
export function Loaded<T>({
  query,
  children,
}: {
  query: { data: T | undefined; failed: boolean; retry: () => void };
  children: (data: T) => ReactNode;
}) {
  if (query.failed) return <ReadFailed retry={query.retry} />;
  return query.data === undefined ? <Loading /> : children(query.data);
}

/** Takes a share from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, value) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  empty: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.l },
  emblem: { padding: space.l, borderRadius: radius.l, backgroundColor: colors.sunken },
  actions: { alignSelf: 'stretch', marginTop: space.s },
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.rule,
    overflow: 'hidden',
  },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
}));
