import {
  DISCLAIMER,
  stressComparisonSentence,
  stressSentence,
  unratedSentence,
} from '@gut-diary/core/evidence/triggers/messages';
import type { Analysis, Evidence, StressFactor } from '@gut-diary/core/evidence/triggers/result';
import { DAY_MS } from '@gut-diary/core/time/moment';
import { useState, type ReactNode } from 'react';
import type { StoredAnalysis } from '@/state/analysis';
import { useNow } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { useFoodTestNotes } from '@/state/foodTests';
import { entryText } from '@/text/entry';
import { insights } from '@/text/insights';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Inline, Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { Comparison } from './Comparison';
import { FoodRow, openFood } from './FoodRow';
import { Rating } from './Rating';

export function Results({ stored: { analysis, computedAt } }: { stored: StoredAnalysis }) {
  const testNotes = useFoodTestNotes();
  const { triggers, unrated, stress, loggedDays } = analysis;
  const [headline, note] = headlineOf(analysis);
  return (
    <>
      <Stack gap="xs">
        <Heading>{headline}</Heading>
        {note ? <Text>{note}</Text> : null}
        <Text variant="small" color="muted">
          {insights.basis(loggedDays, computedAt)}
        </Text>
        <TrialLeft />
      </Stack>
      <ShortList
        rows={triggers.map((food) => (
          <FoodRow key={food.chipId} food={food} testNote={testNotes.get(food.chipId)} />
        ))}
      />
      <Text variant="small" color="muted">
        {DISCLAIMER}
      </Text>
      {stress && <StressCard stress={stress} />}
      {unrated.length > 0 && (
        <Section title={insights.unrated}>
          <ShortList
            rows={unrated.map((food) => (
              <Row
                key={food.chipId}
                title={entryText.chip(food.food)}
                detail={[unratedSentence(food), testNotes.get(food.chipId)].filter(Boolean).join(' ')}
                onPress={() => openFood(food.chipId)}
              />
            ))}
          />
        </Section>
      )}
    </>
  );
}

function headlineOf({ triggers }: Analysis): [headline: string, note?: string] {
  const text = insights.headline;
  const rated = (wanted: Evidence) => triggers.filter(({ evidence }) => evidence === wanted).map(({ food }) => food);
  if (rated('likely').length) return [text.likely(rated('likely'))];
  if (rated('possible').length) return [text.possible(rated('possible'))];
  // Something had every day may well be the cause, and saying that food is often innocent would hide it.
  const daily = triggers.filter(({ evidence, doubt }) => evidence === 'unclear' && doubt?.kind === 'eatenDaily');
  if (daily.length) return [text.none, text.dailyNote(daily.map(({ food }) => food))];
  return triggers.length ? [text.none, text.noneNote] : [text.nothingRated, text.nothingRatedNote];
}

const FIRST_ROWS = 12;

function ShortList({ rows }: { rows: ReactNode[] }) {
  const [showAll, setShowAll] = useState(false);
  if (!rows.length) return null;
  return (
    <List>
      {showAll ? rows : rows.slice(0, FIRST_ROWS)}
      {!showAll && rows.length > FIRST_ROWS && (
        <Button kind="quiet" label={insights.showAll(rows.length)} onPress={() => setShowAll(true)} />
      )}
    </List>
  );
}

function TrialLeft() {
  const { trial, isPremium } = useInsightsAccess();
  const now = useNow();
  if (useIsSample() || isPremium || trial.status !== 'running') return null;
  return (
    <Text variant="label" color="accent">
      {insights.trialLeft(Math.min(7, Math.ceil((trial.endsAt - now) / DAY_MS)))}
    </Text>
  );
}

function StressCard({ stress }: { stress: StressFactor }) {
  return (
    <Card>
      <Inline spread>
        <Heading>{insights.stress}</Heading>
        <Rating evidence={stress.evidence} />
      </Inline>
      <Text>{stressSentence(stress)}</Text>
      <Comparison
        sentence={stressComparisonSentence(stress)}
        sides={[
          [insights.sides.higher, stress.higher],
          [insights.sides.lower, stress.lower],
        ]}
      />
    </Card>
  );
}
