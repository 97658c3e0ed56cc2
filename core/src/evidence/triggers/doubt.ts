import { countUpTo } from '../../diary/foods';
import { HOUR_MS, hourOfDay } from '../../time/moment';
import type { Food } from '../foods/food';
import { zeros } from '../stats/vectors';
import { whenOf } from '../study';
import type { FoodStudy } from './entries';
import { areKin } from './families';
import { asMeals, isTimed, loggedWhenEaten } from './intakes';
import { ENTRIES_NEEDED, type Doubt, type Evidence } from './result';

const ALMOST_ALWAYS = 0.85;
const FEW_DAYS = 6;

/** How a food is eaten, as far as that limits what the diary can say. */
export interface Habit {
  days: number;
  isDaily: boolean;
  /** Daily at set hours, with too few meals missed or moved to tell it from the time of day. */
  isByTheClock: boolean;
  isTimed: boolean;
  /** Mostly read from the words of meals, which can be wrong about what they held. */
  isInferred: boolean;
}

export function habitOf(study: FoodStudy, { id }: Food): Habit {
  const servings = study.byFood.get(id) ?? [];
  const eaten = new Set(servings.map((serving) => whenOf(study, serving).day));
  const days = [...eaten].filter((day) => study.days[day]?.used).length;
  const allDays = study.days.filter(({ used }) => used).length;
  const isInferred = servings.filter(({ meal }) => meal).length > servings.length / 2;
  const habit = { days, isDaily: days >= ALMOST_ALWAYS * allDays, isTimed: isTimed(study, id), isInferred };
  if (!habit.isDaily || !habit.isTimed) return { ...habit, isByTheClock: false };

  const hours = asMeals(loggedWhenEaten(servings)).map((meal) => Math.round(hourOfDay(meal)) % 24);
  const near = zeros(24).map((_, hour) => hours.filter((other) => (other - hour + 26) % 24 <= 4).length);
  const unusual = hours.filter((hour) => (near[hour] ?? 0) <= allDays - ENTRIES_NEEDED);
  return { ...habit, isByTheClock: unusual.length < ENTRIES_NEEDED };
}

/** Another suspect that shares a food's meals. */
export interface Companion {
  food: Food;
  /** Each is almost always eaten with the other. */
  isInseparable: boolean;
}

/** The first of the others, apart from its own family, that is almost always eaten within an hour of this food. */
export function companionOf(study: FoodStudy, food: Food, others: Food[]): Companion | undefined {
  const comesWith = (a: Food, b: Food) => {
    const [all = [], theirs = []] = [study.byFood.get(a.id), study.byFood.get(b.id)];
    if (3 * theirs.length < all.length) return false;
    const own = isTimed(study, a.id) ? loggedWhenEaten(all) : all;
    let spare = (1 - ALMOST_ALWAYS) * own.length;
    const isNear = ({ at }: { at: number }) => countUpTo(theirs, at + HOUR_MS) > countUpTo(theirs, at - HOUR_MS);
    return own.length >= 3 && own.every((serving) => isNear(serving) || --spare >= 0);
  };
  const other = others.find((each) => each !== food && !areKin(each, food) && comesWith(food, each));
  return other && { food: other, isInseparable: comesWith(other, food) };
}

/** The main reason why the diary cannot say more about a food, if there is one. */
export function doubtAbout(habit: Habit, companion: Companion | undefined, evidence: Evidence): Doubt | null {
  if (evidence === 'unlikely') return null;
  // A likely food has stood out from a companion that is often eaten without it.
  if (companion && (evidence !== 'likely' || companion.isInseparable))
    return { kind: 'eatenTogether', other: companion.food.id };
  if (evidence !== 'likely' && habit.isDaily) return { kind: 'eatenDaily' };
  if (!habit.isTimed) return { kind: 'onlyRecalled' };
  return habit.days < FEW_DAYS ? { kind: 'fewTimes', times: habit.days } : null;
}
