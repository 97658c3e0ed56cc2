import { DIAGNOSES, setting, type Diagnosis } from '@gut-diary/core/diary/records/settings';
import { diagnosisName, usualText } from '@gut-diary/core/figures/messages';
import { formatNumber } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { Section } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const USUAL_RATES = [0.33, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 10];

function usualOption(value: number) {
  const days = Math.round(1 / value);
  const label = days > 1 ? plural(days, { one: 'Every day', other: 'Every # days' }) : formatNumber(value);
  return { value, label, spokenLabel: usualText(value) };
}

export function AboutMeScreen({ children }: { children?: ReactNode }) {
  const save = useSave();
  const { diagnoses, usualStoolsADay } = useProfile().settings;
  const setUsual = (rate: number | null) => void save((writer) => writer.put([setting('usualStoolsADay', rate)]));

  // Reads inside the write, so that two quick taps both count.
  const toggle = (tapped: Diagnosis) =>
    void save(async (writer) => {
      const stored = (await writer.profile()).settings.diagnoses;
      const toggled = DIAGNOSES.filter((diagnosis) => stored.includes(diagnosis) !== (diagnosis === tapped));
      await writer.put([setting('diagnoses', toggled)]);
    });

  const diagnosesNote = diagnoses.includes('coeliac')
    ? t`With coeliac disease, gluten is never rated or offered as a test: it does harm even without symptoms.`
    : t`Only those that a doctor has given you.`;
  const usual = t`Usual stools a day, when well`;

  return (
    <Screen title={t`About me`}>
      <Text color="muted">{t`Optional, and saved as you tap. The doctor’s report prints both answers as reported by you.`}</Text>
      <Section title={t`Diagnoses`} note={diagnosesNote}>
        <ChipGroup label={t`Diagnoses`}>
          {DIAGNOSES.map((diagnosis) => (
            <Chip
              key={diagnosis}
              label={diagnosisName(diagnosis)}
              checked={diagnoses.includes(diagnosis)}
              onPress={() => toggle(diagnosis)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section
        title={usual}
        note={t`Statistics and the warning about a lasting change compare against this. Tap it again to clear it.`}
      >
        <Choice
          label={usual}
          options={USUAL_RATES.map(usualOption)}
          value={usualStoolsADay}
          onChange={setUsual}
          onClear={() => setUsual(null)}
        />
      </Section>
      {children}
    </Screen>
  );
}
