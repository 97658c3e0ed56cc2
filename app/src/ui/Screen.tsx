import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/text/common';
import { IconButton } from './Button';
import { useAnnouncement } from './Live';
import { afterTap, goBack } from './navigation';
import { Inline } from './Stack';
import { Heading } from './Text';
import { Pinned } from './textScale';
import { space, themed } from './theme';
import { useRevealField } from './useRevealField';
import { useScreenFocus } from './useScreenFocus';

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

/** What the shell adds to every screen: the height of a banner above it, and a bar to show above its footer. */
export const Surround = createContext<{ bannerHeight: number; bar: ReactNode }>({ bannerHeight: 0, bar: null });

export function Screen({ title, tab, header, action, footer, fixed, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { bannerHeight } = use(Surround);
  const { scroll, content } = useRevealField<ScrollView>();
  useAnnouncement(title, { changesOnly: true });
  return (
    <Main title={title}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top + bannerHeight} style={styles.fill}>
        <Pinned>
          {header ?? (
            <Inline gap="none" wrap={tab} style={[styles.header, !tab && styles.afterBack]}>
              {!tab && <IconButton label={common.back} icon={ChevronLeft} onPress={() => afterTap(goBack)} />}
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
            ref={scroll}
            tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
            style={styles.fill}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={content} collapsable={false} style={styles.content}>
              {children}
            </View>
          </ScrollView>
        )}
        <Pinned>
          <Bar />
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
    </Main>
  );
}

// These two alone follow the focus, so that a move draws nothing else of the screen again.
function Main({ title, children }: Pick<Props, 'title' | 'children'>) {
  const styles = useStyles();
  const main = useScreenFocus(useIsFocused());
  return (
    <View ref={main} role="main" aria-label={title} style={styles.screen}>
      {children}
    </View>
  );
}

function Bar() {
  const { bar } = use(Surround);
  return useIsFocused() && bar;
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
