import { namesIn } from '@gut-diary/core/evidence/foods/names';
import { swapsOf } from '@gut-diary/core/evidence/foods/swaps';
import type { FoodDetail } from '@gut-diary/core/evidence/triggers/detail';
import type { Analysis, RatedFood } from '@gut-diary/core/evidence/triggers/result';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { plural, t } from '@lingui/core/macro';
import { useCatalogue } from '@/state/analysis';
import { useProfile } from '@/state/diary';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';

const MOST_MEALS = 5;

export function OwnMeals({ meals }: Pick<FoodDetail, 'meals'>) {
  if (!meals.length) return null;
  return (
    <Section title={t`Your meals with it`}>
      <List>
        {meals.slice(0, MOST_MEALS).map(({ words, times }) => (
          <Row key={words} title={capitalised(words)} value={plural(times, { one: 'Once', other: '# times' })} />
        ))}
      </List>
    </Section>
  );
}

export function Swaps({ food, analysis }: { food: RatedFood; analysis: Analysis }) {
  const { data: catalogue } = useCatalogue(true);
  const { chips, settings } = useProfile();
  const swaps = catalogue ? swapsOf(food, analysis, catalogue, settings.diagnoses.includes('coeliac')) : [];
  if (!swaps.length) return null;
  const nameOf = namesIn(chips, catalogue);
  return (
    <Section title={t`Swaps to try`}>
      <List>
        {swaps.map(({ from, to }) => {
          const name = nameOf(from);
          return <Row key={from} title={capitalised(to.map(nameOf).join(', '))} detail={t`In place of ${name}`} />;
        })}
      </List>
    </Section>
  );
}
