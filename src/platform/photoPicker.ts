export type PhotoPickerResult =
  { status: 'picked'; temporaryUris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickerResult>;
  /** Returns at most `selectionLimit` photos. The limit must be 1 or more. */
  pickPhotos(selectionLimit: number): Promise<PhotoPickerResult>;
  /** Returns, once, the photos of a picker during which Android destroyed the activity. */
  recoverPendingPhotos(): Promise<string[]>;
}
