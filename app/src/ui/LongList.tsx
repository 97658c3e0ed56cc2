import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from './Stack';
import { radius, space, themed } from './theme';

interface Props<Item> {
  items: readonly Item[];
  draw: (item: Item, index: number) => ReactNode;
  /** What comes after the card. */
  children?: ReactNode;
}

/** A `List` that fills a `fixed` screen, and draws only the rows in view. Rows are reused, so they keep no state. */
export function LongList<Item>({ items, draw, children }: Props<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
          {draw(item, index)}
        </View>
      )}
      ListFooterComponent={
        <Stack gap="l" style={styles.after}>
          {children}
        </Stack>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themed((colors) => ({
  content: { paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.xl },
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.rule, backgroundColor: colors.card },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  after: { marginTop: space.l },
}));
