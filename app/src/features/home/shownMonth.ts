import { FIRST_DAY } from '@gut-diary/core/time/day';
import { addMonths, monthOf, type Month } from '@gut-diary/core/time/month';
import { create } from 'zustand';
import { useToday } from '@/state/clock';
import { useDiaryQuery } from '@/state/query';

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
