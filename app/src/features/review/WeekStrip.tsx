import { observedBristol } from '@gut-diary/core/diary/bristol';
import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { isLogged, type DayLog } from '@gut-diary/core/diary/days';
import { symptomName } from '@gut-diary/core/diary/records/symptom';
import { gradeOf } from '@gut-diary/core/diary/strength';
import { strengthColor } from '@gut-diary/core/diary/strengthColors';
import { isFelt, worstOn } from '@gut-diary/core/diary/worst';
import { stoolsText } from '@gut-diary/core/figures/messages';
import type { Week } from '@gut-diary/core/figures/trends/review';
import { formatLongDay, formatWeekday } from '@gut-diary/core/text/format';
import { daysIn, weekdayOf, type Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, space, useColors, useScheme } from '@/ui/theme';

const MOST_STOOLS = 6;

/** A column a day: its stools in order from the bottom, over a bar for its worst symptom. */
export const WeekStrip = ({ week: { summary, logs } }: { week: Week }) => (
  <Inline gap="none" style={styles.strip}>
    {daysIn(summary.range).map((day) => (
      <Column key={day} day={day} log={logs.find((log) => log.day === day && isLogged(log))} />
    ))}
  </Inline>
);

function Column({ day, log }: { day: Day; log?: DayLog }) {
  const [colors, scheme] = [useColors(), useScheme()];
  const stools = log?.stools ?? [];
  const worst = log && worstOn(log);
  const more = stools.length - MOST_STOOLS;
  const weekday = formatWeekday(weekdayOf(day), 'short');
  const spoken = [formatLongDay(day), log ? stoolsText(stools.length) : t`not logged`];
  if (isFelt(worst)) spoken.push(symptomName(worst.name));
  const felt = isFelt(worst) && strengthColor(gradeOf(worst.strength ?? 1), scheme).fill;
  return (
    <View accessible role="img" aria-label={spoken.join(', ')} style={styles.column}>
      <Small color={colors.muted}>{weekday}</Small>
      <View style={[styles.symptom, { backgroundColor: felt || colors.sunken }]} />
      {stools.slice(0, MOST_STOOLS).map((stool) => {
        const type = observedBristol(stool);
        const { fill, text } = type ? bristolColor(type) : { fill: colors.sunken, text: colors.muted };
        return (
          <View key={stool.id} style={[styles.stool, { backgroundColor: fill }]}>
            <Small color={text}>{String(type ?? '?')}</Small>
          </View>
        );
      })}
      {more > 0 && <Small color={colors.muted}>{`+${more}`}</Small>}
    </View>
  );
}

const Small = ({ color, children }: { color: string; children: string }) => (
  <Text variant="caption" center maxFontSizeMultiplier={1.1} style={{ color }}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  strip: { alignItems: 'stretch', marginHorizontal: -space.s },
  column: { flex: 1, flexDirection: 'column-reverse', gap: 3 },
  stool: { marginHorizontal: 4, paddingVertical: 4, borderRadius: radius.s },
  symptom: { marginHorizontal: 4, height: 6, marginTop: 2, borderRadius: radius.round },
});
