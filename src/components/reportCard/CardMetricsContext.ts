import { createContext, useContext } from 'react';

import type { CardLayout } from '@/domain/cardLayout';

interface CardMetrics {
  layout: CardLayout;
  /** The number of points in a design unit. A transform would blur the capture on Android. */
  unit: number;
}

export const CardMetricsContext = createContext<CardMetrics | null>(null);

export function useCardMetrics(): CardMetrics {
  const metrics = useContext(CardMetricsContext);
  if (!metrics) throw new Error('useCardMetrics requires a ReportCard ancestor');
  return metrics;
}
