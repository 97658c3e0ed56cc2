import {
  choicesIn,
  DEFAULT_DAYS,
  NAME_LIMIT,
  paperFor,
  problemText,
  problemWith,
  QUESTIONS_LIMIT,
  type Layout,
  type ReportOptions,
  type Section as SectionName,
} from '@gut-diary/core/report/options';
import { LANGUAGE_CODES, LANGUAGES, usersLanguage } from '@gut-diary/core/text/i18n';
import { lastDays, type DayRange } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { locale } from '@/platform/locale';
import { useToday } from '@/state/clock';
import { useIsSample, useProfile } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { BirthDate } from './BirthDate';
import { Coverage } from './Coverage';
import { ExportFooter } from './ExportFooter';
import { PeriodPicker } from './PeriodPicker';
import { useDraft, type Draft } from './useDraft';

const sectionWords = (section: SectionName) =>
  ({
    summary: { title: t`Summary`, detail: t`Key figures, charts and treatments` },
    calendar: { title: t`Calendar` },
    triggers: { title: t`Possible triggers`, detail: t`With any finished food tests` },
    entries: { title: t`Every entry` },
    notes: { title: t`My notes`, detail: t`Printed beside their entries` },
  })[section];

export function ReportForm({ stored }: { stored: Draft | null }) {
  const today = useToday();
  const isSample = useIsSample();
  const { diagnoses, usualStoolsADay } = useProfile().settings;
  const [chosenRange, setRange] = useState<DayRange>();
  const [{ layout = 'doctor', language = usersLanguage(), name, born, questions, leftOut, printed }, change] =
    useDraft(stored);

  const range = chosenRange ?? lastDays(DEFAULT_DAYS, today);
  const sections = choicesIn(layout).filter((section) => !leftOut.includes(section));
  const hasEntries = layout === 'dietitian' || sections.includes('entries');
  const { firstWeekday, region } = locale;
  const options: ReportOptions = {
    range,
    sections,
    layout,
    name,
    born,
    questions,
    today,
    isSample,
    firstWeekday,
    paper: paperFor(region),
  };
  const problem = problemWith(options);
  // A browser lets any date be typed.
  const datesProblem =
    range.from > today || range.to > today
      ? t`A report cannot go past today.`
      : (problem === 'reversed' || problem === 'tooLong') && problemText(problem);

  // Any change stops a report in the making, and clears what was said of the last one.
  const footer = (
    <ExportFooter
      key={JSON.stringify([options, language])}
      options={options}
      language={language}
      isRefused={Boolean(datesProblem) || problem === 'unborn'}
      onMade={() => questions.trim() && change({ printed: questions })}
    />
  );

  return (
    <Screen title={t`Doctor’s report`} footer={footer}>
      <Text color="muted">{t`A PDF to hand over or send. It is made on this device, and goes only where you share it.`}</Text>
      <Section title={t`Who is it for?`}>
        <Choice<Layout>
          label={t`Who is it for?`}
          options={[
            { value: 'doctor', label: t`Doctor` },
            { value: 'dietitian', label: t`Dietitian` },
          ]}
          value={layout}
          onChange={(chosen) => change({ layout: chosen })}
          fill
        />
        {layout === 'dietitian' && (
          <Text variant="small" color="muted">
            {t`Each day’s meals in your own words, beside the symptoms and stools that followed.`}
          </Text>
        )}
      </Section>
      <Section title={t({ message: 'Period', context: 'of time' })}>
        <PeriodPicker range={range} today={today} onChange={setRange} />
        {datesProblem ? <Notice tone="danger" text={datesProblem} /> : <Coverage range={range} />}
      </Section>
      <Section title={t`Include`}>
        <List>
          {choicesIn(layout)
            .filter((section) => section !== 'notes' || hasEntries)
            .map((section) => (
              <SwitchRow
                key={section}
                {...sectionWords(section)}
                on={sections.includes(section)}
                onChange={(on) =>
                  change({ leftOut: on ? leftOut.filter((other) => other !== section) : [...leftOut, section] })
                }
              />
            ))}
        </List>
      </Section>
      <Section title={t`Language of the report`}>
        <Choice
          label={t`Language of the report`}
          options={LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }))}
          value={language}
          onChange={(chosen) => change({ language: chosen })}
          fill
        />
      </Section>
      <Section title={layout === 'doctor' ? t`For your doctor` : t`For your dietitian`}>
        <Field
          label={t`Your name (optional)`}
          value={name}
          maxLength={NAME_LIMIT}
          autoComplete="name"
          autoCapitalize="words"
          onChangeText={(typed) => change({ name: typed })}
        />
        <BirthDate
          born={born}
          today={today}
          error={problem === 'unborn' && problemText(problem)}
          onChange={(day) => change({ born: day })}
        />
        <Field
          label={t`Your questions (optional)`}
          hint={t`Printed on page one, so that they are not forgotten.`}
          error={questions.length > QUESTIONS_LIMIT ? problemText('longQuestions') : null}
          value={questions}
          multiline
          onChangeText={(typed) => change({ questions: typed })}
        />
        {printed && !questions.trim() ? (
          <Button
            kind="secondary"
            label={t`Ask last time’s questions again`}
            onPress={() => change({ questions: printed, printed: undefined })}
          />
        ) : null}
        {!diagnoses.length && usualStoolsADay === null && (
          <List>
            <Row
              title={t`About me`}
              detail={t`Add your diagnosis and your usual stools a day to page one`}
              onPress={() => router.navigate('/settings/about')}
            />
          </List>
        )}
      </Section>
    </Screen>
  );
}
