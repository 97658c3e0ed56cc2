import { formatDate } from '@gut-diary/core/text/format';
import { FIRST_DAY, LAST_DAY } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Labelled } from './Card';
import type { DateFieldProps } from './dateFieldProps';
import { useRefusal } from './reveal';
import { ErrorText } from './Text';
import { radius, space, TOUCH, useColors } from './theme';

export function DateField({ label, mode, value, onChange, latest = LAST_DAY }: DateFieldProps) {
  const colors = useColors();
  // What is half typed, or out of range, stays in the field until it is put right or another value is given.
  const [typed, setTyped] = useState<{ text: string; over: string } | null>(null);
  if (typed && typed.over !== value) setTyped(null);
  useRefusal(typed !== null);

  function change(text: string) {
    const isUsable = mode === 'time' ? text !== '' : text.length === 10 && text >= FIRST_DAY && text <= LAST_DAY;
    setTyped(isUsable ? null : { text, over: value });
    if (isUsable) onChange(text);
  }

  const [first, last] = [formatDate(FIRST_DAY), formatDate(latest)];
  return (
    <Labelled label={label}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={typed !== null}
        value={typed?.text ?? value}
        {...(mode === 'date' && { min: FIRST_DAY, max: latest })}
        onChange={({ target }) => change(target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: TOUCH,
          padding: `0 ${space.m}px`,
          borderRadius: radius.s,
          border: `1px solid ${colors.outline}`,
          background: colors.card,
          color: colors.text,
          font: '16px -apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif',
        }}
      />
      {typed && <ErrorText>{mode === 'time' ? t`Enter a time.` : t`Enter a date from ${first} to ${last}.`}</ErrorText>}
    </Labelled>
  );
}
