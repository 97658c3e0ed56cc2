import { Children, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLargeText } from './textScale';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
  ref?: Ref<View>;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

/** Children one under another. */
export function Stack({ gap = 'm', grow, style, ...props }: Props) {
  return <View {...props} style={[gap !== 'none' && gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Inline({ gap = 's', wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />;
}

/** Children in equal columns, or one under another when the text is large. */
export function Columns({ children }: { children: ReactNode }) {
  if (useLargeText()) return <Stack gap="s">{children}</Stack>;
  return (
    <Inline style={{ alignItems: 'stretch' }}>
      {Children.map(children, (child) => (
        <Stack grow>{child}</Stack>
      ))}
    </Inline>
  );
}
