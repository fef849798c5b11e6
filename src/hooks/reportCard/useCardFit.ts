import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { CardContent } from '@/domain/cardContent';
import {
  listCardLayouts,
  listTitleLayouts,
  type CardLayout,
  type TitleLayout,
} from '@/domain/cardLayout';
import type { Size } from '@/domain/geometry';

/** Between the heights of one line and of two, as a multiple of the font size. */
const MAX_SINGLE_LINE_HEIGHT_RATIO = 1.8;

export interface CardFit {
  title: TitleLayout;
  layout: CardLayout;
  /** The flexible area in points. Null until a layout fits. */
  freeArea: Size | null;
  /**
   * The `key` of the measured views. `onLayout` fires only when a frame changes, so each attempt
   * mounts them again.
   */
  attemptKey: string;
  handleTitleLayout: (event: LayoutChangeEvent) => void;
  handleFreeAreaLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Measures the rendered card: first each title until one takes a single line, then each layout
 * until one leaves enough free height. `scale` is the number of points in a design unit.
 */
export function useCardFit(content: CardContent, photoCount: number, scale: number): CardFit {
  const [titleIndex, setTitleIndex] = useState(0);
  const [isTitleFitted, setIsTitleFitted] = useState(false);
  const [layoutIndex, setLayoutIndex] = useState(0);
  const [freeArea, setFreeArea] = useState<Size | null>(null);

  const [title, nextTitle] = listTitleLayouts(content).slice(titleIndex);
  const [layout, nextLayout] = listCardLayouts(content.report.note, photoCount).slice(layoutIndex);
  if (!title || !layout)
    throw new Error(`No card layout at titleIndex=${titleIndex}, layoutIndex=${layoutIndex}`);

  return {
    title,
    layout,
    freeArea,
    attemptKey: `${titleIndex}:${isTitleFitted}:${layoutIndex}`,
    handleTitleLayout({ nativeEvent }) {
      if (isTitleFitted) return;
      const isWrapped =
        nativeEvent.layout.height / scale > title.fontSize * MAX_SINGLE_LINE_HEIGHT_RATIO;
      if (isWrapped && nextTitle) setTitleIndex(titleIndex + 1);
      else setIsTitleFitted(true);
    },
    handleFreeAreaLayout({ nativeEvent }) {
      if (!isTitleFitted) return;
      const { width, height } = nativeEvent.layout;
      if (height / scale < layout.minFreeHeight && nextLayout) {
        setLayoutIndex(layoutIndex + 1);
        setFreeArea(null);
      } else {
        setFreeArea({ width, height });
      }
    },
  };
}
