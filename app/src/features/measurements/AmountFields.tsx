import { isInStones, takesBound, type AmountProblem } from '@gut-diary/core/diary/edits/measurements';
import { measureLabel } from '@gut-diary/core/diary/measures';
import { UNIT_LIMIT } from '@gut-diary/core/diary/records/measurement';
import { formatMeasured, formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Inline, Stack } from '@/ui/Stack';
import type { MeasurementForm } from './useMeasurementForm';

function problemText(problem: AmountProblem, unit: string): string {
  const [example, thousands, decimal] = [formatMeasured(36.5), formatMeasured(1800), formatMeasured(1.8)];
  return {
    empty: t`Type the number.`,
    notNumber: t`Type only a number, such as ${example}.`,
    ambiguous: t`This can be read in two ways. Write it like ${thousands}, or like ${decimal}.`,
    pounds: t`Type the pounds as a number under 14.`,
    impossible: unit
      ? t`That cannot be right in ${unit}. Check the number and the unit.`
      : t`That number is too large.`,
  }[problem];
}

export function AmountFields({ form }: { form: MeasurementForm }) {
  const { answers, name, unit, units, problem, draft } = form;
  const error = problem && problemText(problem, unit);
  const [measure, limit] = [measureLabel(name), formatNumber(UNIT_LIMIT)];
  const hasPounds = isInStones(name, unit);
  return (
    <Stack gap="s">
      <Inline style={styles.fields}>
        <View style={styles.field}>
          <Field
            label={hasPounds ? t`Stone` : units.length ? t`${measure} in ${unit}` : t`Value`}
            value={answers.number}
            onChangeText={(number) => draft.change({ number })}
            error={problem === 'pounds' ? null : error}
            inputMode="decimal"
            style={styles.number}
          />
        </View>
        {hasPounds && (
          <View style={styles.field}>
            <Field
              label={t({ message: 'Pounds', context: 'weight' })}
              value={answers.pounds}
              onChangeText={(pounds) => draft.change({ pounds })}
              error={problem === 'pounds' ? error : null}
              inputMode="decimal"
              style={styles.number}
            />
          </View>
        )}
        {!units.length && (
          <View style={styles.field}>
            <Field
              label={t`Unit`}
              placeholder={t`Optional`}
              value={unit}
              onChangeText={(typed) => draft.change({ unit: typed })}
              error={form.isUnitTooLong ? t`A unit can have ${limit} characters.` : null}
              autoCapitalize="none"
              autoCorrect={false}
              style={styles.tall}
            />
          </View>
        )}
      </Inline>
      {units.length > 1 && (
        <Choice
          fill
          label={t`Unit`}
          options={units.map((value) => ({ value, label: isInStones(name, value) ? t`st and lb` : value }))}
          value={unit}
          onChange={(chosen) => draft.change({ unit: chosen })}
        />
      )}
      {/* A phone's keypad for numbers has no < or >. */}
      {takesBound(name) && (
        <Choice<'<' | '>' | '='>
          fill
          label={t`The result is`}
          options={[
            { value: '=', label: t`Exactly` },
            { value: '<', label: t`Below (<)` },
            { value: '>', label: t`Above (>)` },
          ]}
          value={answers.bound ?? '='}
          onChange={(bound) => draft.change({ bound: bound === '=' ? null : bound })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
  number: { minHeight: 52, fontSize: 22 },
  tall: { minHeight: 52 },
});
