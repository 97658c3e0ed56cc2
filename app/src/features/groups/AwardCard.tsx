import type { Figure, Standing } from '@gut-diary/core/groups/ranking';
import { t } from '@lingui/core/macro';
import Crown from 'lucide-react-native/icons/crown';
import Scroll from 'lucide-react-native/icons/scroll';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { radius, space, useColors } from '@/ui/theme';
import { awards } from './awards';

const LOOKS = {
  kilograms: { icon: Weight, ink: 'caution', wash: 'cautionWash' },
  metres: { icon: Scroll, ink: 'accent', wash: 'accentWash' },
  watts: { icon: Wind, ink: 'good', wash: 'goodWash' },
} as const;

/** Second, first and third from left to right, with the height of each place's step. */
const PODIUM_ORDER = [1, 0, 2];
const STEP_HEIGHTS = [76, 56, 40];

const ROWS_AT_A_TIME = 20;

export function AwardCard({ figure, all, me }: { figure: Figure; all: Standing[]; me: string }) {
  const colors = useColors();
  const [shown, setShown] = useState(5);
  const [{ icon, ink, wash }, award] = [LOOKS[figure], awards()[figure]];
  const isLarge = useLargeText();
  // Large text has no room on a podium, and everyone is listed instead.
  const podium = isLarge ? [] : PODIUM_ORDER;
  const rest = all.filter(({ member_id }, index) => index >= podium.length && (index < shown || member_id === me));
  const total = all.reduce((sum, { value }) => sum + value, 0);
  const nameOf = ({ member_id, nickname }: Standing) => (member_id === me ? t`${nickname} (you)` : nickname);
  const amountOf = ({ value }: Standing) => award.amount(value);
  const spoken = (standing: Standing) =>
    ({
      accessible: true,
      role: 'img',
      'aria-label': t`Place ${{ place: standing.place }}, ${{ nickname: nameOf(standing) }}, ${{ amount: amountOf(standing) }}`,
    }) as const;

  const step = (standing: Standing) => {
    const isFirst = standing.place === 1;
    return (
      <Stack key={standing.member_id} {...spoken(standing)} gap="none" style={styles.column}>
        {isFirst && <Icon shape={Crown} size={22} color={ink} />}
        <Text variant="small" center numberOfLines={2} style={styles.wide}>
          {nameOf(standing)}
        </Text>
        <Text variant="heading" center style={styles.wide}>
          {amountOf(standing)}
        </Text>
        <View
          style={[
            styles.step,
            { minHeight: STEP_HEIGHTS[standing.place - 1], backgroundColor: colors[isFirst ? ink : wash] },
          ]}
        >
          <Text variant="figure" color={isFirst ? 'onAccent' : ink}>
            {standing.place}
          </Text>
        </View>
      </Stack>
    );
  };

  return (
    <Card>
      <Inline gap="m">
        {!isLarge && (
          <View style={[styles.emblem, { backgroundColor: colors[wash] }]}>
            <Icon shape={icon} size={24} color={ink} />
          </View>
        )}
        <Stack gap="none" grow>
          <Heading level={3}>{award.title}</Heading>
          <Text variant="small" color="muted">
            {award.measure}
          </Text>
        </Stack>
      </Inline>
      <Inline gap="xs" style={[styles.podium, { borderBottomColor: colors[ink] }]}>
        {podium.flatMap((index) => all[index] ?? []).map(step)}
      </Inline>
      {rest.map((standing) => (
        <Inline key={standing.member_id} {...spoken(standing)} gap="m">
          <Text color="muted">{standing.place}</Text>
          <Inline wrap spread grow style={{ rowGap: 0 }}>
            <Text style={styles.name}>{nameOf(standing)}</Text>
            <Text variant="strong">{amountOf(standing)}</Text>
          </Inline>
        </Inline>
      ))}
      {all.length > shown && (
        <Button kind="quiet" label={t`Show more members`} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
      <Text variant="small" color="muted">
        {award.likeness(total)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: { padding: 10, borderRadius: radius.m, transform: [{ rotate: '-6deg' }] },
  podium: { alignItems: 'flex-end', justifyContent: 'center', borderBottomWidth: 2 },
  column: { flex: 1, maxWidth: 140, alignItems: 'center' },
  wide: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    borderTopLeftRadius: radius.s,
    borderTopRightRadius: radius.s,
  },
  name: { flexShrink: 1 },
});
