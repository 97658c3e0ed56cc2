import { formatDate, formatTime } from '@gut-diary/core/text/format';
import { currentVoice } from '@gut-diary/core/text/i18n';
import { FIRST_DAY, LAST_DAY } from '@gut-diary/core/time/day';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { locale } from '@/platform/locale';
import { Labelled } from './Card';
import type { DateFieldProps } from './dateFieldProps';
import { useFieldStyles } from './Field';
import { Tap } from './Tap';
import { Text } from './Text';
import { useColors } from './theme';

/** The system's picker, run in UTC so that it shows and returns exactly the reading that it is given. */
export function DateField({ label, mode, value, onChange, latest = LAST_DAY }: DateFieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const date = new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
  const picker = {
    mode,
    value: date,
    timeZoneName: 'UTC',
    ...(mode === 'date' && { minimumDate: new Date(`${FIRST_DAY}T00:00Z`), maximumDate: new Date(`${latest}T23:59Z`) }),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };
  const shown = mode === 'date' ? formatDate(value) : formatTime({ at: date.getTime(), offset: 0 });
  return (
    <Labelled label={label}>
      {process.env.EXPO_OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          display="compact"
          // The diary's days are Gregorian. A time keeps the device's locale, which holds its choice of 12 or 24 hours.
          locale={mode === 'date' ? `${currentVoice().locale.replaceAll('-', '_')}@calendar=gregorian` : undefined}
          accessibilityLabel={label}
          accentColor={colors.accent}
          style={{ alignSelf: 'flex-start' }}
        />
      ) : (
        <Tap
          label={`${label}, ${shown}`}
          style={styles.input}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: locale.uses24hourClock ?? undefined })}
        >
          <Text>{shown}</Text>
        </Tap>
      )}
    </Labelled>
  );
}
