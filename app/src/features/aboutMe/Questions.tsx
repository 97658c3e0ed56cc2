// The two questions of the first run, which About me asks again. Each tap is saved.
import { DIAGNOSES, setting, TROUBLES, type Settings } from '@gut-diary/core/diary/records/settings';
import { diagnosisName, troubleName } from '@gut-diary/core/figures/messages';
import { t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { Section } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';

interface Props<Key extends 'troubles' | 'diagnoses', Id = Settings[Key][number]> {
  stored: Key;
  title: string;
  note: string;
  ids: readonly Id[];
  nameOf: (id: Id) => string;
}

function Question<Key extends 'troubles' | 'diagnoses'>({ stored, title, note, ids, nameOf }: Props<Key>) {
  const save = useSave();
  const chosen: readonly string[] = useProfile().settings[stored];

  // Reads inside the write, so that two quick taps both count.
  const toggle = (tapped: string) =>
    void save(async (writer) => {
      const before: readonly string[] = (await writer.profile()).settings[stored];
      const after = before.includes(tapped) ? before.filter((id) => id !== tapped) : [...before, tapped];
      await writer.put([setting(stored, after as Settings[Key])]);
    });

  return (
    <Section title={title} note={note}>
      <ChipGroup label={title}>
        {ids.map((id) => (
          <Chip key={id} label={nameOf(id)} checked={chosen.includes(id)} onPress={() => toggle(id)} />
        ))}
      </ChipGroup>
    </Section>
  );
}

export const TroublesQuestion = () => (
  <Question
    stored="troubles"
    title={t`What troubles you?`}
    note={t`Tap the worst first. The diary puts these in front.`}
    ids={TROUBLES}
    nameOf={troubleName}
  />
);

export function DiagnosesQuestion() {
  const note = useProfile().settings.diagnoses.includes('coeliac')
    ? t`With coeliac disease, gluten is never rated or offered as a test: it does harm even without symptoms.`
    : t`Only those that a doctor has given you.`;
  return <Question stored="diagnoses" title={t`Any diagnosis?`} note={note} ids={DIAGNOSES} nameOf={diagnosisName} />;
}
