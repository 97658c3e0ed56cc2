import type { Group, Programme } from '@gut-diary/core/diary/records/programme';
import { pauseOn } from '@gut-diary/core/evidence/foodTests/programme/challenge';
import { drawChallenge, type Wanted } from '@gut-diary/core/evidence/foodTests/programme/design';
import { foodsFor, foodTitle, portionWords } from '@gut-diary/core/evidence/foodTests/programme/foods';
import { groupTitle } from '@gut-diary/core/evidence/foodTests/programme/messages';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card, Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Heading, Text } from '@/ui/Text';

function planText(food: string, need: Wanted['need']): string {
  const [small, medium, large] = [portionWords(food, 1), portionWords(food, 2), portionWords(food, 3)];
  if (need === 'rising') return t`Three days: ${small}, then ${medium}, then ${large}. Stop at clear symptoms.`;
  const portion = portionWords(food, need);
  return t`The last result was in doubt. Have ${portion} on three of six days, drawn at random, so that a bad spell cannot pass for a reaction. If your symptoms were strong, ask a dietitian first.`;
}

/** `wanted` is not empty, and has the suggested group first. */
export function NextChallenge({ programme, wanted }: { programme: Programme; wanted: Wanted[] }) {
  const [save, today] = [useSave(), useToday()];
  const slice = useSlice({ from: today, to: today }).data;
  const [chosen, setChosen] = useState<{ group?: Group; food?: string }>({});
  const [isChoosing, setIsChoosing] = useState(false);
  const { group, need, food: last } = wanted.find((each) => each.group === chosen.group) ?? (wanted[0] as Wanted);
  // The sizes of two foods cannot be compared, so a group keeps the food that it began with.
  const foods = last ? [last] : foodsFor(group, programme.isVegan);
  const food = foods.find((each) => each === chosen.food) ?? foods[0] ?? group;
  const pause = slice && pauseOn(today, slice);
  const name = groupTitle(group);
  const start = () =>
    save((writer) => writer.put([drawChallenge(programme, { group, food, need }, today, Math.random)]));

  return (
    <Card>
      <Heading>{t`Next: ${name}`}</Heading>
      {isChoosing && (
        <Choice
          label={t`Group to try next`}
          options={wanted.map((each) => ({ value: each.group, label: groupTitle(each.group) }))}
          value={group}
          onChange={(other) => setChosen({ group: other })}
        />
      )}
      {foods.length > 1 && (
        <Labelled label={t`Food to try`}>
          <Choice
            fill
            label={t`Food to try`}
            options={foods.map((value) => ({ value, label: foodTitle(value) }))}
            value={food}
            onChange={(other) => setChosen({ group, food: other })}
          />
        </Labelled>
      )}
      <Text>{planText(food, need)}</Text>
      <Text variant="small" color="muted">
        {pause === 'period'
          ? t`Wait until your period is over, since it can upset the gut by itself.`
          : pause
            ? t`Today is left out. Start when you are back to usual.`
            : t`Start only once your symptoms have settled, and no trip or period is due within the week.`}
      </Text>
      <Button large label={t`I have settled: start today`} disabled={pause !== null} onPress={start} />
      {wanted.length > 1 && !isChoosing && (
        <Button kind="quiet" label={t`Choose another group`} onPress={() => setIsChoosing(true)} />
      )}
    </Card>
  );
}
