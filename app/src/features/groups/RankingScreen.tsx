import { standings } from '@gut-diary/core/groups/ranking';
import type { Group } from '@gut-diary/core/groups/responses';
import { formatMonthName } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import Trophy from 'lucide-react-native/icons/trophy';
import { useToday } from '@/state/clock';
import { rankedMonth, setInRanking } from '@/state/groups/counts';
import { useAnswer, useChange } from '@/state/groups/queries';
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
        title={t`Take part in the ranking`}
        detail={t`Shares two counts for each finished month, stools and gas, with this group. Turning it off erases them.`}
        on={group.in_ranking}
        onChange={(on) =>
          change((call) => setInRanking(call, group.id, on), on ? undefined : t`Your counts were erased`)
        }
      />
    </List>
  );

  return (
    <Screen title={t`Ranking`}>
      <SourceNotice problem={problem} />
      {optIn}
      {mine && !mine.bowel_count && !mine.gas_count && (
        <Notice text={t`You logged no stool or gas in ${{ month: formatMonthName(month) }}, so you have no place.`} />
      )}
      <Stack gap="xs">
        <Heading>{t`The ${{ month: formatMonthName(month) }} Throne Awards`}</Heading>
        <Text variant="small" color="muted">
          {t`These figures are jokes, not measurements: 0.2 kg and 2.5 m of paper a stool, and 15 W an episode of gas. More is not better, and neither is less.`}
        </Text>
      </Stack>
      {!data ? (
        <NoAnswer problem={problem} retry={retry} />
      ) : awards.length ? (
        awards.map((award) => <AwardCard key={award.figure} {...award} me={group.member_id} />)
      ) : (
        <EmptyState
          icon={Trophy}
          title={t`The podium is empty`}
          text={t`Figures for last month appear here from day 1, for the members who take part.`}
        />
      )}
      {data?.waiting ? (
        <Text variant="small" color="muted" center>
          {plural(
            { count: data.waiting },
            {
              one: '# more member appears if their figures arrive.',
              other: '# more members appear if their figures arrive.',
            },
          )}
        </Text>
      ) : null}
    </Screen>
  );
}
