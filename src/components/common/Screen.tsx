import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackdropCircles } from './BackdropCircles';

import { FIXED_COLORS, PAGE_MARGIN, SPACING } from '@/config/theme';
import { ThemeProvider, useTheme } from '@/providers/ThemeProvider';

/** Keeps the border and the error of the focused field visible below its caret. */
const CARET_CLEARANCE = 48;

interface ScreenProps {
  /** `frame` and `photoViewer` are always dark, and give their content the dark theme. */
  background?: 'circles' | 'plain' | 'tinted' | 'frame' | 'photoViewer';
  /** Drawn behind the content and the status bar. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** `scroll` adds the page margins and a gap between children. `fixed` adds neither: use it for a list. */
  body?: 'scroll' | 'fixed';
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  background = 'circles',
  backdrop,
  header,
  footer,
  body = 'scroll',
  contentStyle,
  scrollRef,
  children,
}: ScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const { colors } = theme;
  const isAlwaysDark = background === 'frame' || background === 'photoViewer';
  const colorScheme = isAlwaysDark ? 'dark' : theme.colorScheme;
  const pageColor = background === 'tinted' ? colors.tintedSurface : colors.background;
  const backgroundColor = isAlwaysDark ? FIXED_COLORS[background] : pageColor;
  // The tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const bodyBottomInset = footer ? 0 : bottomInset;
  const footerHeightAboveKeyboard = footer ? footerHeight - bottomInset : 0;

  return (
    <ThemeProvider colorScheme={colorScheme} accentColor={theme.accentColor}>
      <View
        style={[
          styles.fill,
          {
            backgroundColor,
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {(background === 'circles' || background === 'tinted') && (
          <BackdropCircles isTinted={background === 'tinted'} />
        )}
        {backdrop}
        {header ? (
          <View style={[styles.header, isScrolled && { borderBottomColor: colors.controlBorder }]}>
            {header}
          </View>
        ) : null}
        {body === 'scroll' ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeightAboveKeyboard + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            style={styles.fill}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: SPACING.xl + bodyBottomInset },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={footerHeightAboveKeyboard}
            style={[styles.fill, { marginBottom: bodyBottomInset }]}
          >
            <View style={[styles.fill, contentStyle]}>{children}</View>
          </KeyboardAvoidingView>
        )}
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: tabBarHeight ?? bottomInset }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingBottom: SPACING.md + bottomInset },
              !isAlwaysDark && { backgroundColor: colors.surface, borderTopColor: colors.divider },
            ]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1, borderBottomColor: FIXED_COLORS.transparent },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
  },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: FIXED_COLORS.transparent,
  },
});
