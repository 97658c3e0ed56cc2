import { symptomLabel } from '@gut-diary/core/diary/records/symptom';
import { gradeOf } from '@gut-diary/core/diary/strength';
import { PERIOD_COLOR, strengthColor } from '@gut-diary/core/diary/strengthColors';
import type { Bin } from '@gut-diary/core/figures/bins';
import type { MedicineUse } from '@gut-diary/core/figures/medicines';
import { daysText } from '@gut-diary/core/figures/messages';
import { hadBlood } from '@gut-diary/core/figures/signs';
import { meanStrength } from '@gut-diary/core/figures/trends/symptoms';
import type { Trend } from '@gut-diary/core/figures/trends/trend';
import { addDays, dayCount, dayNumber, daysIn, overlapOf, type Day, type DayRange } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useColors, useScheme } from '@/ui/theme';

const MOST_SYMPTOMS = 6;
const HEIGHT = { symptom: 22, least: 4, mark: 10 };

/** What else happened on the chart's days: symptoms, blood, periods and medicines. */
export function Lanes({ trend }: { trend: Trend }) {
  const [colors, scheme] = [useColors(), useScheme()];
  const { bins, logs, symptoms, periods, summary } = trend;
  const { range, medicines } = summary;
  const bloodDays = logs.filter(hadBlood).length;
  const bleeds = periods.map((period) => overlapOf(range, period)).filter(({ from, to }) => from <= to);
  const markIf = (happened: boolean, color: string) => (happened ? { height: HEIGHT.mark, color } : null);

  return (
    <>
      {symptoms.slice(0, MOST_SYMPTOMS).map((figure) => (
        <Lane key={figure.name} name={symptomLabel(figure.name)} days={figure.days} height={HEIGHT.symptom}>
          <Marks
            bins={bins}
            markOf={(bin) => {
              const strength = meanStrength(figure, bin.logs);
              if (!strength) return null;
              const height = Math.max(HEIGHT.least, (HEIGHT.symptom * strength) / 10);
              return { height, color: strengthColor(gradeOf(strength), scheme).fill };
            }}
          />
        </Lane>
      ))}
      {bloodDays > 0 && (
        <Lane name={t`Blood or black`} days={bloodDays}>
          <Marks bins={bins} markOf={(bin) => markIf(bin.logs.some(hadBlood), colors.danger)} />
        </Lane>
      )}
      {bleeds.length > 0 && (
        <Lane name={t({ message: 'Period', comment: 'Menstruation' })} days={bleeds.flatMap(daysIn).length}>
          {bleeds.map((bleed) => (
            <Band key={bleed.from} range={range} part={bleed} color={PERIOD_COLOR[scheme]} />
          ))}
        </Lane>
      )}
      {[...new Set(medicines.map(({ treatmentId }) => treatmentId))].map((id) => (
        <TreatmentLane key={id} trend={trend} uses={medicines.filter(({ treatmentId }) => treatmentId === id)} />
      ))}
    </>
  );
}

/** A band for each daily course, and a mark for each other dose. */
function TreatmentLane({ trend: { logs, summary }, uses }: { trend: Trend; uses: MedicineUse[] }) {
  const { accent } = useColors();
  const ids = uses.map(({ medicine }) => medicine.id);
  const logged = logs.filter(({ doses }) => doses.some(({ medicineId }) => ids.includes(medicineId)));
  const taken = uses.map(({ medicine, course, due, missed }) =>
    (course && medicine.everyDays === 1 ? daysIn(course) : due).filter((day) => !missed.includes(day)),
  );
  taken.push(logged.map(({ day }) => day));
  return (
    <Lane name={uses[0]?.medicine.name ?? ''} days={new Set(taken.flat()).size}>
      {taken.flatMap(runsIn).map((part, place) => (
        <Band key={place} range={summary.range} part={part} color={accent} />
      ))}
    </Lane>
  );
}

function runsIn(days: Day[]): DayRange[] {
  const runs: DayRange[] = [];
  for (const day of days) {
    const last = runs.at(-1);
    if (last && addDays(last.to, 1) === day) last.to = day;
    else runs.push({ from: day, to: day });
  }
  return runs;
}

function Lane(props: { name: string; days: number; height?: number; children: ReactNode }) {
  const { name, height = HEIGHT.mark } = props;
  const days = daysText(props.days);
  return (
    <Stack gap="xs" accessible role="img" aria-label={t`${name} on ${days}`}>
      <Inline spread>
        <Text variant="label" style={{ flexShrink: 1 }}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {days}
        </Text>
      </Inline>
      <View style={[styles.lane, { height: height + 1, borderColor: useColors().rule }]}>{props.children}</View>
    </Stack>
  );
}

const Marks = ({ bins, markOf }: { bins: Bin[]; markOf: (bin: Bin) => { height: number; color: string } | null }) =>
  bins.map((bin) => {
    const mark = markOf(bin);
    return (
      <View key={bin.start} style={styles.slot}>
        {mark && <View style={[styles.mark, { height: mark.height, backgroundColor: mark.color }]} />}
      </View>
    );
  });

function Band({ range, part, color }: { range: DayRange; part: DayRange; color: string }) {
  const percent = (days: number) => `${(100 * days) / dayCount(range)}%` as const;
  const place = { left: percent(dayNumber(part.from) - dayNumber(range.from)), width: percent(dayCount(part)) };
  return <View style={[styles.band, place, { backgroundColor: color, borderColor: useColors().card }]} />;
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', alignItems: 'flex-end', borderBottomWidth: 1 },
  slot: { flex: 1, alignItems: 'center' },
  mark: { width: '74%', maxWidth: 32, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  band: { position: 'absolute', bottom: 0, height: HEIGHT.mark, minWidth: 4, borderRadius: 3, borderRightWidth: 1 },
});
