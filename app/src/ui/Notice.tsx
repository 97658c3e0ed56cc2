import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { useAnnouncement } from './Live';
import { useErrorInView } from './reveal';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const TONES = {
  info: { wash: 'accentWash', ink: 'accent', icon: Info },
  good: { wash: 'goodWash', ink: 'good', icon: CircleCheck },
  caution: { wash: 'cautionWash', ink: 'caution', icon: Info },
  danger: { wash: 'dangerWash', ink: 'danger', icon: TriangleAlert },
} as const;

type Tone = keyof typeof TONES;

interface Props {
  tone?: Tone;
  icon?: IconShape;
  title?: string;
  text: string;
  /** It is news, which a screen reader says when it appears. The danger tone always is. */
  announced?: boolean;
  /** Buttons, or more text. */
  children?: ReactNode;
}

/** A tinted message. */
export function Notice({ tone = 'info', icon, title, text, announced, children }: Props) {
  const role = tone === 'danger' ? 'alert' : announced ? 'status' : undefined;
  useAnnouncement(role && (title ?? text));
  // With a title it is a lasting warning, which has its place on the screen.
  const ref = useErrorInView<View>(tone === 'danger' && !title);
  const { wash, ink, icon: usualIcon } = TONES[tone];
  return (
    <Inline
      ref={ref}
      role={role}
      gap="m"
      style={{
        alignItems: 'flex-start',
        padding: space.m,
        borderRadius: radius.card,
        backgroundColor: useColors()[wash],
      }}
    >
      <Icon shape={icon ?? usualIcon} color={ink} />
      <Stack gap="xs" grow>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="small">{text}</Text>
        {children ? (
          <Stack gap="s" style={{ marginTop: space.xs }}>
            {children}
          </Stack>
        ) : null}
      </Stack>
    </Inline>
  );
}

/** A word or two of status, such as "Likely" or "Premium". */
export function Badge({ tone, text }: { tone?: Tone; text: string }) {
  const { wash, ink } = tone ? TONES[tone] : ({ wash: 'sunken', ink: 'muted' } as const);
  return (
    <Stack
      style={{
        paddingHorizontal: space.s,
        paddingVertical: 3,
        borderRadius: radius.s,
        backgroundColor: useColors()[wash],
      }}
    >
      <Text variant="caption" color={ink} style={{ fontWeight: '600' }}>
        {text}
      </Text>
    </Stack>
  );
}
