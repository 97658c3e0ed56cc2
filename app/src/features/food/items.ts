import { chipName, type Chip } from '@gut-diary/core/diary/records/chip';
import { consume } from '@gut-diary/core/diary/records/consumption';
import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import type { Item } from './useMeal';

export const foodItem = (chip: Chip): Item => ({
  id: chip.id,
  label: chipName(chip),
  record: (id, moment) => consume(id, chip, moment),
});

export const medicineItem = ({ id: medicineId, name, dose }: Medicine): Item => ({
  id: medicineId,
  label: name,
  record: (id, moment) => ({ type: 'dose', id, medicineId, amount: dose, ...moment }),
});
