import type { Link } from '@gut-diary/core/evidence/counts/link';
import { comparisonSentence } from '@gut-diary/core/evidence/counts/messages';
import {
  COELIAC_TEST_ADVICE,
  doubtSentence,
  EVIDENCE_WORDS,
  findingSentence,
  nextStepSentence,
} from '@gut-diary/core/evidence/triggers/messages';
import type { RatedFood } from '@gut-diary/core/evidence/triggers/result';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { entryText } from '@/text/entry';
import { insights } from '@/text/insights';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Comparison } from './Comparison';
import { Rating, standsOut } from './Rating';

export const openFood = (chipId: string): void =>
  router.navigate({ pathname: '/insights/food', params: { chip: chipId } });

export const LinkComparison = ({ link: [first] }: { link: Link }) => (
  <Comparison
    sentence={comparisonSentence(first)}
    isCount={first.isCount}
    sides={[
      [insights.sides.after, first.withIt],
      [insights.sides.other(first.isCount), first.without],
    ]}
  />
);

/** A button's name has to hold all the words that it shows, for those who use voice control. */
function spokenLink([first]: Link): string {
  const figure = first.isCount ? insights.count : insights.share;
  const { after, other } = insights.sides;
  return `${comparisonSentence(first)} ${after} ${figure(first.withIt)}, ${other(first.isCount)} ${figure(first.without)}.`;
}

export function FoodRow({ food, testNote }: { food: RatedFood; testNote: string | undefined }) {
  const name = entryText.chip(food.food);
  const link = standsOut(food) ? food.link : null;
  const notes = [
    food.doubt && [doubtSentence(food.doubt), !testNote && nextStepSentence(food)].filter(Boolean).join(' '),
    food.chipId === 'gluten' && standsOut(food) && COELIAC_TEST_ADVICE,
  ].filter((note) => typeof note === 'string');
  const spoken = [findingSentence(food), link && spokenLink(link), ...notes, testNote, insights.score(food)];
  return (
    <Tap
      label={`${name}, ${EVIDENCE_WORDS[food.evidence]}. ${spoken.filter(Boolean).join(' ')}`}
      onPress={() => openFood(food.chipId)}
      style={{ gap: space.s, padding: space.l }}
    >
      <Inline>
        <Inline wrap spread grow>
          <Text variant="heading" style={{ flexShrink: 1 }}>
            {name}
          </Text>
          <Rating evidence={food.evidence} />
        </Inline>
        <Icon shape={ChevronRight} size={18} color="outline" />
      </Inline>
      <Text variant={standsOut(food) ? 'body' : 'small'}>{findingSentence(food)}</Text>
      {link && <LinkComparison link={link} />}
      {notes.map((note) => (
        <Text key={note} variant="small" color="accent">
          {note}
        </Text>
      ))}
      {testNote ? <Text variant="label">{testNote}</Text> : null}
      <Text variant="caption" color="muted">
        {insights.score(food)}
      </Text>
    </Tap>
  );
}
