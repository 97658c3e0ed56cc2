import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { SERIF, useColors, type Colors } from './theme';

const variants = StyleSheet.create({
  /** A screen's name. */
  title: { fontFamily: SERIF, fontSize: 28, lineHeight: 34 },
  /** A section's name, or the one sentence of a statistic. */
  heading: { fontFamily: SERIF, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: SERIF, fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums'] },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Colors;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[variants[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
    />
  );
}

/** Text that screen readers list as a heading. */
export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />;
}

/** What is wrong, beside the control at fault. It is announced when it appears. */
export const ErrorText = ({ children }: { children: string }) => (
  <Text role="alert" variant="small" color="danger">
    {children}
  </Text>
);
