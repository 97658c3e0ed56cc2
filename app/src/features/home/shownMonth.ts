import { monthOf, type Month } from '@gut-diary/core/time/month';
import { create } from 'zustand';
import { useToday } from '@/state/clock';

// Null follows the clock into the next month. A store, so that a change draws only the title and the calendar.
const useChosen = create<Month | null>(() => null);

export const chooseMonth = (month: Month | null): void => useChosen.setState(month, true);

export function useShownMonth() {
  const thisMonth = monthOf(useToday());
  return {
    month: useChosen() ?? thisMonth,
    thisMonth,
    onChange: (month: Month) => chooseMonth(month === thisMonth ? null : month),
  };
}
