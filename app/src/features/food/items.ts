import { chipName, type Chip } from '@gut-diary/core/diary/records/chip';
import { consume } from '@gut-diary/core/diary/records/consumption';
import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import type { UsualMeal } from '@gut-diary/core/diary/usualMeals';
import { digest } from '@gut-diary/core/hash';
import type { Item } from './useSitting';
import { shortened } from './words';

export const foodItem = (chip: Chip): Item => ({
  id: chip.id,
  label: chipName(chip),
  record: (id, moment) => consume(id, chip, moment),
});

export const mealItem = ({ key, words, isOneFood }: UsualMeal): Item => ({
  id: digest(key),
  label: shortened(words),
  record: (id, moment) => ({ type: 'meal', id, words, isOneFood, asOf: Date.now(), ...moment }),
});

export const medicineItem = ({ id: medicineId, name, dose }: Medicine): Item => ({
  id: medicineId,
  label: name,
  record: (id, moment) => ({ type: 'dose', id, medicineId, amount: dose, ...moment }),
});
