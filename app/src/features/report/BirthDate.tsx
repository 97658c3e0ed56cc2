import type { Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface Props {
  born: Day | undefined;
  today: Day;
  error: string | false;
  onChange: (born: Day | undefined) => void;
}

/** A phone's picker cannot be empty, so it opens on today, which is never kept. */
export function BirthDate({ born, today, error, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(born !== undefined);
  if (!isOpen) return <Button kind="secondary" label={t`Add date of birth`} onPress={() => setIsOpen(true)} />;
  return (
    <Stack gap="xs">
      <DateField
        label={t`Date of birth`}
        mode="date"
        value={born ?? today}
        latest={today}
        onChange={(day) => onChange(day === today ? undefined : day)}
      />
      {error ? <Notice tone="danger" text={error} /> : null}
      {!born && <Text variant="small" color="muted">{t`Choose the date. Until then, none is printed.`}</Text>}
      <Button
        kind="quiet"
        label={t`Remove date of birth`}
        onPress={() => {
          setIsOpen(false);
          onChange(undefined);
        }}
      />
    </Stack>
  );
}
