import { dailyInsight, insightRange } from '@gut-diary/core/figures/dailyInsight/dailyInsight';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo } from 'react';
import { useLikelyTriggers } from '@/state/analysis';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { templateInsights } from './sentences';

const ICONS = { streak: CalendarCheck, comparison: ChartColumn, trigger: Lightbulb };

export function DailyInsightCard() {
  const { data: slice } = useSlice(insightRange(useToday()));
  const triggers = useLikelyTriggers();
  const insight = useMemo(() => slice && dailyInsight(slice, triggers, templateInsights), [slice, triggers]);
  if (!insight) return null;
  const { text } = insight;
  return (
    <Tap
      label={t`Daily insight: ${text}`}
      onPress={() => router.navigate(insight.kind === 'trigger' ? '/insights' : '/statistics')}
    >
      <Card style={{ flexDirection: 'row', alignItems: 'center', padding: space.m }}>
        <Icon shape={ICONS[insight.kind]} color="accent" />
        <Text variant="small" style={{ flex: 1 }}>
          {text}
        </Text>
      </Card>
    </Tap>
  );
}
