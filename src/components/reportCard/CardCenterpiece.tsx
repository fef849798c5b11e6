import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardMetrics } from './CardMetricsContext';
import { CardNote } from './CardNote';
import { CardPanel } from './CardPanel';
import { CardTasks } from './CardTasks';
import { CardText } from './CardText';

import { RADII } from '@/config/theme';
import type { CardContent } from '@/domain/cardContent';
import type { CardFit } from '@/hooks/reportCard/useCardFit';
import { getTranslator } from '@/i18n/i18n';
import { useTheme } from '@/providers/ThemeProvider';

const MIN_ORNAMENT_HEIGHT = 30;
const MAX_BADGE_SIZE = 46;
/** A note in smaller type is a long one, which reads better aligned to the left. */
const MIN_CENTERED_NOTE_SIZE = 16;

function RoundBadge({ size, children }: { size: number; children: ReactNode }) {
  const { colors } = useTheme();
  const dimensions = { width: size, height: size, bottom: size / 4 };
  return (
    <View style={[styles.badge, dimensions, { backgroundColor: colors.accentSoftFill }]}>
      {children}
    </View>
  );
}

function PawDivider() {
  const { colors } = useTheme();
  const { unit } = useCardMetrics();
  const lineStyle = {
    width: 34 * unit,
    height: 1.5 * unit,
    backgroundColor: colors.accentSoftFill,
  };
  return (
    <View style={[styles.divider, { top: 12 * unit, gap: 8 * unit }]}>
      <View style={lineStyle} />
      <Ionicons name="paw" size={15 * unit} color={colors.accentFill} />
      <View style={lineStyle} />
    </View>
  );
}

function TaskSummary({ content }: { content: CardContent }) {
  const { colors } = useTheme();
  const { layout, unit } = useCardMetrics();
  return (
    <View style={{ gap: layout.gap * 1.5 * unit }}>
      <CardText
        size={layout.noteSize}
        weight="extraBold"
        color={colors.text}
        style={styles.heading}
      >
        {getTranslator(content.language)('report.visitCompleted')}
      </CardText>
      <CardTasks content={content} isCentered />
    </View>
  );
}

/** Replaces the photos with the note, or with the tasks when there is no note either. */
export function CardCenterpiece({ content, fit }: { content: CardContent; fit: CardFit }) {
  const { colors } = useTheme();
  const { layout, unit } = useCardMetrics();
  const hasNote = layout.note !== '';
  const freeHeight = fit.freeArea?.height ?? 0;
  const hasOrnaments = freeHeight >= MIN_ORNAMENT_HEIGHT * unit;
  const badgeSize = Math.min(freeHeight * 0.7, MAX_BADGE_SIZE * (hasNote ? 1 : 1.5) * unit);
  const textAlign = layout.noteSize >= MIN_CENTERED_NOTE_SIZE ? 'center' : 'left';

  return (
    <>
      <CardPanel style={styles.panel}>
        <View key={fit.attemptKey} onLayout={fit.handleFreeAreaLayout} style={styles.spaceAbove}>
          {hasOrnaments && (
            <RoundBadge size={badgeSize}>
              <MaterialCommunityIcons
                name={hasNote ? 'format-quote-open' : 'check-bold'}
                size={badgeSize * 0.6}
                color={colors.accentText}
              />
            </RoundBadge>
          )}
        </View>
        {hasNote ? (
          <CardNote style={{ textAlign, paddingHorizontal: layout.notePadding * unit }} />
        ) : (
          <TaskSummary content={content} />
        )}
        <View style={styles.spaceBelow}>{hasOrnaments && <PawDivider />}</View>
      </CardPanel>
      {hasNote && <CardTasks content={content} />}
    </>
  );
}

// The ornaments are positioned absolutely, so that they do not change the measured layout.
const styles = StyleSheet.create({
  panel: { flex: 1 },
  spaceAbove: { flex: 4, alignItems: 'center' },
  spaceBelow: { flex: 3, alignItems: 'center' },
  heading: { textAlign: 'center' },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  divider: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
});
