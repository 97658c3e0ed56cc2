import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useAnnouncement } from './Live';
import { goBack } from './navigation';
import { Revealer, useRevealer } from './reveal';
import { Inline } from './Stack';
import { Heading } from './Text';
import { Pinned } from './textScale';
import { space, themed } from './theme';
import { useScreenFocus } from './useScreenFocus';

interface Props {
  title: string;
  /** It lies above the tab bar, and has no back button. */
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

/** What the shell shows above the footer of the screen in front. */
export const ScreenBar = createContext<ReactNode>(null);

/** In a browser, the keyboard would still reach a tab that is behind. */
const BEHIND: object = process.env.EXPO_OS === 'web' ? { visibility: 'hidden' } : {};

export function Screen({ title, tab, header, action, footer, fixed, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const main = useScreenFocus(isInFront);
  const bar = use(ScreenBar);
  const revealer = useRevealer();
  const { attach, reveal } = revealer;
  useAnnouncement(title, { changesOnly: true });
  return (
    <Revealer value={revealer}>
      <View ref={main} role="main" aria-label={title} style={[styles.screen, !isInFront && BEHIND]}>
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <Pinned>
            {header ?? (
              <Inline gap="none" wrap={tab} style={[styles.header, !tab && styles.afterBack]}>
                {!tab && <IconButton label={t`Back`} icon={ChevronLeft} onPress={goBack} />}
                <Heading level={1} numberOfLines={2} style={tab ? styles.title : styles.smallTitle}>
                  {title}
                </Heading>
                {action}
              </Inline>
            )}
          </Pinned>
          {fixed ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              ref={attach}
              onLayout={reveal}
              contentContainerStyle={styles.content}
              tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
              style={styles.fill}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          )}
          <Pinned>
            {isInFront && bar}
            {footer ? (
              // It scrolls only as a last resort: on its side, or with a keyboard, a phone may have no room for it.
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                style={styles.footer}
                contentContainerStyle={styles.actions}
              >
                {footer}
              </ScrollView>
            ) : null}
          </Pinned>
          {!tab && <View style={{ height: insets.bottom }} />}
        </KeyboardAvoidingView>
      </View>
    </Revealer>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 60,
    alignContent: 'center',
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingVertical: space.s,
  },
  afterBack: { paddingLeft: space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  smallTitle: { flex: 1, fontSize: 22, lineHeight: 28 },
  fill: { flex: 1 },
  content: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { flexGrow: 0, flexShrink: 1, borderTopWidth: 1, borderTopColor: colors.rule },
  actions: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
}));
