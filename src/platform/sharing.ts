export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: 'image/jpeg' | 'application/pdf';
}

/** The share sheet resolves in the same way whether the user shares or cancels. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface SmsMessage {
  phone: string;
  body: string;
  attachment?: SharedFile;
}

/** Android always reports `unknown`. `unavailable` means that the composer could not open. */
type SmsOutcome = 'sent' | 'cancelled' | 'unknown' | 'unavailable';

export interface SmsComposer {
  composeMessage(message: SmsMessage): Promise<SmsOutcome>;
}

export interface UrlOpener {
  /** Rejects when no app handles the URL. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface MediaLibrary {
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
