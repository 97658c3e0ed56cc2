import { use, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useAnnouncement } from './Live';
import { useErrorInView } from './reveal';
import { TextScaleLimit } from './textScale';
import { SERIF, useColors, type Colors } from './theme';

const variants = StyleSheet.create({
  /** A screen's name. */
  title: { fontFamily: SERIF, fontSize: 28, lineHeight: 34 },
  /** A section's name, or the one sentence of a statistic. */
  heading: { fontFamily: SERIF, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: SERIF, fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums'] },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  /** The title of a featured row, which stands for a heading. */
  lead: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  /** On a pill or a segment. */
  control: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16 },
});

/** Text that is large already grows less, as the systems' own titles do. */
const GROWTH: Partial<Record<keyof typeof variants, number>> = { title: 1.4, figure: 1.5, heading: 1.7, lead: 1.6 };

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Colors;
  center?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'text', center, style, ...props }: Props) {
  const colors = useColors();
  const limit = use(TextScaleLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(limit, GROWTH[variant] ?? limit)}
      {...props}
      style={[variants[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
    />
  );
}

/** Text that screen readers list as a heading. `announced` is for a new step that takes the place of the last. */
export function Heading({ level = 2, announced, ...props }: Props & { level?: 1 | 2 | 3; announced?: boolean }) {
  useAnnouncement(announced ? String(props.children) : undefined);
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />;
}

/** Text that is announced when it appears. */
export function AlertText(props: Props & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}

/** What is wrong, beside the control at fault. */
export function ErrorText(props: { id?: string; children: string }) {
  return <AlertText ref={useErrorInView<NativeText>()} variant="small" color="danger" {...props} />;
}
