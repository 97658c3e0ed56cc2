import { symptomLabel } from '@gut-diary/core/diary/records/symptom';
import { strengthText } from '@gut-diary/core/diary/strength';
import { readReview, type Review } from '@gut-diary/core/figures/trends/review';
import { formatDates, formatLongDay } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useToday } from '@/state/clock';
import { useDiaryQuery } from '@/state/query';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';
import { Statistic } from '@/ui/Statistic';
import { Text } from '@/ui/Text';
import { headline, linesOf, nextStep } from './sentences';
import { WeekStrip } from './WeekStrip';

export function ReviewScreen() {
  const today = useToday();
  const query = useDiaryQuery((reader) => readReview(reader, today), [today]);
  return (
    <Screen title={t`Your week`}>
      <Loaded query={query}>
        {(review) =>
          review ? (
            <Described review={review} />
          ) : (
            <EmptyState
              icon={CalendarCheck}
              title={t`Not enough to look back on`}
              text={t`A review appears once three of the last seven days are logged.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Described({ review }: { review: Review }) {
  const { summary, hardest } = review;
  const [dates, lines, next] = [formatDates(summary.range), linesOf(review), nextStep(review)];
  return (
    <>
      <Text variant="small" color="muted">
        {t`${dates}. This describes what you logged, and names no cause.`}
      </Text>
      <Statistic
        sentence={headline(review)}
        method={[t`Each block is a stool, with its Bristol type. The purple bar is the day’s worst symptom.`]}
      >
        <WeekStrip week={review} />
      </Statistic>
      {lines.length > 0 && (
        <List>
          {lines.map(({ text, before }) => (
            <Row key={text} title={text} detail={before} />
          ))}
        </List>
      )}
      {hardest && (
        <Section title={t`The hardest day`}>
          <List>
            <Row
              title={formatLongDay(hardest.day)}
              detail={`${symptomLabel(hardest.worst.name)}: ${strengthText(hardest.worst.strength)}`}
              onPress={() => router.navigate(`/day/${hardest.day}`)}
            />
          </List>
        </Section>
      )}
      {next && <Notice text={next} />}
    </>
  );
}
