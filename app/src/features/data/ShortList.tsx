import { plural } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';

const STEP = 30;

interface Props<T> {
  items: readonly T[];
  first?: number;
  children: (item: T) => ReactNode;
}

/** The start of a list that can run to thousands, with the rest a tap away. */
export function ShortList<T>({ items, first = 6, children }: Props<T>) {
  const [shown, setShown] = useState(first);
  const next = Math.min(STEP, items.length - shown);
  return (
    <List>
      {items.slice(0, shown).map(children)}
      {next > 0 && (
        <Button
          kind="quiet"
          label={plural({ count: next }, { one: 'Show # more', other: 'Show # more' })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </List>
  );
}
