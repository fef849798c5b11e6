import { useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardCenterpiece } from './CardCenterpiece';
import { CardHeader } from './CardHeader';
import { CardLogo } from './CardLogo';
import { CardMetricsContext } from './CardMetricsContext';
import { CardNote } from './CardNote';
import { CardPanel } from './CardPanel';
import { CardPhotos } from './CardPhotos';
import { CardSurface } from './CardSurface';
import { CardTasks } from './CardTasks';

import type { CardContent, CardImage } from '@/domain/cardContent';
import { CARD_WIDTH } from '@/domain/cardLayout';
import { useCardFit } from '@/hooks/reportCard/useCardFit';
import { useCardLogo } from '@/hooks/reportCard/useCardLogo';
import { ThemeProvider } from '@/providers/ThemeProvider';

interface ReportCardProps {
  /** The layout only steps down, so another visit needs another `key`. */
  content: CardContent;
  /** In points. */
  width: number;
  /** Fills the area of the photos. */
  illustration?: ReactNode;
  ref?: Ref<View>;
  /** Called when the layout fits and every image has loaded. */
  onReady?: () => void;
  onPhotoError?: (uri: string) => void;
}

interface FittedCardProps extends ReportCardProps {
  logo: CardImage | null;
  onLogoError: () => void;
}

function FittedCard({
  content,
  width,
  illustration,
  logo,
  ref,
  onReady,
  onPhotoError,
  onLogoError,
}: FittedCardProps) {
  const scale = width / CARD_WIDTH;
  const photoCount = illustration ? 1 : content.photos.length;
  const fit = useCardFit(content, photoCount, scale);
  const { layout, freeArea } = fit;
  const [loadedUris, setLoadedUris] = useState<string[]>([]);

  const images = logo ? [logo, ...content.photos] : content.photos;
  const isReady = freeArea !== null && images.every((image) => loadedUris.includes(image.uri));
  const notifyReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) notifyReady();
  }, [isReady]);

  const handleImageLoad = (uri: string) => setLoadedUris((uris) => [...uris, uri]);

  return (
    <ThemeProvider colorScheme="light" accentColor={content.accentColor}>
      <CardMetricsContext value={{ layout, unit: scale * layout.zoom }}>
        <CardSurface ref={ref} scale={scale}>
          <CardHeader
            content={content}
            fit={fit}
            logo={
              <CardLogo
                businessName={content.businessName}
                logo={logo}
                onLoad={handleImageLoad}
                onError={onLogoError}
              />
            }
          />
          {photoCount === 0 ? (
            <CardCenterpiece content={content} fit={fit} />
          ) : (
            <>
              <View
                key={fit.attemptKey}
                onLayout={fit.handleFreeAreaLayout}
                style={styles.photoArea}
              >
                {illustration}
                {freeArea && (
                  <CardPhotos
                    photos={content.photos}
                    area={freeArea}
                    onLoad={handleImageLoad}
                    onError={onPhotoError}
                  />
                )}
              </View>
              <CardTasks content={content} />
              {layout.note !== '' && (
                <CardPanel>
                  <CardNote />
                </CardPanel>
              )}
            </>
          )}
        </CardSurface>
      </CardMetricsContext>
    </ThemeProvider>
  );
}

export function ReportCard(props: ReportCardProps) {
  const { logo, isLogoPending, discardLogo } = useCardLogo(props.content.logoUri);
  if (isLogoPending) return null;
  return <FittedCard key={logo?.uri} {...props} logo={logo} onLogoError={discardLogo} />;
}

const styles = StyleSheet.create({
  photoArea: { flex: 1 },
});
