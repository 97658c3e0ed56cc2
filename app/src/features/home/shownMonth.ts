import { FIRST_DAY } from '@gut-diary/core/time/day';
import { addMonths, monthOf, type Month } from '@gut-diary/core/time/month';
import { create } from 'zustand';
import { useToday } from '@/state/clock';
import { useDiary } from '@/state/diary';
import { useDiaryQuery, useLocal } from '@/state/query';
import { useSave } from '@/state/save';

export type MonthView = 'stools' | 'symptoms';

const VIEW_KEY = 'month.view';

/** What colours the month. The choice stays on this device. */
export function useMonthView(): [MonthView, (view: MonthView) => void] {
  const save = useSave();
  const view = useLocal<MonthView>(useDiary(), VIEW_KEY).data ?? 'stools';
  return [view, (chosen) => void save((writer) => writer.setLocal(VIEW_KEY, chosen))];
}

// Null follows the clock into the next month. A store, so that a change draws only the title and the calendar.
const useChosen = create<Month | null>(() => null);

export const chooseMonth = (month: Month | null): void => useChosen.setState(month, true);

export function useShownMonth() {
  const thisMonth = monthOf(useToday());
  const span = useDiaryQuery((reader) => reader.span(), []).data;
  const month = useChosen() ?? thisMonth;
  const onChange = (chosen: Month) => chooseMonth(chosen === thisMonth ? null : chosen);
  // What a wrong clock or a file has put in the future can still be reached, to be corrected.
  const lastMonth = span && monthOf(span.to) > thisMonth ? monthOf(span.to) : thisMonth;
  const canStep = (months: number) => (months < 0 ? month > monthOf(FIRST_DAY) : month < lastMonth);
  return {
    month,
    thisMonth,
    firstMonth: span ? monthOf(span.from) : undefined,
    onChange,
    canStep,
    step: (months: number) => canStep(months) && onChange(addMonths(month, months)),
  };
}
