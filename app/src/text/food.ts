import { CHIP_LABEL_LIMIT, type BuiltInChipId } from '@gut-diary/core/diary/records/chip';
import type { LabelProblem } from '@gut-diary/core/diary/edits/chips';
import { common } from './common';
import { entryText } from './entry';

const together = (labels: readonly string[]) => entryText.chip(labels.join(' + '));

export const foodText = {
  title: 'Food and drink',
  hint: 'Tap to record, or hold to edit',
  usual: 'Recent combinations',
  together,
  same: {
    title: (isToday: boolean) => (isToday ? 'Same as yesterday' : 'Same as the day before'),
    meal: (time: string, labels: readonly string[]) => `${time}\u00a0${labels.join(' + ')}`,
    nothingLeft: 'Those foods are recorded already',
  },
  medicines: 'Medicines',
  examples: {
    gluten: 'Bread, pasta, cereal',
    lactose: 'Milk, ice cream',
    fodmaps: 'Onion, garlic, beans',
    alcohol: 'Beer, wine, spirits',
    coffee: 'Espresso, latte, decaf',
    spicy: 'Chilli, curry',
    fried: 'Chips, battered food',
    sugar: 'Sweets, cake, cola',
  } satisfies Record<BuiltInChipId, string>,
  activeFor: (hours: number) => `Active for ${common.hours(hours)}`,
  justAdded: 'Recorded. Tap to undo',
  saved: (labels: readonly string[]) => `Saved: ${labels.join(', ')}`,
  removed: (labels: readonly string[]) => `Removed: ${labels.join(', ')}`,
  search: {
    label: 'Which chip is this?',
    placeholder: 'Such as latte or hummus',
    record: (labels: readonly string[]) => `Record ${labels.join(' + ')}`,
    none: 'That usually belongs to none of the built-in chips.',
    unknown: 'That is not a food that Gut Diary knows.',
    keep: 'Make it a chip of my own',
  },
  chips: {
    title: 'Food chips',
    add: 'New chip',
    editSpoken: (label: string) => `Edit ${label}`,
    moveUp: (label: string) => `Move ${label} up`,
    moveDown: (label: string) => `Move ${label} down`,
    note: 'The first ten are shown on the log sheet.',
    name: 'Name',
    hours: 'Stays active for',
    hoursSpoken: 'digestion hours',
    hoursNote: 'Applies to what you record from now on.',
    problem: {
      empty: 'Give the chip a name.',
      tooLong: `A name can have ${CHIP_LABEL_LIMIT} characters.`,
      taken: 'Another chip has that name.',
    } satisfies Record<LabelProblem, string>,
    saved: 'Chip saved',
    test: 'Test this food',
    merge: 'Merge into another chip',
    mergeInto: 'Merge into',
    mergeNote: (label: string) => `Everything recorded as ${label} will count as the chip that you choose.`,
    merged: 'Chips merged',
    mergedList: 'Merged chips',
    partOf: (label: string) => `Counts as ${label}`,
    separate: 'Separate',
    separateSpoken: (label: string) => `Separate ${label}`,
    delete: 'Delete chip',
    deleteNote: 'Past entries keep it',
    deleted: 'Chip deleted',
  },
};
