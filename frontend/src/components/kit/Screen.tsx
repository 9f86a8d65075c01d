import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_COLUMN, SCREEN_GUTTER } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Header, type HeaderProps } from './Header';
import { usePullToRefresh } from './usePullToRefresh';

/** True inside the tabs, where there is no Back and the tab bar already clears the home bar. */
export const InTabsContext = createContext(false);

interface ScrollBodyProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling column with the usual gutter and gaps, which keeps the focused field in view. */
export function ScrollBody({
  children,
  footer,
  onRefresh,
  liftsFooter = false,
}: ScrollBodyProps & {
  /** Off inside a screen that does not scroll, which already ends above the keyboard. */
  liftsFooter?: boolean;
}): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footer ? 104 : 32}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        style={styles.fill}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          enabled={liftsFooter}
          offset={{ opened: bottom }}
          style={[styles.footer, { backgroundColor: palette.page }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

interface ScreenProps extends HeaderProps, ScrollBodyProps {
  /** False for a screen that brings its own list: the children then fill it with no padding. */
  scrolls?: boolean;
  /** Uses the whole width, as staff panes do, instead of a phone's. */
  wide?: boolean;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
}

export function Screen({
  children,
  footer,
  onRefresh,
  scrolls = true,
  wide,
  pinned,
  back,
  ...header
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(InTabsContext);
  return (
    <View
      className="flex-1"
      style={{
        backgroundColor: palette.page,
        paddingTop: insets.top,
        paddingBottom: inTabs ? 0 : insets.bottom,
      }}
    >
      <View className="w-full flex-1 self-center" style={{ maxWidth: wide ? undefined : PHONE_COLUMN }}>
        <Header {...header} back={back ?? (inTabs ? false : '/')} />
        {pinned}
        {scrolls ? (
          <ScrollBody liftsFooter footer={footer} onRefresh={onRefresh}>
            {children}
          </ScrollBody>
        ) : (
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
            <View className="flex-1">{children}</View>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </KeyboardAvoidingView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 20 },
  footer: { gap: 8, paddingHorizontal: SCREEN_GUTTER, paddingTop: 8, paddingBottom: 12 },
});
