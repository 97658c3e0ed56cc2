import { chipName, type Chip } from '@gut-diary/core/diary/records/chip';
import { foodToTest } from '@gut-diary/core/evidence/foodTests/messages';
import {
  barriersTo,
  contentsOf,
  hasGluten,
  questionsFor,
  stoppedForSymptoms,
  type Answers,
  type Barrier,
} from '@gut-diary/core/evidence/foodTests/safety';
import { formatDate } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { useProfile } from '@/state/diary';
import { loadKnowledge } from '@/state/meals';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { List } from '@/ui/List';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SourcesLink } from '@/ui/SourcesLink';
import { Inline } from '@/ui/Stack';
import { Loading } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { barrierText, questionText } from './safetyWords';
import { newTestTitle } from './titles';

/** The built-in chips that a name implies. Without the catalogue, the questions ask instead. */
function useRecognised(label: string): readonly string[] | undefined {
  const [recognised, setRecognised] = useState<readonly string[]>();
  useEffect(() => {
    loadKnowledge().then(
      ({ mealReader }) => setRecognised(mealReader()(label).chips),
      () => setRecognised([]),
    );
  }, [label]);
  return recognised;
}

export function SafetyStep({ chip, onSafe }: { chip: Chip; onSafe: (facts: { hasGluten: boolean }) => void }) {
  const profile = useProfile();
  const { diagnoses } = profile.settings;
  const stoppedDay = stoppedForSymptoms(chip, profile)?.stoppedDay;
  const recognised = useRecognised(chipName(chip));
  const [answers, setAnswers] = useState<Answers>({});
  const [submitted, setSubmitted] = useState(false);
  const isLarge = useLargeText();
  const title = newTestTitle(foodToTest(chip));
  if (!recognised)
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );

  const contents = contentsOf(chip, recognised);
  const barriers = barriersTo(contents, answers, diagnoses);
  if (barriersTo(contents, {}, diagnoses).length) return <Barred title={title} barriers={barriers} />;
  if (submitted && barriers.length)
    return <Barred title={title} barriers={barriers} onChange={() => setSubmitted(false)} />;

  const date = stoppedDay ? formatDate(stoppedDay) : '';
  const questions = questionsFor(contents, answers);
  const left = barriers.length ? 0 : questions.filter((question) => answers[question] === undefined).length;
  const next = () => (barriers.length ? setSubmitted(true) : onSafe({ hasGluten: hasGluten(contents, answers) }));
  return (
    <Screen
      title={title}
      footer={
        <Button
          large
          label={left ? plural(left, { one: '# question left', other: '# questions left' }) : t`Continue`}
          disabled={left > 0}
          onPress={next}
        />
      }
    >
      {stoppedDay ? (
        <Notice
          tone="danger"
          title={t`This food gave you strong symptoms`}
          text={t`You stopped a test of it on ${date}. The next reaction could be worse, so see your doctor before you test it again.`}
        />
      ) : null}
      <Heading>{t`Is a test safe for you?`}</Heading>
      <Text color="muted">{t`A test asks you to eat this food on some days and to go without it on others. That does not suit everyone.`}</Text>
      <List>
        {questions.map((question) => (
          <Inline key={question} wrap={isLarge} gap="m" style={{ padding: space.m, paddingLeft: space.l }}>
            <Text variant="small" style={isLarge ? { width: '100%' } : { flex: 1 }}>
              {questionText(question)}
            </Text>
            <Choice
              label={questionText(question)}
              options={[
                { value: true, label: t`Yes` },
                { value: false, label: t`No` },
              ]}
              value={answers[question] ?? null}
              onChange={(answer) => setAnswers((given) => ({ ...given, [question]: answer }))}
            />
          </Inline>
        ))}
      </List>
    </Screen>
  );
}

function Barred({ title, barriers, onChange }: { title: string; barriers: Barrier[]; onChange?: () => void }) {
  const footer = (
    <>
      <Button large label={t`Close`} onPress={goBack} />
      {onChange && <Button kind="quiet" label={t`Change my answers`} onPress={onChange} />}
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Heading>{t`This test is not for you`}</Heading>
      {barriers.map((barrier) => (
        <Notice key={barrier} tone="danger" text={barrierText(barrier)} />
      ))}
      <SourcesLink />
    </Screen>
  );
}
