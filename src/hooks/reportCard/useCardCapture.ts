import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { getContentSignature, type CardContent } from '@/domain/cardContent';
import { useDependencies } from '@/providers/DependenciesContext';
import { captureReportCard } from '@/services/reportCard/captureReportCard';
import type { CapturedCard } from '@/services/reportCard/deliverReportCard';

const CAPTURE_TIMEOUT_MS = 20_000;

/** The card to render off screen. */
export interface CaptureRequest {
  key: string;
  content: CardContent;
  viewRef: RefObject<View | null>;
  onReady: () => void;
  onPhotoError: (uri: string) => void;
}

interface CardCaptureState {
  /** The image of the current content. Never that of an earlier one. */
  card: CapturedCard | null;
  hasFailed: boolean;
  missingPhotoCount: number;
  request: CaptureRequest | null;
  retryCapture: () => void;
}

export function useCardCapture(content: CardContent): CardCaptureState {
  const dependencies = useDependencies();
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);
  const [lastCard, setLastCard] = useState<CapturedCard | null>(null);
  const [unreadableUris, setUnreadableUris] = useState<string[]>([]);
  const [retryCount, setRetryCount] = useState(0);
  const [failedKey, setFailedKey] = useState<string | null>(null);

  const signature = getContentSignature(content);
  const card = lastCard?.signature === signature ? lastCard : null;
  const photos = content.photos.filter((photo) => !unreadableUris.includes(photo.uri));
  const key = `${retryCount}:${photos.length}:${signature}`;
  // A covered screen is detached from the window, where a capture can come out blank.
  const needsCapture = isFocused && card === null;

  // The card stays mounted after the timeout, so a late capture still replaces the error.
  useEffect(() => {
    if (!needsCapture) return;
    const timer = setTimeout(() => setFailedKey(key), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [needsCapture, key]);

  async function captureView(): Promise<void> {
    const view = viewRef.current;
    if (!view) return;
    try {
      const uri = await captureReportCard(dependencies, view);
      if (viewRef.current === view) setLastCard({ uri, signature });
    } catch (error) {
      console.warn('captureReportCard failed', error);
      if (viewRef.current === view) setFailedKey(key);
    }
  }

  const request: CaptureRequest = {
    key,
    content: { ...content, photos },
    viewRef,
    onReady: () => void captureView(),
    onPhotoError: (uri) => setUnreadableUris((uris) => [...uris, uri]),
  };
  return {
    card,
    hasFailed: card === null && failedKey === key,
    missingPhotoCount: content.photos.length - photos.length,
    request: needsCapture ? request : null,
    retryCapture() {
      setUnreadableUris([]);
      setRetryCount(retryCount + 1);
    },
  };
}
