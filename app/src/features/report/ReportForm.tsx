import {
  DEFAULT_DAYS,
  NAME_LIMIT,
  paperFor,
  PROBLEMS,
  problemWith,
  QUESTIONS_LIMIT,
  SECTIONS,
  type ReportOptions,
  type Section as SectionName,
} from '@gut-diary/core/report/options';
import { lastDays, type DayRange } from '@gut-diary/core/time/day';
import { router } from 'expo-router';
import { useState } from 'react';
import { locale } from '@/platform/locale';
import { useToday } from '@/state/clock';
import { useIsSample, useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { reportText as text } from '@/text/report';
import { Section } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Coverage } from './Coverage';
import { ExportFooter } from './ExportFooter';
import { PeriodPicker } from './PeriodPicker';

/** Kept on this device as it is typed, so that questions can be collected between appointments. */
export const DRAFT_KEY = 'report.draft.v1';

export interface Draft {
  name: string;
  questions: string;
  leftOut: SectionName[];
}

export function ReportForm({ stored }: { stored: Draft | null }) {
  const today = useToday();
  const isSample = useIsSample();
  const { diagnoses, usualStoolsADay } = useProfile().settings;
  const save = useSave();
  const [chosenRange, setRange] = useState<DayRange>();
  const [draft, setDraft] = useState<Draft>(stored ?? { name: '', questions: '', leftOut: [] });

  const range = chosenRange ?? lastDays(DEFAULT_DAYS, today);
  const { name, questions, leftOut } = draft;
  const sections = SECTIONS.filter((section) => !leftOut.includes(section));
  const { firstWeekday, region } = locale;
  const options: ReportOptions = {
    range,
    sections,
    name,
    questions,
    today,
    isSample,
    firstWeekday,
    paper: paperFor(region),
  };
  const problem = problemWith(options);

  function change(fields: Partial<Draft>): void {
    setDraft({ ...draft, ...fields });
    void save((writer) => writer.setLocal(DRAFT_KEY, { ...draft, ...fields }));
  }

  // Any change stops a report in the making, and clears what was said of the last one.
  const footer = <ExportFooter key={JSON.stringify(options)} options={options} />;

  return (
    <Screen title={text.title} footer={footer}>
      <Text color="muted">{text.intro}</Text>
      <Section title={text.period}>
        <PeriodPicker range={range} today={today} onChange={setRange} />
        {problem === 'reversed' || problem === 'tooLong' ? (
          <Notice tone="danger" text={PROBLEMS[problem]} />
        ) : (
          <Coverage range={range} />
        )}
      </Section>
      <Section title={text.include}>
        <List>
          {SECTIONS.filter((section) => section !== 'notes' || sections.includes('entries')).map((section) => (
            <SwitchRow
              key={section}
              {...text.sections[section]}
              on={sections.includes(section)}
              onChange={(on) =>
                change({ leftOut: on ? leftOut.filter((other) => other !== section) : [...leftOut, section] })
              }
            />
          ))}
        </List>
      </Section>
      <Section title={text.forDoctor}>
        <Field
          label={text.name}
          value={name}
          maxLength={NAME_LIMIT}
          autoComplete="name"
          autoCapitalize="words"
          onChangeText={(typed) => change({ name: typed })}
        />
        <Field
          label={text.questions}
          hint={text.questionsHint}
          error={questions.length > QUESTIONS_LIMIT ? PROBLEMS.longQuestions : null}
          value={questions}
          multiline
          onChangeText={(typed) => change({ questions: typed })}
        />
        {!diagnoses.length && usualStoolsADay === null && (
          <List>
            <Row {...text.aboutMe} onPress={() => router.navigate('/settings/about')} />
          </List>
        )}
      </Section>
    </Screen>
  );
}
