import { BRISTOL_TYPES } from '@gut-diary/core/diary/bristol';
import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import type { ReactNode } from 'react';
import { useProfile } from '@/state/diary';
import { entryText } from '@/text/entry';
import { statisticsText as text, type MonthPair } from '@/text/statistics';
import { Card } from '@/ui/Card';
import { Heading, Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { BarChart } from './BarChart';
import { Meters } from './Meters';

const TYPES = BRISTOL_TYPES.map((type) => ({
  label: String(type),
  spokenLabel: entryText.type(type),
  color: bristolColor(type).fill,
}));

const levels = (what: string, labels: string[]) => labels.map((label) => ({ label, spokenLabel: `${what}, ${label}` }));
const GAS = levels(entryText.gas, [1, 2, 3].map(entryText.gasIntensity));
const STRESS = levels(entryText.stress, [0, 1, 2, 3, 4].map(entryText.stressLevel));

/** One plain sentence above one simple graphic. */
function Statistic(props: { sentence: string; notes: (string | false)[]; children: ReactNode }) {
  return (
    <Card>
      <Heading style={{ fontSize: 18, lineHeight: 24 }}>{props.sentence}</Heading>
      {props.children}
      <Text variant="caption" color="muted">
        {props.notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

function Frequency({ pair, isPatchy }: { pair: MonthPair; isPatchy: boolean }) {
  const colors = useColors();
  const { usualStoolsADay } = useProfile().settings;
  const caption = isPatchy ? text.stools.patchyCaption(pair) : text.stools.caption;
  return (
    <Statistic
      sentence={text.stools.sentence(pair)}
      notes={[caption, usualStoolsADay !== null && text.stools.usual(usualStoolsADay)]}
    >
      {isPatchy ? (
        <Meters
          pair={pair}
          valueOf={({ stools, days }) => (days.forRates ? stools.days / days.inRange : null)}
          figureOf={text.stools.patchyFigure}
          full={1}
          color={colors.accent}
        />
      ) : (
        <Meters
          pair={pair}
          valueOf={({ stools }) => stools.perDay}
          figureOf={text.stools.figure}
          full={1.15 * Math.max(1, ...pair.map(({ stools }) => stools.perDay ?? 0))}
          color={colors.accent}
        />
      )}
    </Statistic>
  );
}

export function Charts({ pair }: { pair: MonthPair }) {
  const isPatchy = pair.some((month) => month.isPatchy);
  const onlyCounted = pair[0].stools.untyped + pair[1].stools.untyped;
  const quickLogs = pair[0].stools.assumed + pair[1].stools.assumed;
  // Days whose stools were only counted would lower every type's rate.
  const typesAsShares = isPatchy || onlyCounted > 0;
  return (
    <>
      <Statistic
        sentence={text.types.sentence(pair)}
        notes={[
          typesAsShares ? text.types.sharesCaption : text.types.caption,
          quickLogs > 0 && text.types.assumed(quickLogs),
          onlyCounted > 0 && text.types.onlyCounted(onlyCounted),
        ]}
      >
        <BarChart
          pair={pair}
          groups={TYPES}
          countsOf={({ bristol, days, stools }) =>
            (stools.count ? bristol.observed : days.forRates)
              ? {
                  counts: bristol.types.map(({ count }) => count),
                  per: typesAsShares ? bristol.observed : days.forRates,
                }
              : null
          }
        />
      </Statistic>
      <Statistic sentence={text.normalDays.sentence(pair)} notes={[text.normalDays.caption]}>
        <Meters
          pair={pair}
          valueOf={({ bristol }) => bristol.normalDays.share}
          figureOf={text.normalDays.figure}
          full={1}
          color={bristolColor(3).fill}
        />
      </Statistic>
      <Frequency pair={pair} isPatchy={isPatchy} />
      {pair.some(({ gas }) => gas.count) && (
        <Statistic
          sentence={text.gas.sentence(pair)}
          notes={[isPatchy ? text.gas.patchyCaption : text.gas.caption, text.gas.total(pair)]}
        >
          <BarChart
            pair={pair}
            groups={GAS}
            countsOf={({ gas, days }) =>
              days.forRates ? { counts: gas.byIntensity, per: isPatchy ? gas.count : days.forRates } : null
            }
          />
        </Statistic>
      )}
      {pair.some(({ stress }) => stress.given) && (
        <Statistic sentence={text.stress.sentence(pair)} notes={[text.stress.caption]}>
          <BarChart
            pair={pair}
            groups={STRESS}
            countsOf={({ stress }) => (stress.given ? { counts: stress.byLevel, per: stress.given } : null)}
          />
        </Statistic>
      )}
    </>
  );
}
