const JPEG_START_MARKER_LENGTH = 2;

/** A big-endian TIFF structure. Each entry is a tag, a type, a count and a value or an offset. */
const TIFF_FIELDS = [
  '4d4d 002a 00000008', // Header; the first directory is at offset 8.
  '0002',
  '0112 0003 00000001 00060000', // Orientation 6: rotate 90° clockwise.
  '8825 0004 00000001 00000026', // The GPS directory is at offset 38.
  '00000000',
  '0002',
  '0001 0002 00000002 4e000000', // GPSLatitudeRef "N".
  '0002 0005 00000003 00000044', // GPSLatitude is at offset 68.
  '00000000',
  '0000002d 00000001 00000020 00000001 00000005 00000001', // 45° 32′ 5″.
];

/** Returns `jpeg` with an EXIF segment that holds a quarter turn and a GPS latitude. */
export function addExifSegment(jpeg: Buffer): Buffer {
  const tiff = Buffer.from(TIFF_FIELDS.join('').replaceAll(' ', ''), 'hex');
  const header = Buffer.from('\xff\xe1\0\0Exif\0\0', 'latin1');
  header.writeUInt16BE(header.length + tiff.length - 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    header,
    tiff,
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
}
