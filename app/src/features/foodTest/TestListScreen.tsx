import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import { verdictLabel } from '@gut-diary/core/evidence/foodTests/messages';
import { newestFirst, openTests, rangeOf, stageOf } from '@gut-diary/core/evidence/foodTests/plan';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useVerdicts } from '@/state/foodTests';
import { entryText } from '@/text/entry';
import { foodTestCard, foodTestLinks } from '@/text/foodTestCard';
import { foodTestList as text } from '@/text/foodTestList';
import { formatDate, formatDay } from '@/text/format';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { NEW_PATH, pathOf } from './links';

export function TestListScreen() {
  const { foodTests } = useProfile();
  const today = useToday();
  const verdicts = useVerdicts(foodTests).data;
  const open = openTests(foodTests, today);

  function statusOf(test: FoodTest) {
    const verdict = verdicts?.get(test.id);
    if (!open.includes(test)) return verdict && verdictLabel(verdict);
    return stageOf(test, today) === 'waiting' ? text.waiting : foodTestLinks.underWay;
  }

  return (
    <Screen
      title={text.title}
      footer={open.length === 0 && <Button large label={text.add} onPress={() => router.navigate(NEW_PATH)} />}
    >
      {open.length > 1 && <Notice tone="caution" title={foodTestCard.clash.title} text={foodTestCard.clash.text} />}
      {foodTests.length === 0 ? (
        <EmptyState icon={FlaskConical} title={text.empty.title} text={text.empty.text} />
      ) : (
        <List>
          {newestFirst(foodTests).map((test) => (
            <Row
              key={test.id}
              title={entryText.chip(test.food)}
              value={statusOf(test)}
              detail={text.dates(formatDay(test.startDay), formatDate(rangeOf(test).to))}
              onPress={() => router.navigate(pathOf(test))}
            />
          ))}
        </List>
      )}
    </Screen>
  );
}
