import type { Group } from '@gut-diary/core/groups/responses';
import Trophy from 'lucide-react-native/icons/trophy';
import { useToday } from '@/state/clock';
import { rankedMonth, setInRanking } from '@/state/groups/counts';
import { useAnswer, useChange } from '@/state/groups/queries';
import { formatMonthName } from '@/text/format';
import { ranking as text } from '@/text/groups';
import { List, SwitchRow } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { EmptyState } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { AwardCard } from './AwardCard';
import { NoAnswer, SourceNotice } from './Notices';

const FIGURES = ['kilograms', 'metres', 'watts'] as const;

export function RankingScreen({ group }: { group: Group }) {
  const month = rankedMonth(useToday());
  const { data, problem, retry } = useAnswer('readRanking', { id: group.id, month });
  const change = useChange();

  const optIn = (
    <List>
      <SwitchRow
        title={text.takePart}
        detail={text.takePartDetail}
        on={group.in_ranking}
        onChange={(on) => change((call) => setInRanking(call, group.id, on), on ? undefined : text.countsErased)}
      />
    </List>
  );

  return (
    <Screen title={text.title}>
      <SourceNotice problem={problem} />
      {optIn}
      <Stack gap="xs">
        <Heading>{text.heading(formatMonthName(month))}</Heading>
        <Text variant="small" color="muted">
          {text.joke}
        </Text>
      </Stack>
      {!data ? (
        <NoAnswer problem={problem} retry={retry} />
      ) : data.entries.length ? (
        FIGURES.map((figure) => <AwardCard key={figure} figure={figure} entries={data.entries} me={group.member_id} />)
      ) : (
        <EmptyState icon={Trophy} title={text.emptyTitle} text={text.emptyText} />
      )}
      {data?.waiting ? (
        <Text variant="small" color="muted" center>
          {text.waiting(data.waiting)}
        </Text>
      ) : null}
    </Screen>
  );
}
