import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { StyleSheet, View, type Text, type ViewStyle } from 'react-native';
import { common } from '@/text/common';
import { IconButton } from './Button';
import { Content, Title } from './SheetParts';
import { Inline } from './Stack';
import { Heading } from './Text';
import { SCALE, TextScaleLimit } from './textScale';
import { space } from './theme';
import { useRevealField } from './useRevealField';

const FOCUSABLE_BY_CODE = process.env.EXPO_OS === 'web' && { tabIndex: -1 };

/** Makes a browser scroll a focused control out from under the footer. */
const clearOf = (footerHeight: number) =>
  process.env.EXPO_OS === 'web' ? ({ scrollPaddingBottom: footerHeight } as ViewStyle) : undefined;

interface Props {
  heading: Ref<Text>;
  footerHeight: number;
  onDismiss: () => void;
}

/** The part of a sheet that scrolls. */
export function SheetBody({ heading, footerHeight, onDismiss }: Props) {
  const { scroll, content } = useRevealField<BottomSheetScrollViewMethods>();
  return (
    <BottomSheetScrollView ref={scroll} keyboardShouldPersistTaps="handled" style={clearOf(footerHeight)}>
      <View ref={content} collapsable={false}>
        <Inline spread style={styles.header}>
          <Heading ref={heading} {...FOCUSABLE_BY_CODE} maxFontSizeMultiplier={SCALE.pinned} style={styles.fill}>
            <Title />
          </Heading>
          <IconButton label={common.close} icon={X} color="muted" onPress={onDismiss} />
        </Inline>
        <View style={styles.content}>
          <TextScaleLimit value={SCALE.scrolling}>
            <Content />
          </TextScaleLimit>
        </View>
      </View>
      <View style={{ height: footerHeight }} />
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: space.l, paddingRight: space.xs },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.s },
});
