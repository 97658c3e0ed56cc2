import { DIAGNOSES, setting, type Diagnosis } from '@gut-diary/core/diary/records/settings';
import { DIAGNOSIS_NAMES } from '@gut-diary/core/figures/messages';
import type { ReactNode } from 'react';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { aboutMeText as text } from '@/text/aboutMe';
import { Section } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const USUAL_RATES = [0.33, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 10].map((value) => ({
  value,
  label: text.usualOption(value),
  spokenLabel: text.usualRate(value),
}));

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

  return (
    <Screen title={text.title}>
      <Text color="muted">{text.intro}</Text>
      <Section title={text.diagnoses} note={diagnoses.includes('coeliac') ? text.coeliacNote : text.diagnosesNote}>
        <ChipGroup label={text.diagnoses}>
          {DIAGNOSES.map((diagnosis) => (
            <Chip
              key={diagnosis}
              label={DIAGNOSIS_NAMES[diagnosis]}
              checked={diagnoses.includes(diagnosis)}
              onPress={() => toggle(diagnosis)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={text.usual} note={text.usualNote}>
        <Choice
          label={text.usual}
          options={USUAL_RATES}
          value={usualStoolsADay}
          onChange={setUsual}
          onClear={() => setUsual(null)}
        />
      </Section>
      {children}
    </Screen>
  );
}
