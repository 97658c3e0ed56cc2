import { BottomSheetScrollView, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Revealer } from './reveal';
import { Inline, Stack } from './Stack';
import { Heading } from './Text';
import { SCALE, TextScaleLimit } from './textScale';
import { space } from './theme';

/** A list cannot tell its height without being drawn whole, so its sheet has this one, where there is room. */
export const LIST_SHEET_HEIGHT = 760;

const ROWS_IN_VIEW = 6;

/** Items without a bound on their number, under a sheet's children. Only those in view are drawn. */
export interface SheetList<Item> extends Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'numColumns'> {
  /** The margin that each item has around itself. */
  itemMargin: number;
  after?: ReactNode;
}

interface Props<Item> {
  title: string;
  list?: SheetList<Item>;
  footerHeight: number;
  onDismiss: () => void;
  children: ReactNode;
}

/** The part of a sheet that scrolls. */
export function SheetBody<Item>({ title, list, footerHeight, onDismiss, children }: Props<Item>) {
  const revealer = use(Revealer);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  // Makes a browser scroll a focused control out from under the footer.
  const style: object = process.env.EXPO_OS === 'web' ? { scrollPaddingBottom: footerHeight } : {};
  const scrolling = {
    ref: revealer?.attach,
    onLayout: revealer?.reveal,
    keyboardShouldPersistTaps: 'handled' as const,
  };

  const head = (
    <>
      <Inline spread style={styles.header}>
        <Heading maxFontSizeMultiplier={SCALE.pinned} style={styles.fill}>
          {title}
        </Heading>
        <IconButton label={t`Close`} icon={X} color="muted" onPress={onDismiss} />
      </Inline>
      <Stack style={styles.content}>{children}</Stack>
    </>
  );
  const foot = <View style={{ height: footerHeight }} />;
  const inset = space.l - (list?.itemMargin ?? 0);

  return (
    <TextScaleLimit value={SCALE.scrolling}>
      {list ? (
        <FlashList
          {...scrolling}
          // Until the library has sized the sheet, the list would grow to hold every item.
          style={{ maxHeight: LIST_SHEET_HEIGHT }}
          data={list.data}
          renderItem={list.renderItem}
          numColumns={list.numColumns}
          renderScrollComponent={renderScrollComponent}
          overrideProps={{ style, initialDrawBatchSize: ROWS_IN_VIEW }}
          drawDistance={250}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: inset }}
          ListHeaderComponent={<View style={{ marginHorizontal: -inset }}>{head}</View>}
          ListFooterComponent={
            <>
              <View style={{ margin: list.itemMargin, paddingVertical: space.xs }}>{list.after}</View>
              {foot}
            </>
          }
        />
      ) : (
        <BottomSheetScrollView {...scrolling} style={style}>
          {head}
          {foot}
        </BottomSheetScrollView>
      )}
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: space.l, paddingRight: space.xs },
  content: { paddingHorizontal: space.l, paddingBottom: space.s },
});
