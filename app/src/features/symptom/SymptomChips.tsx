import { SYMPTOM_NAME_LIMIT, symptomLabel } from '@gut-diary/core/diary/records/symptom';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import type { SymptomForm } from './useSymptomForm';

interface Props {
  form: SymptomForm;
  offered: readonly string[];
  /** An edit is of one symptom. */
  isOne: boolean;
}

export function SymptomChips({ form, offered, isOne }: Props) {
  const { picked, typed } = form.answers;
  const [role, limit] = [isOne ? 'radio' : 'checkbox', formatNumber(SYMPTOM_NAME_LIMIT)] as const;
  const label = isOne ? t`Which symptom?` : t`Which? Choose one or several`;
  return (
    <>
      <Labelled label={label}>
        <ChipGroup label={label} role={isOne ? 'radiogroup' : 'group'}>
          {offered.map((name) => {
            const chosen = picked.find((each) => each.name === name);
            return (
              <Chip
                key={name}
                role={role}
                label={symptomLabel(name)}
                detail={chosen?.severity && form.list.length > 1 ? formatNumber(chosen.severity) : undefined}
                checked={chosen !== undefined}
                onPress={() => form.toggle(name)}
                style={styles.chip}
              />
            );
          })}
          <Chip
            role={role}
            label={t`Something else`}
            checked={typed !== null}
            onPress={() => form.type(typed === null ? '' : null)}
          />
        </ChipGroup>
      </Labelled>
      {typed !== null && (
        <Field
          label={t`What do you call it?`}
          placeholder={t`Such as headache or burping`}
          value={typed}
          onChangeText={form.type}
          error={form.isNameTooLong ? t`A name can have ${limit} characters.` : null}
          returnKeyType="done"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, minWidth: '30%', minHeight: 52 } });
