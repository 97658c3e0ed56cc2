import type { NameOf } from '@gut-diary/core/evidence/foods/names';
import {
  coeliacTestAdvice,
  contraryCountsSentence,
  doubtSentence,
  evidenceWord,
  findingSentence,
  nextStepSentence,
  sourcesSentence,
} from '@gut-diary/core/evidence/triggers/messages';
import type { RatedFood } from '@gut-diary/core/evidence/triggers/result';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { barsOf, Comparison, spokenBars } from './Comparison';
import { Rating } from './Rating';
import { scoreText, sentences } from './words';

export const openFood = (foodId: string): void =>
  router.navigate({ pathname: '/insights/food', params: { chip: foodId } });

interface Props {
  food: RatedFood;
  nameOf: NameOf;
  testNote: string | undefined;
}

/** A food that stands out: what it seems to do, one picture, and what to do next. */
export function SuspectCard({ food, nameOf, testNote }: Props) {
  const name = capitalised(nameOf(food.foodId));
  const [sources, finding] = [sourcesSentence(food, nameOf), findingSentence(food)];
  const bars = food.link && barsOf(food.link);
  const caveat = contraryCountsSentence(food);
  const next = sentences(
    food.doubt && doubtSentence(food.doubt, nameOf),
    testNote ?? nextStepSentence(food, nameOf),
    food.parts.includes('gluten') && coeliacTestAdvice(),
  );
  const spoken = sentences(sources, finding, bars && spokenBars(bars), caveat, next, scoreText(food));
  return (
    <Tap label={`${name}, ${evidenceWord(food.evidence)}. ${spoken}`} onPress={() => openFood(food.foodId)}>
      <Card>
        <Stack gap="none">
          <Inline>
            <Inline wrap spread grow>
              <Text variant="heading" style={{ flexShrink: 1 }}>
                {name}
              </Text>
              <Rating evidence={food.evidence} />
            </Inline>
            <Icon shape={ChevronRight} size={18} color="outline" />
          </Inline>
          {sources ? <Text color="muted">{sources}</Text> : null}
        </Stack>
        <Text>{finding}</Text>
        {bars && <Comparison {...bars} />}
        {caveat ? (
          <Text variant="small" color="muted">
            {caveat}
          </Text>
        ) : null}
        {next ? (
          <Inline style={{ alignItems: 'flex-start' }}>
            <Icon shape={Lightbulb} size={18} color="accent" />
            <Text variant="small" color="accent" style={{ flex: 1 }}>
              {next}
            </Text>
          </Inline>
        ) : null}
        <Text variant="caption" color="muted">
          {scoreText(food)}
        </Text>
      </Card>
    </Tap>
  );
}
