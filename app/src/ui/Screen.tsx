import { router, useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/text/common';
import { IconButton } from './Button';
import { Inline, Stack } from './Stack';
import { Heading } from './Text';
import { space, themed } from './theme';

interface Props {
  title: string;
  /** One of the five tabs, which have no back button. */
  tab?: boolean;
  /** Takes the place of the title row. */
  header?: ReactNode;
  /** At the end of the title row. */
  action?: ReactNode;
  /** Pinned low, within reach of a thumb: the screen's main action. */
  footer?: ReactNode;
  /** For children that scroll by themselves, such as a long list. */
  fixed?: boolean;
  children: ReactNode;
}

/** A link can open a screen with nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen({ title, tab, header, action, footer, fixed, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A browser keeps a tab that was left under the one in front, where the keyboard would still reach it.
  const isBehind = !useIsFocused() && tab && process.env.EXPO_OS === 'web';
  return (
    <KeyboardAvoidingView
      role="main"
      aria-label={title}
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={[styles.screen, isBehind && styles.behind]}
    >
      {header ?? (
        <Inline gap="none" style={[styles.header, !tab && styles.afterBack]}>
          {!tab && <IconButton label={common.back} icon={ChevronLeft} onPress={goBack} />}
          <Heading level={1} numberOfLines={2} style={[styles.title, !tab && styles.smallTitle]}>
            {title}
          </Heading>
          {action}
        </Inline>
      )}
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <Stack gap="s" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
      {!tab && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  behind: { display: 'none' },
  header: { minHeight: 60, paddingLeft: space.l, paddingRight: space.s, paddingVertical: space.s },
  afterBack: { paddingLeft: space.xs },
  title: { flex: 1 },
  smallTitle: { fontSize: 22, lineHeight: 28 },
  fill: { flex: 1 },
  content: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, borderTopWidth: 1, borderTopColor: colors.rule },
}));
