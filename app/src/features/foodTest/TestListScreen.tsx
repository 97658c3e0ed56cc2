import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import { testedFood, verdictLabel } from '@gut-diary/core/evidence/foodTests/messages';
import { newestFirst, openTests, rangeOf, stageOf } from '@gut-diary/core/evidence/foodTests/plan';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatDate, formatDay } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useVerdicts } from '@/state/foodTests';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { ClashNotice } from './ClashNotice';
import { NEW_PATH, pathOf } from './links';

function datesOf(test: FoodTest): string {
  const [from, to] = [formatDay(test.startDay), formatDate(rangeOf(test).to)];
  return t`${from} to ${to}`;
}

export function TestListScreen() {
  const { foodTests } = useProfile();
  const today = useToday();
  const verdicts = useVerdicts(foodTests).data;
  const open = openTests(foodTests, today);

  function statusOf(test: FoodTest) {
    const verdict = verdicts?.get(test.id);
    if (!open.includes(test)) return verdict && verdictLabel(verdict);
    return stageOf(test, today) === 'waiting' ? t`Not begun` : t`Under way`;
  }

  return (
    <Screen
      title={t`Food tests`}
      footer={open.length === 0 && <Button large label={t`Test a food`} onPress={() => router.navigate(NEW_PATH)} />}
    >
      {open.length > 1 && <ClashNotice />}
      {foodTests.length === 0 ? (
        <EmptyState
          icon={FlaskConical}
          title={t`Settle a suspect`}
          text={t`A diary can only suggest. A test plans about four or eight weeks of days with and without one food, drawn at random, and tells you whether it affects you.`}
        />
      ) : (
        <List>
          {newestFirst(foodTests).map((test) => (
            <Row
              key={test.id}
              title={capitalised(testedFood(test))}
              value={statusOf(test)}
              detail={datesOf(test)}
              onPress={() => router.navigate(pathOf(test))}
            />
          ))}
        </List>
      )}
    </Screen>
  );
}
