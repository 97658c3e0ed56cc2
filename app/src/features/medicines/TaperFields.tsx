import { MOST_STEPS, type Taper, type TaperProblem } from '@gut-diary/core/diary/edits/taper';
import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import { daysText } from '@gut-diary/core/figures/messages';
import { formatDate } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { Labelled } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { Columns } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';
import { ErrorText, Text } from '@/ui/Text';

interface Props {
  taper: Taper;
  steps: Medicine[] | TaperProblem;
  showsProblem: boolean;
  onChange: (taper: Taper) => void;
}

export function TaperFields({ taper, steps, showsProblem, onChange }: Props) {
  const problems = {
    doseHasNoNumber: t`Give the first dose as a number and a unit, such as 40 mg.`,
    noStep: t`Enter how much lower each step is, such as 5.`,
    tooManySteps: t`A taper can have up to ${MOST_STEPS} steps.`,
  };
  return (
    <>
      <Columns>
        <Field
          label={t`Lower by`}
          keyboardType="decimal-pad"
          maxLength={12}
          value={taper.lowerBy}
          onChangeText={(lowerBy) => onChange({ ...taper, lowerBy })}
        />
        <Labelled label={t({ message: 'Every', comment: 'Before a number of days or weeks' })}>
          <Stepper
            label={t`the length of a step`}
            value={taper.stepDays}
            min={1}
            max={56}
            format={daysText}
            onChange={(stepDays) => onChange({ ...taper, stepDays })}
          />
        </Labelled>
      </Columns>
      {typeof steps === 'string' ? showsProblem && <ErrorText>{problems[steps]}</ErrorText> : <Steps steps={steps} />}
    </>
  );
}

function Steps({ steps }: { steps: Medicine[] }) {
  const [doses, lastDay] = [steps.map(({ dose }) => dose).join(', '), steps.at(-1)?.stopDay];
  const date = lastDay ? formatDate(lastDay) : '';
  return (
    <Text variant="small" color="muted">
      {t`${doses}, until ${date}. Check this against your prescription. Any step can be changed afterwards.`}
    </Text>
  );
}
