import { BRISTOL_TYPES } from '@gut-diary/core/diary/bristol';
import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { sumOf } from '@gut-diary/core/figures/finding';
import { daysText, ofDaysText, stoolsText, usualText } from '@gut-diary/core/figures/messages';
import { formatNumber } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { gasIntensityName, stressLevelName } from '@/text/entry';
import { Statistic } from '@/ui/Statistic';
import { useColors } from '@/ui/theme';
import { BarChart } from './BarChart';
import { Meters } from './Meters';
import type { MonthPair, NamedMonth } from './pair';
import { gasSentence, normalDaysSentence, stoolsSentence, stressSentence, typesSentence } from './sentences';

interface Props {
  pair: MonthPair;
}

const levels = (what: string, labels: string[]) => labels.map((label) => ({ label, spokenLabel: `${what}, ${label}` }));

const isPatchy = (pair: MonthPair) => pair.some(({ days }) => days.isPatchy);

function Types({ pair }: Props) {
  const untyped = sumOf(pair, ({ stools }) => stools.untyped);
  const assumed = sumOf(pair, ({ stools }) => stools.assumed);
  // Days whose stools were only counted would lower every type's rate.
  const asShares = isPatchy(pair) || untyped > 0;
  const method = [
    asShares
      ? t`Bars show each Bristol type’s share of the stools. The numbers are totals.`
      : t`Bars show each Bristol type per logged day, so a part month compares fairly. The numbers are totals.`,
  ];
  const caveats = [
    assumed > 0 &&
      plural(assumed, {
        one: '# quick log is left out until you confirm the type.',
        other: '# quick logs are left out until you confirm the type.',
      }),
    untyped > 0 && plural(untyped, { one: '# imported stool has no type.', other: '# imported stools have no type.' }),
  ];
  return (
    <Statistic sentence={typesSentence(pair)} method={method} caveats={caveats}>
      <BarChart
        pair={pair}
        groups={BRISTOL_TYPES.map((type) => ({
          label: String(type),
          spokenLabel: t`Type ${type}`,
          color: bristolColor(type).fill,
        }))}
        countsOf={({ bristol, days, stools }) =>
          (stools.count ? bristol.observed : days.forRates)
            ? { counts: bristol.types.map(({ count }) => count), per: asShares ? bristol.observed : days.forRates }
            : 'notLogged'
        }
      />
    </Statistic>
  );
}

function NormalDays({ pair }: Props) {
  // Without a share, the bar shows no more than is known.
  const daysOf = ({ bristol: { normalDays }, days }: NamedMonth) =>
    normalDays.share === null ? days.inRange : normalDays.outOf;
  const method = [t`A day is in the normal range when most of its stools are type 3 or 4. A day with no stool is not.`];
  return (
    <Statistic sentence={normalDaysSentence(pair)} method={method}>
      <Meters
        pair={pair}
        valueOf={(month) => {
          const { observed, normalDays } = month.bristol;
          return observed || normalDays.share !== null ? normalDays.count / daysOf(month) : null;
        }}
        figureOf={(month) => ofDaysText(month.bristol.normalDays.count, daysOf(month))}
        full={1}
        color={bristolColor(3).fill}
      />
    </Statistic>
  );
}

function stoolsInDays({ stools: { count }, days: { forRates } }: NamedMonth): string {
  const [stools, knownDays] = [stoolsText(count), daysText(forRates)];
  return t`${stools} in ${knownDays}`;
}

function stoolsOnDays({ stools: { count, days }, days: { inRange } }: NamedMonth): string {
  const [stools, someDays] = [stoolsText(count), ofDaysText(days, inRange)];
  return t`${stools} on ${someDays}`;
}

function Frequency({ pair }: Props) {
  const colors = useColors();
  const { usualStoolsADay } = useProfile().settings;
  const usual = usualStoolsADay !== null && usualText(usualStoolsADay);
  const method = [
    isPatchy(pair)
      ? t`Bars show the days with a logged stool. Where many days are not known, there is no rate a day.`
      : t`Over the days with a stool, gas or a confirmed none.`,
    t`If you had no stool on a day, say so in its check-in.`,
  ];
  return (
    <Statistic
      sentence={stoolsSentence(pair)}
      method={method}
      caveats={[usual && t`Your usual when well is ${usual}.`]}
    >
      {isPatchy(pair) ? (
        <Meters
          pair={pair}
          valueOf={({ stools, days }) => (days.forRates ? stools.days / days.inRange : null)}
          figureOf={stoolsOnDays}
          full={1}
          color={colors.accent}
        />
      ) : (
        <Meters
          pair={pair}
          valueOf={({ stools }) => stools.perDay}
          figureOf={stoolsInDays}
          full={1.15 * Math.max(1, ...pair.map(({ stools }) => stools.perDay ?? 0))}
          color={colors.accent}
        />
      )}
    </Statistic>
  );
}

function totalOfGas({ gas, name: month }: NamedMonth): string | false {
  const count = formatNumber(gas.count);
  return gas.outOf > 0 && t`In all, ${count} in ${month}.`;
}

function Gas({ pair }: Props) {
  const asShares = pair.some(({ gas }) => gas.count && gas.perDay === null);
  const caption = asShares
    ? t`Bars show each strength’s share of the episodes. The numbers are totals.`
    : t`Bars show each strength per logged day. The numbers are totals.`;
  return (
    <Statistic sentence={gasSentence(pair)} method={[caption, ...pair.map(totalOfGas)]}>
      <BarChart
        pair={pair}
        groups={levels(t({ message: 'Gas', comment: 'Flatulence' }), [1, 2, 3].map(gasIntensityName))}
        countsOf={({ gas: { status, byIntensity, count, outOf } }) =>
          status === 'notRecorded' || status === 'notLogged'
            ? status
            : { counts: byIntensity, per: asShares ? count : outOf }
        }
      />
    </Statistic>
  );
}

const Stress = ({ pair }: Props) => (
  <Statistic
    sentence={stressSentence(pair)}
    method={[t`Bars show each level’s share of the entries that give one. The numbers are totals.`]}
  >
    <BarChart
      pair={pair}
      groups={levels(t`Stress`, [0, 1, 2, 3, 4].map(stressLevelName))}
      countsOf={({ stress: { status, byLevel, given } }) =>
        status === 'seen' ? { counts: byLevel, per: given } : status
      }
    />
  </Statistic>
);

export const Charts = ({ pair }: Props) => (
  <>
    <Types pair={pair} />
    <NormalDays pair={pair} />
    <Frequency pair={pair} />
    {pair.some(({ gas }) => gas.count) && <Gas pair={pair} />}
    {pair.some(({ stress }) => stress.given) && <Stress pair={pair} />}
  </>
);
