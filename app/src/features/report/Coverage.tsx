import { dayLogs, isLogged } from '@gut-diary/core/diary/days';
import { dayCount, type DayRange } from '@gut-diary/core/time/day';
import { useDiaryQuery } from '@/state/query';
import { reportText as text } from '@/text/report';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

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
  if (data?.logged === 0) {
    const advice = data.span ? text.empty.diaryRuns(data.span) : text.empty.noDiary;
    return <Notice tone="caution" title={text.empty.title} text={advice} />;
  }
  return (
    <Text variant="small" color="muted">
      {data ? text.logged(data.logged, data.inRange) : ' '}
    </Text>
  );
}
