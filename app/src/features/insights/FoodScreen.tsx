import { chipName } from '@gut-diary/core/diary/records/chip';
import { countedWords } from '@gut-diary/core/evidence/signs/words';
import type { Occasion } from '@gut-diary/core/evidence/triggers/detail';
import {
  COELIAC_TEST_ADVICE,
  DISCLAIMER,
  doubtSentence,
  findingSentence,
  nextStepSentence,
  unratedSentence,
} from '@gut-diary/core/evidence/triggers/messages';
import {
  ENTRIES_NEEDED,
  type Analysis,
  type RatedFood,
  type UnratedFood,
} from '@gut-diary/core/evidence/triggers/result';
import { router, useLocalSearchParams } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useProfile } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { useFoodTestLink, useFoodTestNotes } from '@/state/foodTests';
import { entryText } from '@/text/entry';
import { insights } from '@/text/insights';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { Badge, Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { EmptyState, Loaded } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { CourseChart } from './CourseChart';
import { LinkComparison } from './FoodRow';
import { Gate } from './Gate';
import { Occasions } from './Occasions';
import { Rating } from './Rating';
import { useAnalysis } from './useAnalysis';
import { useFoodDetail } from './useFoodDetail';

const text = insights.food;

export function FoodScreen() {
  const { chip: chipId = '' } = useLocalSearchParams<{ chip?: string }>();
  const state = useAnalysis();
  const { allowed } = useInsightsAccess();
  const test = useFoodTestLink()(chipId);
  const chip = useProfile().chips.find(({ id }) => id === chipId);
  const { triggers = [], unrated = [] } = state.stored?.analysis ?? {};
  const food = [...triggers, ...unrated].find((listed) => listed.chipId === chipId);
  const canTest = allowed && food && !('reason' in food && food.reason === 'coeliac');
  return (
    <Screen
      title={chip ? entryText.chip(chipName(chip)) : insights.title}
      footer={
        canTest && <Button large icon={FlaskConical} label={test.label} onPress={() => router.navigate(test.href)} />
      }
    >
      <Gate state={state}>{({ analysis }) => (food ? <Food analysis={analysis} food={food} /> : <Missing />)}</Gate>
    </Screen>
  );
}

const Missing = () => (
  <EmptyState icon={Lightbulb} title={text.missing.title} text={text.missing.body}>
    <Button label={text.toList} onPress={() => router.replace('/insights')} />
  </EmptyState>
);

const isSeldomFollowed = (occasions: Occasion[]) =>
  occasions.length >= ENTRIES_NEEDED &&
  occasions.flatMap(({ events, checkIns }) => [...events, ...checkIns]).length < ENTRIES_NEEDED;

function Food({ analysis, food }: { analysis: Analysis; food: RatedFood | UnratedFood }) {
  const detail = useFoodDetail(analysis, food.chipId);
  const testNote = useFoodTestNotes().get(food.chipId);
  const isRated = 'evidence' in food;
  const course = isRated && detail.data?.course;
  return (
    <>
      {isRated ? <Finding food={food} isTested={testNote !== undefined} /> : <NoFinding food={food} />}
      {!isRated && food.reason === 'fewWith' && detail.data && isSeldomFollowed(detail.data.occasions) && (
        <Notice icon={Lightbulb} text={text.seldomActive(detail.data.hours)} />
      )}
      {testNote ? <Notice icon={FlaskConical} text={testNote} /> : null}
      {food.chipId === 'gluten' && (isRated || food.reason !== 'coeliac') && (
        <Notice tone="caution" title={text.coeliacTest} text={COELIAC_TEST_ADVICE} />
      )}
      {course ? (
        <Section
          title={text.course[course.unit]}
          note={text.courseNote(course.measure ? countedWords(course.measure) : text.abnormal, course.isCount)}
        >
          <Card>
            <CourseChart course={course} />
          </Card>
        </Section>
      ) : null}
      {isRated && (
        <Section title={text.scoreTitle} note={text.scoreNotes[food.scoredOn]}>
          <Text>{`${text.scoreRange(food.score, food.scoreRange)}. ${insights.sampleSizes(food)}.`}</Text>
        </Section>
      )}
      <Loaded query={detail}>{(data) => <Occasions detail={data} />}</Loaded>
      <Text variant="small" color="muted">
        {DISCLAIMER}
      </Text>
    </>
  );
}

function Finding({ food, isTested }: { food: RatedFood; isTested: boolean }) {
  const nextStep = isTested ? null : nextStepSentence(food);
  return (
    <>
      <Card>
        <Inline>
          <Rating evidence={food.evidence} />
        </Inline>
        <Heading>{findingSentence(food)}</Heading>
        {food.link && <LinkComparison link={food.link} />}
        {food.doubt && <Text variant="label">{doubtSentence(food.doubt)}</Text>}
      </Card>
      {nextStep ? <Notice icon={Lightbulb} title={text.next} text={nextStep} /> : null}
    </>
  );
}

const NoFinding = ({ food }: { food: UnratedFood }) => (
  <Card>
    <Inline>
      <Badge text={insights.unrated} />
    </Inline>
    <Heading>{unratedSentence(food)}</Heading>
    <Text variant="small" color="muted">
      {insights.sampleSizes(food)}
    </Text>
  </Card>
);
