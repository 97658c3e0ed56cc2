import type { Status } from '@gut-diary/core/figures/finding';
import { statusWord } from '@gut-diary/core/figures/messages';
import { StyleSheet } from 'react-native';
import { List } from '@/ui/List';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { inMonths, type MonthPair } from './pair';

/** One month's entry in a table. */
export interface Cell {
  figure: string;
  detail?: string;
  /** There is no figure, only the reason why not. */
  isMissing?: boolean;
  status?: Status;
}

export const statusCell = (status: Exclude<Status, 'seen'>): Cell => ({
  figure: statusWord(status),
  isMissing: status !== 'none',
  status,
});

interface TableRow {
  label: string;
  /** One for each month. */
  cells: Cell[];
}

const spoken = ({ figure, detail }: Cell) => (detail ? `${figure} (${detail})` : figure);

/** Each row is read out as one sentence, since phones' screen readers have no tables. */
export function Table({ pair, rows }: { pair: MonthPair; rows: TableRow[] }) {
  const isLarge = useLargeText();
  return (
    <List>
      <Inline aria-hidden style={styles.row}>
        {!isLarge && <Stack style={styles.label} />}
        {pair.map(({ name }, index) => (
          <Text key={index} variant="label" color={index ? 'muted' : 'text'} style={[styles.cell, styles.figure]}>
            {name}
          </Text>
        ))}
      </Inline>
      {rows.map(({ label, cells }, place) => (
        <Inline
          key={place}
          wrap={isLarge}
          accessible
          role="img"
          aria-label={inMonths(label, pair, cells.map(spoken))}
          style={styles.row}
        >
          <Text variant="small" style={isLarge ? styles.labelAbove : styles.label}>
            {label}
          </Text>
          {cells.map(({ figure, detail, isMissing }, index) => (
            <Stack key={index} gap="none" style={styles.cell}>
              <Text
                variant={index || isMissing ? 'small' : 'label'}
                color={index || isMissing ? 'muted' : 'text'}
                style={styles.figure}
              >
                {figure}
              </Text>
              {detail ? (
                <Text variant="caption" color="muted" style={styles.figure}>
                  {detail}
                </Text>
              ) : null}
            </Stack>
          ))}
        </Inline>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.l, paddingVertical: 10 },
  label: { flex: 1.2 },
  labelAbove: { width: '100%' },
  cell: { flex: 1 },
  figure: { textAlign: 'right' },
});
