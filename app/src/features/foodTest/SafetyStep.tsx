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
  type Contents,
  type Question,
} from '@gut-diary/core/evidence/foodTests/safety';
import { formatDate } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { useEffect, useState, type ReactNode } from 'react';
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

type OnSafe = (facts: { hasGluten: boolean }) => void;

export function SafetyStep({ chip, onSafe }: { chip: Chip; onSafe: OnSafe }) {
  const stoppedDay = stoppedForSymptoms(chip, useProfile())?.stoppedDay;
  const recognised = useRecognised(chipName(chip));
  const title = newTestTitle(foodToTest(chip));
  if (!recognised)
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );

  const date = stoppedDay ? formatDate(stoppedDay) : '';
  return (
    <SafetyQuestions
      title={title}
      contents={contentsOf(chip, recognised)}
      intro={t`A test asks you to eat this food on some days and to go without it on others. That does not suit everyone.`}
      onSafe={onSafe}
    >
      {stoppedDay ? (
        <Notice
          tone="danger"
          title={t`This food gave you strong symptoms`}
          text={t`You stopped a test of it on ${date}. The next reaction could be worse, so see your doctor before you test it again.`}
        />
      ) : null}
    </SafetyQuestions>
  );
}

interface Props {
  title: string;
  contents: Contents;
  intro: string;
  /** Where there is more than one food to ask about. */
  allergyQuestion?: string;
  onSafe: OnSafe;
  /** Above the questions. */
  children?: ReactNode;
}

export function SafetyQuestions({ title, contents, intro, allergyQuestion, onSafe, children }: Props) {
  const { diagnoses } = useProfile().settings;
  const [answers, setAnswers] = useState<Answers>({});
  const [submitted, setSubmitted] = useState(false);
  const isLarge = useLargeText();
  const textOf = (question: Question) => (question === 'allergy' && allergyQuestion) || questionText(question);
  const barriers = barriersTo(contents, answers, diagnoses);
  if (barriersTo(contents, {}, diagnoses).length) return <Barred title={title} barriers={barriers} />;
  if (submitted && barriers.length)
    return <Barred title={title} barriers={barriers} onChange={() => setSubmitted(false)} />;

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
      {children}
      <Heading>{t`Is a test safe for you?`}</Heading>
      <Text color="muted">{intro}</Text>
      <List>
        {questions.map((question) => (
          <Inline key={question} wrap={isLarge} gap="m" style={{ padding: space.m, paddingLeft: space.l }}>
            <Text variant="small" style={isLarge ? { width: '100%' } : { flex: 1 }}>
              {textOf(question)}
            </Text>
            <Choice
              label={textOf(question)}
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
