import { foodsOf } from '@gut-diary/core/diary/foods';
import { amountText, measureLabel } from '@gut-diary/core/diary/measures';
import { sleepText, type CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { chipName } from '@gut-diary/core/diary/records/chip';
import { activeUntil, type Consumption } from '@gut-diary/core/diary/records/consumption';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { siteName, symptomLabel } from '@gut-diary/core/diary/records/symptom';
import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import { shownIds, type Profile } from '@gut-diary/core/diary/slice';
import { strengthText } from '@gut-diary/core/diary/strength';
import { isUntimed } from '@gut-diary/core/diary/timeline';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatDate, formatDuration, formatLongDay, formatTime } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { MINUTE_MS } from '@gut-diary/core/time/moment';
import { select, t } from '@lingui/core/macro';
import { facts, gasTitle, signsText, typeTitle } from '@/text/entry';

export const dayTitle = (day: Day, today: Day): string =>
  day.slice(0, 4) === today.slice(0, 4) ? formatLongDay(day) : formatDate(day);

const stressText = (stress: number): string =>
  [t`Stress: none`, t`Stress: low`, t`Stress: some`, t`Stress: high`, t`Stress: severe`][stress] ?? '';

function eventTitle({ kind, bristol, gasIntensity }: GutEvent): string {
  switch (kind) {
    case 'bowel':
      return bristol ? typeTitle(bristol) : t`Stool, type not recorded`;
    case 'gas':
      return gasTitle(gasIntensity);
    case 'blood':
      return t`Blood alone, with no stool`;
  }
}

export function timeOf(record: TimedRecord): string {
  if (isUntimed(record)) return t`Time not recorded`;
  return 'approximate' in record && record.approximate ? `~${formatTime(record)}` : formatTime(record);
}

export interface EntryWords {
  title: string;
  time: string;
  /** What made it better or worse than its title says. */
  signs?: string;
  /** Its circumstances, which stay in the background. */
  about?: string;
  note?: string;
}

/** Without `consumptions`, an event names only the foods that were ticked on it. */
export function wordsFor(record: TimedRecord, diary: Profile & { consumptions?: Consumption[] }): EntryWords {
  const shown = shownIds(diary);
  const nameOf = (chipId: string | null) =>
    diary.chips.filter(({ id }) => chipId && id === shown(chipId)).map(chipName);
  const time = timeOf(record);
  switch (record.type) {
    case 'event': {
      const { assumed, stress, note } = record;
      const foods = foodsOf(record, diary.consumptions ?? [])
        .flatMap(nameOf)
        .join(', ');
      const signs = facts(assumed && t`Assumed, not yet confirmed`, signsText(record));
      const about = facts(stress !== null && stressText(stress), foods && t`After ${foods}`);
      return { title: eventTitle(record), time, signs, about, note };
    }
    case 'consumption': {
      const [title = record.words || t`Food`] = nameOf(record.chipId);
      const about = facts(
        record.words.toLowerCase() !== title.toLowerCase() && record.words,
        record.recalled && t`Ticked while logging`,
        activeUntil(record) === record.stoppedAt && t`Stopped early`,
      );
      return { title: capitalised(title), time, about };
    }
    case 'meal': {
      const held = diary.consumptions?.filter(({ inMeal }) => inMeal === record.id) ?? [];
      const about = facts(
        record.size && { small: t`Small meal`, large: t`Large meal` }[record.size],
        capitalised(held.flatMap(({ chipId }) => nameOf(chipId)).join(', ')),
      );
      return { title: record.words, time, about };
    }
    case 'symptom': {
      const { name, severity, site, minutes, note } = record;
      const duration = minutes !== null && formatDuration(minutes * MINUTE_MS);
      const about = facts(site && siteName(site), duration && t`Lasted ${duration}`);
      return { title: symptomLabel(name), time, signs: strengthText(severity), about, note };
    }
    case 'measurement':
      return { title: measureLabel(record.name), time, signs: amountText(record), note: record.note };
    case 'dose': {
      const medicine = diary.medicines.find(({ id }) => id === shown(record.medicineId));
      return { title: medicine?.name ?? t`Medicine`, time, about: record.amount };
    }
  }
}

/** What a check-in says, apart from its note. A stool logged that day overrules its "no bowel movement". */
export const checkInFacts = ({ noStool, pain, bloating, nausea, sleep, leftOut }: CheckIn, hasStools: boolean) =>
  facts(
    noStool && !hasStools && t`No bowel movement`,
    pain !== null && (pain ? t`Pain ${pain} of 10` : t`No pain`),
    bloating !== null && [t`No bloating`, t`Mild bloating`, t`Moderate bloating`, t`Severe bloating`][bloating],
    nausea !== null && [t`No nausea`, t`Mild nausea`, t`Moderate nausea`, t`Severe nausea`][nausea],
    sleep && sleepText(sleep),
    leftOut &&
      select(leftOut, {
        illness: 'Left out of the analysis (illness)',
        travel: 'Left out of the analysis (travel)',
        other: 'Left out of the analysis (other reason)',
      }),
  );
