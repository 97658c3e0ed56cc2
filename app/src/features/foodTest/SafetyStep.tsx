import { chipName, type Chip } from '@gut-diary/core/diary/records/chip';
import {
  barriersTo,
  contentsOf,
  hasGluten,
  questionsFor,
  stoppedForSymptoms,
  type Answers,
  type Barrier,
} from '@gut-diary/core/evidence/foodTests/safety';
import { useEffect, useState } from 'react';
import { useProfile } from '@/state/diary';
import { foodTest } from '@/text/foodTest';
import { formatDate } from '@/text/format';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { Loading } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';

const text = foodTest.safety;

const YES_OR_NO = [
  { value: true, label: text.yes },
  { value: false, label: text.no },
];

/** The built-in chips that a name implies. Without the vocabulary, the questions ask instead. */
function useRecognised(label: string): readonly string[] | undefined {
  const [recognised, setRecognised] = useState<readonly string[]>();
  useEffect(() => {
    import('@gut-diary/core/food/chipsFor').then(
      ({ chipsFor }) => setRecognised(chipsFor(label) ?? []),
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
  const title = foodTest.newTitle(foodTest.foodName(chipName(chip)));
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

  const questions = questionsFor(contents, answers);
  const left = barriers.length ? 0 : questions.filter((question) => answers[question] === undefined).length;
  const next = () => (barriers.length ? setSubmitted(true) : onSafe({ hasGluten: hasGluten(contents, answers) }));
  return (
    <Screen
      title={title}
      footer={<Button large label={left ? text.left(left) : text.next} disabled={left > 0} onPress={next} />}
    >
      {stoppedDay ? (
        <Notice
          tone="danger"
          title={text.strongSymptoms.title}
          text={text.strongSymptoms.text(formatDate(stoppedDay))}
        />
      ) : null}
      <Heading>{text.title}</Heading>
      <Text color="muted">{text.intro}</Text>
      <List>
        {questions.map((question) => (
          <Inline key={question} wrap={isLarge} gap="m" style={{ padding: space.m, paddingLeft: space.l }}>
            <Text variant="small" style={isLarge ? { width: '100%' } : { flex: 1 }}>
              {text.questions[question]}
            </Text>
            <Choice
              label={text.questions[question]}
              options={YES_OR_NO}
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
      <Button large label={text.leave} onPress={goBack} />
      {onChange && <Button kind="quiet" label={text.change} onPress={onChange} />}
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Heading>{text.barred}</Heading>
      {barriers.map((barrier) => (
        <Notice key={barrier} tone="danger" text={text.barriers[barrier]} />
      ))}
    </Screen>
  );
}
