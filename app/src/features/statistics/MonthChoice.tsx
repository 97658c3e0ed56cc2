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
import { Columns, Inline, Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';
import type { MonthPair } from './pair';

interface Props {
  pair: MonthPair;
  firstMonth: Month;
  onChoose: (change: ChosenMonths) => void;
}

export function MonthChoice({ pair: [month, against], firstMonth, onChoose }: Props) {
  const styles = useStyles();
  const thisMonth = monthOf(useToday());
  const sides = { month, against };
  const labels = { month: t`Month`, against: t`Compare with` };
  const other = against.name;
  const [picking, setPicking] = useState<keyof typeof sides | null>(null);

  return (
    <Stack gap="s">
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
      <Text variant="caption" color="muted">
        {t`Grey bars are ${other}. Only logged days count, so a part month compares fairly.`}
      </Text>
      {picking && (
        <MonthSheet
          month={sides[picking].month}
          thisMonth={thisMonth}
          firstMonth={firstMonth}
          onChange={(chosen) => onChoose({ [picking]: chosen })}
          onClose={() => setPicking(null)}
        />
      )}
    </Stack>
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
