import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import type { CardImage } from '@/domain/cardContent';

interface CardLogo {
  /** Null without a logo, and when its file cannot be read. */
  logo: CardImage | null;
  isLogoPending: boolean;
  discardLogo: () => void;
}

/** Reads the logo's dimensions, which decide the width that remains for the business name. */
export function useCardLogo(uri: string | null): CardLogo {
  const [result, setResult] = useState<{ uri: string | null; logo: CardImage | null }>();

  useEffect(() => {
    if (uri === null) return;
    let isCurrent = true;
    Image.getSize(
      uri,
      (width, height) => isCurrent && setResult({ uri, logo: { uri, width, height } }),
      () => isCurrent && setResult({ uri, logo: null })
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  const hasResult = result?.uri === uri;
  return {
    logo: hasResult ? result.logo : null,
    isLogoPending: uri !== null && !hasResult,
    discardLogo: () => setResult({ uri, logo: null }),
  };
}
