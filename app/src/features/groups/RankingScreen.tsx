import { standings } from '@gut-diary/core/groups/ranking';
import type { Group } from '@gut-diary/core/groups/responses';
import Trophy from 'lucide-react-native/icons/trophy';
import { useToday } from '@/state/clock';
import { rankedMonth, setInRanking } from '@/state/groups/counts';
import { useAnswer, useChange } from '@/state/groups/queries';
import { formatMonthName } from '@/text/format';
import { ranking as text } from '@/text/groups';
import { List, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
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
  const entries = data?.entries ?? [];
  const awards = FIGURES.map((figure) => ({ figure, all: standings(entries, figure) })).filter(({ all }) => all.length);
  const mine = entries.find(({ member_id }) => member_id === group.member_id);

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
      {mine && !mine.bowel_count && !mine.gas_count && <Notice text={text.nothingLogged(formatMonthName(month))} />}
      <Stack gap="xs">
        <Heading>{text.heading(formatMonthName(month))}</Heading>
        <Text variant="small" color="muted">
          {text.joke}
        </Text>
      </Stack>
      {!data ? (
        <NoAnswer problem={problem} retry={retry} />
      ) : awards.length ? (
        awards.map((award) => <AwardCard key={award.figure} {...award} me={group.member_id} />)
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
