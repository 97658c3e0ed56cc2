import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import { idsOf } from '@gut-diary/core/evidence/foodTests/actions';
import { testedFood, outcomeWords, verdictReason, verdictSentence } from '@gut-diary/core/evidence/foodTests/messages';
import { barrierToContinuing } from '@gut-diary/core/evidence/foodTests/safety';
import { isVoid, type Verdict } from '@gut-diary/core/evidence/foodTests/verdict';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useDiary, useProfile } from '@/state/diary';
import { useVerdicts } from '@/state/foodTests';
import { useRemove } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SourcesLink } from '@/ui/SourcesLink';
import { Loaded } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { NEW_PATH, SEEN_KEY } from './links';
import { PeriodDots } from './PeriodDots';
import { PlanDays } from './PlanDays';
import { barrierText } from './safetyWords';
import { SideBySide } from './SideBySide';
import { testTitle } from './titles';

export function Result({ test }: { test: FoodTest }) {
  const diary = useDiary();
  const remove = useRemove();
  const verdicts = useVerdicts(useMemo(() => [test], [test]));

  useEffect(() => {
    // If this fails, Home only announces the result once more.
    if (test.stoppedDay === null) diary.write((writer) => writer.setLocal(SEEN_KEY, test.id)).catch(() => undefined);
  }, [diary, test]);

  return (
    <Screen title={testTitle(testedFood(test))}>
      <Loaded query={{ ...verdicts, data: verdicts.data?.get(test.id) }}>
        {(verdict) => (
          <>
            <Findings test={test} verdict={verdict} />
            <Button
              kind="quiet"
              label={t`Delete this test`}
              onPress={async () => (await remove(idsOf(test), t`Test deleted`)) && goBack()}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function adviceText(verdict: Verdict): string {
  if (isVoid(verdict)) return t`A new test could still settle it.`;
  const advice = {
    affects: t`Smaller portions may still suit you. Talk to your doctor or a dietitian before cutting it out for good.`,
    noEffect: t`If your symptoms go on, talk to your doctor.`,
    unclear: t`Unclear does not mean guilty. A longer test, or a dietitian, may settle it.`,
  }[verdict.answer];
  return `${advice} ${t`The test was not blinded, and is not a diagnosis.`}`;
}

function attendanceText({ days, followed, slipped, leftOut }: Verdict['attendance']): string {
  const unmarked = days - followed - slipped;
  return [
    plural(days, {
      one: `Of # day: ${followed} done, ${slipped} not done and ${unmarked} not marked.`,
      other: `Of # days: ${followed} done, ${slipped} not done and ${unmarked} not marked.`,
    }),
    ...(leftOut ? [plural(leftOut, { one: '# day left out.', other: '# days left out.' })] : []),
    t`A day counts for the side that it was drawn for, even after a slip.`,
  ].join(' ');
}

function Findings({ test, verdict }: { test: FoodTest; verdict: Verdict }) {
  const barrier = barrierToContinuing(test, useProfile().settings.diagnoses);
  const warnings = [
    barrier && barrierText(barrier),
    test.stopReason === 'symptoms' &&
      t`You stopped for strong symptoms. See your doctor before you have this food again.`,
    verdict.figures.some(({ change }) => change === 'blood') &&
      t`You logged blood or a black stool during the test. Food does not explain bleeding: tell your doctor.`,
  ];
  const outcome = outcomeWords(test.outcome);
  const warning = warnings.filter(Boolean).join(' ');
  return (
    <>
      <Card>
        <Heading>{verdictSentence(test, verdict)}</Heading>
        <Text>{verdictReason(verdict)}</Text>
        <PeriodDots food={testedFood(test)} periods={verdict.periods} />
      </Card>
      {warning ? <Notice tone="caution" text={warning} /> : <Notice text={adviceText(verdict)} />}
      {test.hasGluten && verdict.answer === 'affects' && !warning && (
        <Notice
          text={t`Wheat also holds fructans, a FODMAP, which are more often the cause than gluten. This test cannot tell the two apart.`}
        />
      )}
      <SourcesLink />
      <SideBySide figures={verdict.figures} watched={t`Fixed beforehand: the test watched for ${outcome}.`} />
      <PlanDays test={test} note={attendanceText(verdict.attendance)} />
      {!warning && (
        <Button
          kind="secondary"
          label={t`Test it again`}
          onPress={() => router.navigate(`${NEW_PATH}?chip=${encodeURIComponent(test.chipId)}`)}
        />
      )}
    </>
  );
}
