import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PhotoPager } from '@/components/photo/PhotoPager';
import { PhotoStrip } from '@/components/photo/PhotoStrip';
import type { Photo } from '@/domain/types';
import { usePhotoActions } from '@/hooks/photo/usePhotoActions';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { ScreenProps } from '@/navigation/routes';
import { readPhotos } from '@/services/photo/photoService';

export function PhotoViewerScreen({ route: { key, params } }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const query = useScreenQuery(['photoViewer', key], (scope) => readPhotos(scope, params.visitId));
  const [photoId, setPhotoId] = useState(params.photoId);
  const [selectionCount, setSelectionCount] = useState(0);
  const photos = query.data ?? [];
  const { makeCover, requestDeletion } = usePhotoActions(photos.length);
  // After a deletion, the cover is shown.
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId)
  );
  const photo = photos[index];

  function handleSelect({ id }: Photo) {
    setPhotoId(id);
    setSelectionCount(selectionCount + 1);
  }

  const header = (
    <ScreenHeader
      leftAction="close"
      title={photo && t('photos.counter', { number: index + 1, total: photos.length })}
      rightAction={
        photo && (
          <IconButton
            icon="trash-outline"
            variant="neutral"
            aria-label={t('photos.deletion.action')}
            onPress={() => requestDeletion(photo)}
          />
        )
      }
    />
  );
  const footer = photo && (
    <>
      <PhotoStrip photos={photos} selectedIndex={index} onSelect={handleSelect} />
      <Button
        variant="neutral"
        icon={index === 0 ? 'star' : 'star-outline'}
        label={t(index === 0 ? 'photos.isCover' : 'photos.makeCover')}
        disabled={index === 0}
        onPress={() => makeCover(photo)}
      />
    </>
  );
  // A new key resets the zoom and the scroll position.
  const pagerKey = [selectionCount, ...photos.map(({ id }) => id)].join();

  return (
    <Screen background="photoViewer" body="fixed" header={header} footer={footer}>
      <QueryContent query={query}>
        {() => (
          <PhotoPager
            key={pagerKey}
            photos={photos}
            initialIndex={index}
            onPhotoChange={({ id }) => setPhotoId(id)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
