import { IconTile } from '@/components/common/IconTile';

export type IllustrationName =
  'welcome' | 'noClients' | 'restDay' | 'noVisits' | 'noResults' | 'error' | 'success' | 'document';

export function Illustration({ width = 248 }: { name: IllustrationName; width?: number }) {
  return <IconTile icon="paw" shape="circle" size={width * 0.75} />;
}
