import type { MonthSummary } from '@gut-diary/core/groups/requests';
import { formatNumber, formatPercent } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

/** The composer's preview and the post both draw this, so what is seen is what is sent. */
export function SummaryFigures({ summary, label }: { summary: MonthSummary; label?: string }) {
  const styles = useStyles();
  const { bowelCount, gasCount, normalDaysPct } = summary;
  const figures = [
    [formatNumber(bowelCount), plural({ count: bowelCount }, { one: 'stool', other: 'stools' })],
    [formatNumber(gasCount), plural({ count: gasCount }, { one: 'gas episode', other: 'gas episodes' })],
    [normalDaysPct === null ? '–' : formatPercent(normalDaysPct / 100), t`normal days`],
  ];
  return (
    <Stack role="group" aria-label={label ?? t`My month so far`} gap="xs" style={styles.well}>
      <Text variant="caption" color="muted">
        {t`My month so far`}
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
