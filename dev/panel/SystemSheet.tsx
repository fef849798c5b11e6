import { useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceEvent, DeviceState } from '../fakes/deviceState';

import type { SharedFile } from '@/platform/sharing';

interface SheetContent {
  title: string;
  text?: string;
  file?: SharedFile;
}

const LAST_URL = /.*(https?:\/\/\S+)/s;

function getSheetContent(event: DeviceEvent): SheetContent | null {
  switch (event.type) {
    case 'file_shared':
      return { title: 'Share sheet', file: event.file };
    case 'text_shared':
      return { title: 'Share sheet', text: event.text };
    case 'text_copied':
      return { title: 'Clipboard', text: event.text };
    case 'sms_composed':
      return {
        title: `SMS to ${event.message.phone}`,
        text: event.message.body,
        file: event.message.attachment,
      };
    case 'image_saved':
      return {
        title: 'Photo library',
        file: { uri: event.uri, fileName: 'card.jpg', mimeType: 'image/jpeg' },
      };
    case 'url_opened':
      return { title: 'Opened URL', text: decodeURIComponent(event.url) };
    case 'system_settings_opened':
      return { title: 'System settings' };
    case 'subscription_settings_opened':
      return { title: 'Store subscriptions' };
    default:
      return null;
  }
}

function FilePreview({ file }: { file: SharedFile }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  if (file.mimeType === 'application/pdf') {
    return (
      <>
        <iframe ref={frameRef} src={file.uri} title={file.fileName} />
        <button onClick={() => frameRef.current?.contentWindow?.print()}>
          Print {file.fileName}
        </button>
      </>
    );
  }
  return (
    <>
      <img src={file.uri} alt={file.fileName} />
      <a href={file.uri} download={file.fileName}>
        Download {file.fileName}
      </a>
    </>
  );
}

/** Shows what the app last handed to the system or to another app. */
export function SystemSheet({ device }: { device: DeviceState }): ReactElement | null {
  const event = useStore(device.store, (state) => state.events.findLast(getSheetContent));
  const [dismissedEvent, setDismissedEvent] = useState<DeviceEvent>();
  const content = event && event !== dismissedEvent ? getSheetContent(event) : null;
  if (!content) return null;

  const url = content.text?.match(LAST_URL)?.[1];
  return (
    <div className="system-sheet-backdrop">
      <section className="system-sheet" role="dialog" aria-label={content.title}>
        <h2>{content.title}</h2>
        {content.text && <p>{content.text}</p>}
        {url && (
          <a href={url} target="_blank" rel="noreferrer">
            Open the link
          </a>
        )}
        {content.file && <FilePreview file={content.file} />}
        <button onClick={() => setDismissedEvent(event)}>Return to Visitail</button>
      </section>
    </div>
  );
}
