import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './Banner';
import { SlideInView } from './SlideInView';

import { BORDER_WIDTH, PAGE_MARGIN, SPACING, type Tone } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';

/** Clears the header's buttons. At the top, no footer, tab bar or keyboard can overlap the toast. */
const TOP_OFFSET = 64;

export interface ToastOptions {
  message: string;
  tone?: Tone;
}

export function Toast({ message, tone = 'success' }: ToastOptions) {
  const { tones, shadows } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <SlideInView
      role="status"
      initialOffset={-SPACING.xl}
      style={[styles.toast, { top: insets.top + TOP_OFFSET }]}
    >
      <Banner
        isAnnounced
        message={message}
        tone={tone}
        style={[styles.banner, { borderColor: tones[tone].border, boxShadow: shadows.overlay }]}
      />
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: PAGE_MARGIN, right: PAGE_MARGIN, pointerEvents: 'none' },
  banner: { borderWidth: BORDER_WIDTH },
});
