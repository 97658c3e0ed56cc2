import { isNoteTooLong, NOTE_LIMIT } from '@gut-diary/core/diary/edits/note';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { Field } from './Field';
import { TOUCH } from './theme';

interface Props {
  value: string;
  /** The note before this edit. */
  original?: string;
  onChange: (note: string) => void;
}

/** Never cuts what is pasted: it says that a note is too long, and the sheet then refuses it. */
export function NoteField({ value, original, onChange }: Props) {
  const [limit, length] = [formatNumber(NOTE_LIMIT), formatNumber(value.length)];
  return (
    <Field
      label={t`Note`}
      placeholder={t`Optional`}
      value={value}
      onChangeText={onChange}
      error={isNoteTooLong(value, original) ? t`A note can have ${limit} characters. This one has ${length}.` : null}
      multiline
      numberOfLines={value.length > 30 || value.includes('\n') ? 3 : 1}
      style={{ minHeight: TOUCH }}
    />
  );
}
