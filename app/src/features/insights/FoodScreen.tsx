import { comparisonSentence } from '@gut-diary/core/evidence/counts/messages';
import type { NameOf } from '@gut-diary/core/evidence/foods/names';
import type { Occasion } from '@gut-diary/core/evidence/triggers/detail';
import {
  coeliacTestAdvice,
  contraryCountsSentence,
  disclaimer,
  doubtSentence,
  findingSentence,
  nextStepSentence,
  sourcesSentence,
  unratedSentence,
} from '@gut-diary/core/evidence/triggers/messages';
import {
  ENTRIES_NEEDED,
  standsOut,
  type Analysis,
  type RatedFood,
  type UnratedFood,
} from '@gut-diary/core/evidence/triggers/result';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatSigned } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useFoodNames } from '@/state/analysis';
import { useProfile } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { useFoodTestLink, useFoodTestNotes } from '@/state/foodTests';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { Badge, Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SourcesLink } from '@/ui/SourcesLink';
import { Inline } from '@/ui/Stack';
import { EmptyState, Loaded } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { barsOf, Comparison } from './Comparison';
import { CourseChart } from './CourseChart';
import { Gate } from './Gate';
import { OwnMeals, Swaps } from './Meals';
import { Occasions } from './Occasions';
import { Rating } from './Rating';
import { useAnalysis } from './useAnalysis';
import { useFoodDetail } from './useFoodDetail';
import { sampleSizes, sentences } from './words';

const isCoeliacs = (food: RatedFood | UnratedFood) => 'reason' in food && food.reason === 'coeliac';

export function FoodScreen() {
  const { chip: foodId = '' } = useLocalSearchParams<{ chip?: string }>();
  const state = useAnalysis();
  const { allowed } = useInsightsAccess();
  const test = useFoodTestLink()(foodId);
  const isChip = useProfile().chips.some(({ id }) => id === foodId);
  const { triggers = [], unrated = [], hasMeals = false } = state.stored?.analysis ?? {};
  const name = useFoodNames(hasMeals).data?.(foodId);
  const food = [...triggers, ...unrated].find((listed) => listed.foodId === foodId);
  const canTest = allowed && food && !isCoeliacs(food);
  return (
    <Screen
      title={name && (food || isChip) ? capitalised(name) : t`Insights`}
      footer={
        canTest && <Button large icon={FlaskConical} label={test.label} onPress={() => router.navigate(test.href)} />
      }
    >
      <Gate state={state}>
        {({ analysis }, nameOf) => (food ? <Food analysis={analysis} food={food} nameOf={nameOf} /> : <Missing />)}
      </Gate>
    </Screen>
  );
}

const Missing = () => (
  <EmptyState
    icon={Lightbulb}
    title={t`Nothing on this food yet`}
    text={t`It has seldom been logged in the last 12 months, or it is rated with another food.`}
  >
    <Button label={t`Go to Insights`} onPress={() => router.replace('/insights')} />
  </EmptyState>
);

const isSeldomFollowed = (occasions: Occasion[]) =>
  occasions.length >= ENTRIES_NEEDED &&
  occasions.flatMap(({ events, symptoms, checkIns }) => [...events, ...symptoms, ...checkIns]).length < ENTRIES_NEEDED;

function Food({ analysis, food, nameOf }: { analysis: Analysis; food: RatedFood | UnratedFood; nameOf: NameOf }) {
  const detail = useFoodDetail(analysis, food.foodId);
  const testNote = useFoodTestNotes().get(food.foodId);
  const isChip = useProfile().chips.some(({ id }) => id === food.foodId);
  const isRated = 'evidence' in food;
  const { course, hours = 0, meals = [], occasions = [] } = detail.data ?? {};
  const nextStep = isRated && !testNote && nextStepSentence(food, nameOf);
  return (
    <>
      {isRated ? <Finding food={food} nameOf={nameOf} /> : <NoFinding food={food} />}
      {nextStep ? <Notice icon={Lightbulb} title={t`What would teach most`} text={nextStep} /> : null}
      {!isRated && isChip && food.reason === 'fewWith' && isSeldomFollowed(occasions) && (
        <Notice
          icon={Lightbulb}
          text={plural(hours, {
            one: 'Most of your entries come more than # hour after this food, and no later reaction has shown. To have it rated all the same, give it more hours in Settings, Your foods.',
            other:
              'Most of your entries come more than # hours after this food, and no later reaction has shown. To have it rated all the same, give it more hours in Settings, Your foods.',
          })}
        />
      )}
      {testNote ? <Notice icon={FlaskConical} text={testNote} /> : null}
      {food.parts.includes('gluten') && !isCoeliacs(food) && (
        <Notice tone="caution" title={t`Before cutting out gluten`} text={coeliacTestAdvice()} />
      )}
      {isRated && standsOut(food) && <Swaps food={food} analysis={analysis} />}
      <OwnMeals meals={meals} />
      {isRated && course ? <CourseChart course={course} /> : null}
      {isRated && <Figures food={food} />}
      <Loaded query={detail}>{(data) => <Occasions detail={data} />}</Loaded>
      <Text variant="small" color="muted">
        {disclaimer()}
      </Text>
      <SourcesLink />
    </>
  );
}

function Finding({ food, nameOf }: { food: RatedFood; nameOf: NameOf }) {
  const sources = sourcesSentence(food, nameOf);
  const doubts = sentences(
    standsOut(food) && contraryCountsSentence(food),
    food.doubt && doubtSentence(food.doubt, nameOf),
  );
  return (
    <Card>
      <Inline>
        <Rating evidence={food.evidence} />
      </Inline>
      <Heading>{findingSentence(food)}</Heading>
      {sources ? <Text>{sources}</Text> : null}
      {food.link && <Comparison {...barsOf(food.link)} />}
      {doubts ? <Text variant="label">{doubts}</Text> : null}
    </Card>
  );
}

const NoFinding = ({ food }: { food: UnratedFood }) => (
  <Card>
    <Inline>
      <Badge text={t`Not rated`} />
    </Inline>
    <Heading>{unratedSentence(food)}</Heading>
    <Text variant="small" color="muted">
      {sampleSizes(food)}
    </Text>
  </Card>
);

function Figures({ food }: { food: RatedFood }) {
  const { low, high } = food.scoreRange;
  const [score, from, to, sizes] = [formatSigned(food.score), formatSigned(low), formatSigned(high), sampleSizes(food)];
  const notes = {
    events: t`The score is the share of abnormal entries while the food was active, minus the share when it was not. It takes no account of delay, time of day or other foods, so it can differ from the rating.`,
    delay: t`The score is the share of abnormal entries, symptoms and check-ins in the delay that was found, minus the share at other times. Too few entries fall in the food’s own hours to go by those.`,
    anyKind: t`The score is the share of abnormal entries, symptoms and check-ins while the food was active, minus the share when it was not. It takes no account of delay, time of day or other foods, so it can differ from the rating.`,
  };
  return (
    <Section title={t`The figures`} note={notes[food.scoredOn]}>
      {food.link && <Text>{comparisonSentence(food.link[0])}</Text>}
      <Text>{t`Score ${score}, plausibly ${from} to ${to}. ${sizes}.`}</Text>
    </Section>
  );
}
