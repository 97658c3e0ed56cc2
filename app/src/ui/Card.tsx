import type { ReactNode, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import { Stack } from './Stack';
import { Heading, Text } from './Text';
import { radius, space, themed } from './theme';

export function Card({ style, ...props }: ViewProps) {
  return <Stack {...props} style={[useStyles().card, style]} />;
}

/** A named part of a screen. */
export function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Stack gap="s" style={{ marginTop: space.xs }}>
      <Heading>{title}</Heading>
      {children}
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

/** A control under its small label. */
export function Labelled({ label, ref, children }: { label: string; ref?: Ref<View>; children: ReactNode }) {
  return (
    <Stack ref={ref} style={{ gap: 6 }}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  card: {
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
}));
