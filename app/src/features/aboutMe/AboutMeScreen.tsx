import { setting } from '@gut-diary/core/diary/records/settings';
import { usualText } from '@gut-diary/core/figures/messages';
import { formatNumber } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { Section } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { CareTeam } from './CareTeam';
import { DiagnosesQuestion, TroublesQuestion } from './Questions';

const USUAL_RATES = [0.33, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 10];

function usualOption(value: number) {
  const days = Math.round(1 / value);
  const label = days > 1 ? plural(days, { one: 'Every day', other: 'Every # days' }) : formatNumber(value);
  return { value, label, spokenLabel: usualText(value) };
}

export function AboutMeScreen() {
  const save = useSave();
  const { usualStoolsADay } = useProfile().settings;
  const setUsual = (rate: number | null) => void save((writer) => writer.put([setting('usualStoolsADay', rate)]));

  const usual = t`Usual stools a day, when well`;

  return (
    <Screen title={t`About me`}>
      <Text color="muted">{t`Optional, and saved as you tap. The doctor’s report prints your diagnoses and your usual.`}</Text>
      <TroublesQuestion />
      <DiagnosesQuestion />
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
      <CareTeam />
    </Screen>
  );
}
