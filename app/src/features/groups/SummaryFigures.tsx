import type { MonthSummary } from '@gut-diary/core/groups/requests';
import { formatNumber, formatPercent } from '@/text/format';
import { groups } from '@/text/groups';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

const text = groups.summary;

/** The composer's preview and the post both draw this, so what is seen is what is sent. */
export function SummaryFigures({ summary, label = text.title }: { summary: MonthSummary; label?: string }) {
  const styles = useStyles();
  const { bowelCount, gasCount, normalDaysPct } = summary;
  const figures = [
    [formatNumber(bowelCount), text.stools(bowelCount)],
    [formatNumber(gasCount), text.gas(gasCount)],
    [normalDaysPct === null ? text.unknown : formatPercent(normalDaysPct / 100), text.normalDays],
  ];
  return (
    <Stack role="group" aria-label={label} gap="xs" style={styles.well}>
      <Text variant="caption" color="muted">
        {text.title}
      </Text>
      <Inline wrap spread>
        {figures.map(([figure, name]) => (
          <Stack key={name} accessible gap="none">
            <Text variant="heading">{figure}</Text>
            <Text variant="caption" color="muted">
              {name}
            </Text>
          </Stack>
        ))}
      </Inline>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  well: { padding: space.m, paddingRight: space.xl, borderRadius: radius.s, backgroundColor: colors.sunken },
}));
