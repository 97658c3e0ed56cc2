// The foods and portions of the challenges. docs/programme.md names their sources. No clinician has reviewed them.
import { t } from '@lingui/core/macro';
import type { Group } from '../../../diary/records/programme';
import type { Component } from '../../../food/components';
import type { Size } from './challenge';

export const isFructan = (group: Group): group is 'wheat' | 'onion' | 'garlic' =>
  group === 'wheat' || group === 'onion' || group === 'garlic';

/** The long chains ferment into the next day. The small sugars act within hours. */
export const isSlow = (group: Group): boolean => group === 'gos' || isFructan(group);

export const componentOf = (group: Group): Component => (isFructan(group) ? 'fructans' : group);

/** The usual choice first. */
const FOODS = {
  lactose: ['milk', 'yoghurt'],
  fructose: ['honey', 'mango'],
  sorbitol: ['avocado', 'blackberry'],
  mannitol: ['mushroom', 'cauliflower'],
  gos: ['chickpeas', 'lentils'],
  wheat: ['bread', 'pasta'],
  onion: ['onion'],
  garlic: ['garlic'],
} as const satisfies Record<Group, string[]>;

const FROM_ANIMALS = ['milk', 'yoghurt', 'honey'];

/** None for lactose in a vegan diet. */
export const foodsFor = (group: Group, isVegan: boolean): string[] =>
  FOODS[group].filter((food) => !isVegan || !FROM_ANIMALS.includes(food));

/** The name, and then the three portions, which are also the words of the meal that Done logs. */
const wordsOf = (food: string): string[] | undefined =>
  new Map(
    Object.entries({
      milk: [t`Milk`, t`¼ cup of milk`, t`½ cup of milk`, t`1 cup of milk`],
      yoghurt: [t`Yoghurt`, t`½ cup of yoghurt`, t`¾ cup of yoghurt`, t`1 cup of yoghurt`],
      honey: [t`Honey`, t`1 teaspoon of honey`, t`1 tablespoon of honey`, t`2 tablespoons of honey`],
      mango: [t`Mango`, t`¼ of a mango`, t`half a mango`, t`1 mango`],
      avocado: [t`Avocado`, t`¼ of an avocado`, t`half an avocado`, t`1 avocado`],
      blackberry: [t`Blackberries`, t`5 blackberries`, t`10 blackberries`, t`15 blackberries`],
      mushroom: [t`Mushrooms`, t`½ cup of mushrooms`, t`1 cup of mushrooms`, t`1½ cups of mushrooms`],
      cauliflower: [t`Cauliflower`, t`½ cup of cauliflower`, t`1 cup of cauliflower`, t`1½ cups of cauliflower`],
      chickpeas: [t`Chickpeas`, t`½ cup of chickpeas`, t`¾ cup of chickpeas`, t`1 cup of chickpeas`],
      lentils: [t`Lentils`, t`½ cup of lentils`, t`¾ cup of lentils`, t`1 cup of lentils`],
      bread: [t`Bread`, t`1 slice of bread`, t`2 slices of bread`, t`3 slices of bread`],
      pasta: [t`Pasta`, t`½ cup of pasta`, t`¾ cup of pasta`, t`1 cup of pasta`],
      onion: [t`Onion`, t`1 tablespoon of onion`, t`¼ of an onion`, t`half an onion`],
      garlic: [t`Garlic`, t`¼ clove of garlic`, t`½ clove of garlic`, t`1 clove of garlic`],
    } satisfies Record<(typeof FOODS)[Group][number], string[]>),
  ).get(food);

/** A food from a later version, or from a file, is shown by its id. */
export const foodTitle = (food: string): string => wordsOf(food)?.[0] ?? food;

export const portionWords = (food: string, size: Size): string => wordsOf(food)?.[size] ?? food;
