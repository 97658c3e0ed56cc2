import type { DayLog } from '@gut-diary/core/diary/days';
import { offeredSymptoms } from '@gut-diary/core/diary/edits/symptoms';
import { SLEEPS, type CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { worstOn } from '@gut-diary/core/diary/worst';
import { t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { Labelled } from '@/ui/Card';
import { Chip, Choice } from '@/ui/Chip';
import { ASKED, WorstField } from './WorstField';

interface Props {
  checkIn: CheckIn;
  onChange: (change: Partial<CheckIn>) => void;
}

export function GutFields({ checkIn, log, onChange }: Props & { log: DayLog }) {
  const asked = offeredSymptoms(useProfile().settings.troubles, []).flatMap((name) =>
    ASKED.filter((each) => each === name),
  );
  return (
    <>
      {!log.stools.length && (
        <Chip
          label={t`No bowel movement`}
          checked={checkIn.noStool}
          onPress={() => onChange({ noStool: !checkIn.noStool })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {asked.map((name) => (
        <WorstField
          key={name}
          name={name}
          logged={worstOn({ ...log, checkIn: null }, name)}
          value={checkIn[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </>
  );
}

function Question<Key extends 'sleep' | 'leftOut'>(
  props: Props & { field: Key; label: string; options: { value: NonNullable<CheckIn[Key]>; label: string }[] },
) {
  const { checkIn, onChange, field, label, options } = props;
  return (
    <Labelled label={label}>
      <Choice
        fill
        label={label}
        options={options}
        value={checkIn[field] ?? null}
        onChange={(value) => onChange({ [field]: value })}
        onClear={() => onChange({ [field]: null })}
      />
    </Labelled>
  );
}

export function SleepField(props: Props) {
  const names = {
    poor: t({ message: 'Poor', context: 'sleep' }),
    fair: t({ message: 'Fair', context: 'sleep' }),
    good: t({ message: 'Good', context: 'sleep' }),
  };
  const options = SLEEPS.map((value) => ({ value, label: names[value] }));
  return <Question {...props} field="sleep" label={t`Sleep the night before`} options={options} />;
}

export const LeftOutField = (props: Props) => (
  <Question
    {...props}
    field="leftOut"
    label={t`Leave this day out of the trigger analysis`}
    options={[
      { value: 'illness', label: t`Illness` },
      { value: 'travel', label: t`Travel` },
      { value: 'other', label: t`Other reason` },
    ]}
  />
);
