import { useState } from 'react';
import { Labelled } from './Card';
import type { DateFieldProps } from './dateFieldProps';
import { radius, space, TOUCH, useColors } from './theme';

/** Leaves out what a year looks like while it is being typed. */
const COMPLETE = /^((19|2\d)\d\d-\d\d-\d\d|\d\d:\d\d)$/;

export function DateField({ label, mode, value, onChange, latest }: DateFieldProps) {
  const colors = useColors();
  const [partial, setPartial] = useState<string | null>(null);
  return (
    <Labelled label={label}>
      <input
        type={mode}
        aria-label={label}
        value={partial ?? value}
        max={latest}
        onBlur={() => setPartial(null)}
        onChange={({ target }) => {
          const complete = COMPLETE.test(target.value);
          setPartial(complete ? null : target.value);
          if (complete) onChange(target.value);
        }}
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
    </Labelled>
  );
}
