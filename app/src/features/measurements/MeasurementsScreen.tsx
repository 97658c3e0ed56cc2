import { amountText } from '@gut-diary/core/diary/measures';
import { latestMeasurements } from '@gut-diary/core/diary/store/measurements';
import { measurementSeries, type Series } from '@gut-diary/core/figures/measurements';
import { formatDate, formatTime } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { useProfile } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { openSheet } from '@/state/sheets';
import { facts } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';

const ROWS = { first: 3, more: 20 };

/** The latest readings of each measure. Its children come first. */
export function MeasurementsScreen({ children }: { children: ReactNode }) {
  const { settings } = useProfile();
  const [shown, setShown] = useState<Record<string, number>>({});
  const most = Math.max(ROWS.first, ...Object.values(shown)) + 1;
  const query = useDiaryQuery((reader) => latestMeasurements(reader, most), [most]);
  return (
    <Screen
      title={t`Measurements`}
      footer={
        <Button large icon={Plus} label={t`Add a measurement`} onPress={() => openSheet({ name: 'measurement' })} />
      }
    >
      {children}
      <Loaded query={query}>
        {(measurements) =>
          measurements.length ? (
            measurementSeries({ measurements, settings }).map((series) => {
              const rows = shown[series.key] ?? ROWS.first;
              const showMore = () => setShown({ ...shown, [series.key]: rows + ROWS.more });
              return <Readings key={series.key} series={series} rows={rows} onMore={showMore} />;
            })
          ) : (
            <EmptyState
              icon={Weight}
              title={t`Nothing measured yet`}
              text={t`Add your weight, a temperature or a test result, such as calprotectin or CRP. Each gets a chart in Statistics, and goes in the doctor’s report.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Readings({ series: { label, points }, rows, onMore }: { series: Series; rows: number; onMore: () => void }) {
  return (
    <Section title={label}>
      <List>
        {points
          .slice(-rows)
          .reverse()
          .map(({ day, measurement }) => (
            <Row
              key={measurement.id}
              featured
              title={amountText(measurement)}
              detail={facts(formatDate(day), !measurement.untimed && formatTime(measurement), measurement.note)}
              onPress={() => openSheet({ name: 'measurement', measurement })}
            />
          ))}
      </List>
      {points.length > rows && (
        <Button
          kind="quiet"
          label={t`Show earlier`}
          spokenLabel={t`Show earlier: ${label}`}
          onPress={onMore}
          style={{ alignSelf: 'flex-start', marginVertical: -6 }}
        />
      )}
    </Section>
  );
}
