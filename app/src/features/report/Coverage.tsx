import { dayLogs, isLogged } from '@gut-diary/core/diary/days';
import { ofDaysText } from '@gut-diary/core/figures/messages';
import { formatDate } from '@gut-diary/core/text/format';
import { dayCount, type DayRange } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useDiaryQuery } from '@/state/query';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

function adviceFor(span: DayRange | null): string {
  if (!span) return t`Log a few days first, then come back for your report.`;
  const [from, to] = [formatDate(span.from), formatDate(span.to)];
  return t`Choose other dates. Your diary runs from ${from} to ${to}.`;
}

/** How much of the period is logged, so that an empty one is known before exporting. */
export function Coverage({ range: { from, to } }: { range: DayRange }) {
  const { data } = useDiaryQuery(
    async (reader) => ({
      logged: dayLogs(await reader.slice({ from, to })).filter(isLogged).length,
      inRange: dayCount({ from, to }),
      span: await reader.span(),
    }),
    [from, to],
  );
  if (data?.logged === 0)
    return <Notice tone="caution" title={t`Nothing is logged in this period`} text={adviceFor(data.span)} />;
  const someDays = data && ofDaysText(data.logged, data.inRange);
  return (
    <Text variant="small" color="muted">
      {someDays ? t`Logged on ${someDays}.` : ' '}
    </Text>
  );
}
