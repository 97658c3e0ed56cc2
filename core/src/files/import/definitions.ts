import { chipNamed, isBuiltIn, type Chip } from '../../diary/records/chip';
import { MEDICINE_NAME_LIMIT } from '../../diary/records/medicine';
import { validate, type DiaryRecord } from '../../diary/records/types';
import type { Profile } from '../../diary/slice';
import { derivedId } from './ids';
import { plain } from './table';

/** Finds chips and medicines by name, and makes those that the diary lacks. */
export class Definitions {
  readonly made: DiaryRecord[] = [];
  private readonly chips: Chip[];
  private readonly chipsByName = new Map<string, Chip>();
  private readonly medicineIds: Map<string, string>;

  constructor(profile: Profile) {
    this.chips = [...profile.chips];
    this.medicineIds = new Map(profile.medicines.map(({ id, name }) => [plain(name), id]));
  }

  /** A chip that a file defines. One with the name of another is read as that one. */
  adopt(chip: Chip): Chip {
    if (!this.withId(chip.id)) this.chips.push(chip);
    return chip;
  }

  withId(chipId: string): Chip | undefined {
    return this.chips.find(({ id }) => id === chipId);
  }

  /** A built-in chip keeps its first name here, whatever the user calls it. */
  existingChip(label: string): Chip | undefined {
    const name = plain(label);
    return this.chipsByName.get(name) ?? (isBuiltIn(name) ? this.withId(name) : chipNamed(this.chips, label));
  }

  chip(label: string): Chip {
    const name = plain(label);
    let chip = this.existingChip(label);
    if (!chip) this.made.push((chip = validate({ type: 'chip', id: derivedId(`chip|${name}`), label })));
    this.chipsByName.set(name, chip);
    return chip;
  }

  medicineId(fullName: string): string {
    const name = fullName.slice(0, MEDICINE_NAME_LIMIT).trim();
    const known = this.medicineIds.get(plain(name));
    if (known) return known;
    const medicine = validate({ type: 'medicine', id: derivedId(`medicine|${plain(name)}`), name });
    this.made.push(medicine);
    this.medicineIds.set(plain(name), medicine.id);
    return medicine.id;
  }
}
