import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/config/theme';

/** The window width that one column needs, with its share of the margins, to fit "Promenade". */
const WINDOW_WIDTH_PER_COLUMN = 90;
const MIN_COLUMN_COUNT = 2;
const CELL_PADDING = 3;

/** Four equal columns on most phones; fewer on a narrow screen or with large text. */
export function TileGrid({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = WINDOW_WIDTH_PER_COLUMN * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / columnWidth));
  // Slightly less than an equal share, because a rounding error would wrap the last column.
  const cellPercentage = 99.9 / columnCount;

  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) =>
        tile ? <View style={[styles.cell, { width: `${cellPercentage}%` }]}>{tile}</View> : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
