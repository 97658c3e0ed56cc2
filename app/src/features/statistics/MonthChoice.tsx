import { ofDaysText } from '@gut-diary/core/figures/messages';
import type { ChosenMonths } from '@gut-diary/core/figures/months';
import { formatMonth } from '@gut-diary/core/text/format';
import { monthOf, type Month } from '@gut-diary/core/time/month';
import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { Icon } from '@/ui/Icon';
import { MonthSheet } from '@/ui/MonthSheet';
import { Columns, Inline } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';
import type { MonthPair } from './pair';

interface Props {
  pair: MonthPair;
  firstMonth: Month;
  onChoose: (change: ChosenMonths) => void;
}

export function MonthChoice({ pair, firstMonth, onChoose }: Props) {
  const styles = useStyles();
  const thisMonth = monthOf(useToday());
  const [picking, setPicking] = useState<keyof ChosenMonths | null>(null);
  const [month, against] = pair;
  if (!against) {
    const someDays = ofDaysText(month.days.logged, month.days.inRange);
    return (
      <Text
        variant="small"
        color="muted"
      >{t`${someDays} logged. From next month, each is compared with the last.`}</Text>
    );
  }
  const sides = { month, against };
  const labels = { month: t`Month`, against: t`Compare with` };

  return (
    <>
      <Columns>
        {(['month', 'against'] as const).map((side) => {
          const someDays = ofDaysText(sides[side].days.logged, sides[side].days.inRange);
          const [name, logged] = [formatMonth(sides[side].month), t`${someDays} logged`];
          return (
            <Tap
              key={side}
              label={`${labels[side]}: ${name}, ${logged}`}
              onPress={() => setPicking(side)}
              style={styles.side}
            >
              <Inline spread>
                <Text variant="caption" color="muted">
                  {labels[side]}
                </Text>
                <Icon shape={ChevronDown} size={16} color="muted" />
              </Inline>
              <Text variant="strong" color="accent">
                {name}
              </Text>
              <Text variant="caption" color="muted">
                {logged}
              </Text>
            </Tap>
          );
        })}
      </Columns>
      {picking && (
        <MonthSheet
          month={sides[picking].month}
          thisMonth={thisMonth}
          firstMonth={firstMonth}
          earliest={firstMonth}
          onChange={(chosen) => onChoose({ [picking]: chosen })}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  side: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
    backgroundColor: colors.sunken,
  },
}));
