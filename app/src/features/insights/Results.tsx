import type { NameOf } from '@gut-diary/core/evidence/foods/names';
import {
  disclaimer,
  doubtSentence,
  findingSentence,
  unratedSentence,
} from '@gut-diary/core/evidence/triggers/messages';
import { standsOut, type Analysis, type Evidence, type RatedFood } from '@gut-diary/core/evidence/triggers/result';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatDay, formatNumber, formatTime } from '@gut-diary/core/text/format';
import { listText } from '@gut-diary/core/text/list';
import { dayOf } from '@gut-diary/core/time/day';
import { DAY_MS, localMoment } from '@gut-diary/core/time/moment';
import { plural, t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import type { StoredAnalysis } from '@/state/analysis';
import { useNow } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { useFoodTestNotes } from '@/state/foodTests';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { SourcesLink } from '@/ui/SourcesLink';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { Factors } from './Factors';
import { nothingRated } from './Gate';
import { openFood, SuspectCard } from './SuspectCard';
import { scoreText, sentences } from './words';

export function Results({ stored: { analysis, computedAt }, nameOf }: { stored: StoredAnalysis; nameOf: NameOf }) {
  const testNotes = useFoodTestNotes();
  const { triggers, unrated, factors, loggedDays } = analysis;
  const [headline, note] = headlineOf(analysis, nameOf);
  const updated = localMoment(computedAt);
  const [day, time] = [formatDay(dayOf(updated, 0)), formatTime(updated)];
  const rated = (wanted: Evidence) => triggers.filter(({ evidence }) => evidence === wanted);
  const row = (foodId: string, note: string, score?: string) => (
    <Row
      key={foodId}
      title={capitalised(nameOf(foodId))}
      detail={[sentences(note, testNotes.get(foodId)), score].filter(Boolean).join('\n')}
      onPress={() => openFood(foodId)}
    />
  );
  const whyUnclear = (food: RatedFood) =>
    food.link ? findingSentence(food) : food.doubt ? doubtSentence(food.doubt, nameOf) : '';
  return (
    <>
      <Stack gap="xs">
        <Heading>{headline}</Heading>
        {note ? <Text>{note}</Text> : null}
        <Text variant="small" color="muted">
          {plural(loggedDays, {
            one: `From # logged day. Updated ${day}, ${time}.`,
            other: `From # logged days. Updated ${day}, ${time}.`,
          })}
        </Text>
        <TrialLeft />
      </Stack>
      {triggers.filter(standsOut).map((food) => (
        <SuspectCard key={food.foodId} food={food} nameOf={nameOf} testNote={testNotes.get(food.foodId)} />
      ))}
      <Group
        title={t`Seems fine so far`}
        intro={t`No sign that these bring on symptoms, in the amounts that you usually have.`}
        first={5}
        rows={rated('unlikely')
          .sort((a, b) => b.eventsWith - a.eventsWith)
          .map((food) => row(food.foodId, '', scoreText(food)))}
      />
      <Factors factors={factors} />
      <Group
        title={t`Not clear yet`}
        first={5}
        rows={rated('unclear').map((food) => row(food.foodId, whyUnclear(food), scoreText(food)))}
      />
      <Group title={t`Not rated`} first={3} rows={unrated.map((food) => row(food.foodId, unratedSentence(food)))} />
      <Text variant="small" color="muted">
        {disclaimer()}
      </Text>
      <SourcesLink />
    </>
  );
}

function headlineOf({ triggers }: Analysis, nameOf: NameOf): [headline: string, note?: string] {
  const among = (test: (food: RatedFood) => boolean) => {
    const names = triggers.filter(test).map(({ foodId }) => nameOf(foodId));
    return { count: names.length, foods: listText(names) };
  };
  const likely = among(({ evidence }) => evidence === 'likely');
  const { count, foods } = likely.count ? likely : among(standsOut);
  if (likely.count) return [t`What stands out: ${foods}.`];
  if (count) return [t`Worth watching: ${foods}.`];
  if (!triggers.length) return nothingRated();
  // Something had every day may well be the cause, and saying that food is often innocent would hide it.
  const daily = among(
    ({ foodId, parts, evidence, doubt }) =>
      evidence === 'unclear' && doubt?.kind === 'eatenDaily' && parts.every((part) => part === foodId),
  );
  return [
    t`No food stands out.`,
    daily.count
      ? capitalised(dailyNote(daily))
      : t`That is a normal answer: symptoms often have causes other than food.`,
  ];
}

const dailyNote = ({ count, foods }: { count: number; foods: string }) =>
  plural(count, {
    one: `${foods} cannot be judged yet: there are too few days without it.`,
    other: `${foods} cannot be judged yet: there are too few days without them.`,
  });

/** Shows its `first` rows, and the rest on request. */
function Group({ title, intro, first, rows }: { title: string; intro?: string; first: number; rows: ReactNode[] }) {
  const [showsAll, setShowsAll] = useState(false);
  if (!rows.length) return null;
  const [isCut, count] = [!showsAll && rows.length > first + 1, formatNumber(rows.length)];
  const label = t`Show all ${count}`;
  return (
    <Section title={title}>
      {intro ? <Text>{intro}</Text> : null}
      <List>
        {isCut ? rows.slice(0, first) : rows}
        {isCut && (
          <Button kind="quiet" label={label} spokenLabel={`${label}: ${title}`} onPress={() => setShowsAll(true)} />
        )}
      </List>
    </Section>
  );
}

function TrialLeft() {
  const { trial, isPremium } = useInsightsAccess();
  const now = useNow();
  if (useIsSample() || isPremium || trial.status !== 'running') return null;
  const days = Math.min(7, Math.ceil((trial.endsAt - now) / DAY_MS));
  return (
    <Text variant="label" color="accent">
      {plural(days, { one: 'Free trial: # day left', other: 'Free trial: # days left' })}
    </Text>
  );
}
