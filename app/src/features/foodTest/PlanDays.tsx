import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { testedFood } from '@gut-diary/core/evidence/foodTests/messages';
import { instructionOn, rangeOf } from '@gut-diary/core/evidence/foodTests/plan';
import { daysLeftOut } from '@gut-diary/core/evidence/foodTests/sealed';
import { formatSpokenDay } from '@gut-diary/core/text/format';
import { daysIn, weekdayOf, type Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { Section } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/Stack';
import { Loaded } from '@/ui/States';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed, TOUCH } from '@/ui/theme';
import { WeekdayNames } from '@/ui/WeekdayNames';
import { followedOn } from './DayAnswer';
import { DaySheet } from './DaySheet';
import { withFoodLabel, withoutLabel } from './titles';

const ICONS = { done: Check, notDone: X, leftOut: Minus, unanswered: null };

function markOf(test: FoodTest, slice: DiarySlice, day: Day): keyof typeof ICONS {
  if (daysLeftOut(test, slice).includes(day)) return 'leftOut';
  const followed = followedOn(slice.foodTestDays, test, day);
  return followed === null ? 'unanswered' : followed ? 'done' : 'notDone';
}

/** The plan, a week to a row. A day that has come can be tapped to mark it. */
export function PlanDays({ test, note }: { test: FoodTest; note?: string }) {
  const styles = useStyles();
  const today = useToday();
  const [chosen, setChosen] = useState<Day>();
  const days = daysIn(rangeOf(test));
  const marks = { done: t`done`, notDone: t`not done`, leftOut: t`left out`, unanswered: t`not marked` };
  const query = useSlice(rangeOf(test));

  function tile(slice: DiarySlice, day: Day) {
    const withFood = instructionOn(test, day) === 'eat';
    const mark = markOf(test, slice, day);
    const name = `${formatSpokenDay(day)}, ${withFood ? withFoodLabel(testedFood(test)) : withoutLabel()}`;
    const style = [styles.tile, withFood ? styles.withFood : styles.without];
    const color = withFood ? 'onAccent' : 'text';
    const face = (
      <>
        <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
          {Number(day.slice(-2))}
        </Text>
        {ICONS[mark] && <Icon shape={ICONS[mark]} size={14} color={color} />}
      </>
    );
    return (
      <View key={day} style={[styles.cell, day === today && styles.today]}>
        {day > today ? (
          <View accessible role="img" aria-label={name} style={style}>
            {face}
          </View>
        ) : (
          <Tap label={`${name}, ${marks[mark]}`} hitSlop={3} onPress={() => setChosen(day)} style={style}>
            {face}
          </Tap>
        )}
      </View>
    );
  }

  return (
    <Section title={t`The days`} note={note ?? t`A slip does not spoil the test. Mark it, and carry on with the plan.`}>
      <Loaded query={query}>
        {(slice) => (
          <>
            <View style={styles.grid}>
              <WeekdayNames first={weekdayOf(test.startDay)} style={styles.weekday} />
              {days.map((day) => tile(slice, day))}
            </View>
            {chosen && <DaySheet test={test} day={chosen} slice={slice} onClose={() => setChosen(undefined)} />}
          </>
        )}
      </Loaded>
      <Inline aria-hidden wrap>
        <Inline style={{ flexShrink: 1, marginRight: space.s }}>
          <View style={[styles.key, styles.withFood]} />
          <Text variant="small" style={{ flexShrink: 1 }}>
            {withFoodLabel(testedFood(test))}
          </Text>
        </Inline>
        <Inline>
          <View style={[styles.key, styles.without]} />
          <Text variant="small">{withoutLabel()}</Text>
        </Inline>
      </Inline>
    </Section>
  );
}

const COLUMN = '14.28%';

const useStyles = themed((colors) => ({
  // On the narrowest phones it takes from the margins, so that a day is still wide enough for a thumb.
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', width: '102%', minWidth: 7 * TOUCH + 1 },
  weekday: { width: COLUMN },
  cell: { width: COLUMN, padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.m },
  today: { borderColor: colors.text },
  tile: { minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.s },
  withFood: { backgroundColor: colors.accent },
  without: { boxShadow: `inset 0 0 0 1px ${colors.outline}`, backgroundColor: colors.card },
  key: { width: 14, height: 14, borderRadius: 4 },
}));
