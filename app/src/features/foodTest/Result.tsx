import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import { idsOf } from '@gut-diary/core/evidence/foodTests/actions';
import { OUTCOME_WORDS, verdictReason, verdictSentence } from '@gut-diary/core/evidence/foodTests/messages';
import { barrierToContinuing } from '@gut-diary/core/evidence/foodTests/safety';
import { isVoid, type Verdict } from '@gut-diary/core/evidence/foodTests/verdict';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useDiary, useProfile } from '@/state/diary';
import { useVerdicts } from '@/state/foodTests';
import { useRemove } from '@/state/save';
import { foodTest } from '@/text/foodTest';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { NEW_PATH, SEEN_KEY } from './links';
import { PeriodDots } from './PeriodDots';
import { PlanDays } from './PlanDays';
import { SideBySide } from './SideBySide';

const text = foodTest.result;

export function Result({ test }: { test: FoodTest }) {
  const diary = useDiary();
  const remove = useRemove();
  const verdicts = useVerdicts(useMemo(() => [test], [test]));

  useEffect(() => {
    // If this fails, Home only announces the result once more.
    if (test.stoppedDay === null) diary.write((writer) => writer.setLocal(SEEN_KEY, test.id)).catch(() => undefined);
  }, [diary, test]);

  return (
    <Screen title={foodTest.title(test.food)}>
      <Loaded query={{ ...verdicts, data: verdicts.data?.get(test.id) }}>
        {(verdict) => (
          <>
            <Findings test={test} verdict={verdict} />
            <Button
              kind="quiet"
              label={text.delete}
              onPress={async () => (await remove(idsOf(test), text.deleted)) && goBack()}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Findings({ test, verdict }: { test: FoodTest; verdict: Verdict }) {
  const barrier = barrierToContinuing(test, useProfile().settings.diagnoses);
  const warnings = [
    barrier && foodTest.safety.barriers[barrier],
    test.stopReason === 'symptoms' && text.advice.strongSymptoms,
    verdict.figures.some(({ change }) => change === 'blood') && text.advice.blood,
  ];
  const warning = warnings.filter(Boolean).join(' ');
  return (
    <>
      <Card>
        <Heading>{verdictSentence(test, verdict)}</Heading>
        <Text>{verdictReason(verdict)}</Text>
        <PeriodDots food={test.food} periods={verdict.periods} />
      </Card>
      {warning ? (
        <Notice tone="caution" text={warning} />
      ) : (
        <Notice text={isVoid(verdict) ? text.advice.void : `${text.advice[verdict.answer]} ${text.notBlinded}`} />
      )}
      {test.hasGluten && verdict.answer === 'affects' && !warning && <Notice text={text.advice.wheat} />}
      <SideBySide figures={verdict.figures} watched={text.watched(OUTCOME_WORDS[test.outcome])} />
      <PlanDays test={test} note={text.attendance(verdict.attendance)} />
      {!warning && (
        <Button
          kind="secondary"
          label={text.again}
          onPress={() => router.navigate(`${NEW_PATH}?chip=${encodeURIComponent(test.chipId)}`)}
        />
      )}
    </>
  );
}
