"""Re-encodes untrusted uploads from their pixels, so that no metadata or payload survives."""

import struct
from contextlib import suppress
from enum import StrEnum
from io import BytesIO
from threading import BoundedSemaphore

from PIL import ExifTags, Image, ImageCms, ImageOps

from visitail.errors import ApiError, ErrorCode

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
# Resampling time grows with the longer side, even when the pixel count is within its limit.
MAX_SOURCE_SIZE_PX = 30_000
FULL_SIZE_PX = 1600
MEDIUM_SIZE_PX = 640
SMALL_SIZE_PX = 320
LOGO_SIZE_PX = 512
LOGO_THUMBNAIL_BOUNDS_PX = (360, 132)
JPEG_QUALITY = 85
WEBP_QUALITY = 70
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# Bounds the memory of a process: a PNG of a few kilobytes can hold MAX_PIXEL_COUNT pixels.
MAX_CONCURRENT_DECODE_COUNT = 2

_decode_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODE_COUNT)


class PhotoVariant(StrEnum):
    """The value is the file name, both in storage and in the photo's URL."""

    FULL = "full.jpg"
    MEDIUM = "medium.webp"
    SMALL = "small.webp"


def encode_photo_variants(content: bytes) -> dict[PhotoVariant, bytes]:
    decoded = _decode_image(content, FULL_SIZE_PX)
    image = Image.alpha_composite(Image.new("RGBA", decoded.size, "white"), decoded).convert("RGB")
    return {
        PhotoVariant.FULL: _encode_image(image, "JPEG", quality=JPEG_QUALITY, progressive=True),
        PhotoVariant.MEDIUM: _encode_thumbnail(image, (MEDIUM_SIZE_PX, MEDIUM_SIZE_PX)),
        PhotoVariant.SMALL: _encode_thumbnail(image, (SMALL_SIZE_PX, SMALL_SIZE_PX)),
    }


def encode_logo(content: bytes) -> bytes:
    """Return a PNG that keeps the transparency and the aspect ratio of `content`."""
    return _encode_image(_decode_image(content, LOGO_SIZE_PX), "PNG")


def encode_logo_thumbnail(stored_logo: bytes) -> bytes:
    """`stored_logo` is the output of `encode_logo`, so it needs no validation."""
    with Image.open(BytesIO(stored_logo)) as image:
        return _encode_thumbnail(image, LOGO_THUMBNAIL_BOUNDS_PX)


def _decode_image(content: bytes, max_size_px: int) -> Image.Image:
    """Return upright sRGB pixels with alpha, at most `max_size_px` on the longer side."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"file has {len(content)} bytes; the limit is {MAX_UPLOAD_BYTES}",
        )
    try:
        # Image.open reads only the header, so the pixel count is checked before decoding.
        with _decode_semaphore, Image.open(BytesIO(content), formats=("JPEG", "PNG")) as source:
            pixel_count = source.width * source.height
            if pixel_count > MAX_PIXEL_COUNT or max(source.size) > MAX_SOURCE_SIZE_PX:
                raise Image.DecompressionBombError
            source.draft(None, (max_size_px, max_size_px))
            image = _downscale_image(_convert_to_srgb(source), (max_size_px, max_size_px))
            image.info.clear()
            _apply_orientation(source, image)
            return image
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"file exceeds {MAX_PIXEL_COUNT} pixels in total or {MAX_SOURCE_SIZE_PX} on one side",
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file is not a complete JPEG or PNG image"
        ) from error


def _apply_orientation(source: Image.Image, image: Image.Image) -> None:
    """Copy only this tag: exif_transpose serializes every tag, and fails on a damaged one."""
    with suppress(IndexError, SyntaxError, struct.error):
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)


def _convert_to_srgb(source: Image.Image) -> Image.Image:
    if source.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        source = source.point(lambda sample: sample / 256)
    image = source.convert("RGBA")
    if icc_profile := source.info.get("icc_profile"):
        # Like browsers, treat an image with a malformed or non-RGB profile as sRGB.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(image, BytesIO(icc_profile), SRGB_PROFILE, inPlace=True)
    return image


def _downscale_image(image: Image.Image, bounds_px: tuple[int, int]) -> Image.Image:
    """Unlike Image.thumbnail, never reduce the short side of a narrow image to 0 px."""
    scale = min(1, bounds_px[0] / image.width, bounds_px[1] / image.height)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, Image.Resampling.LANCZOS)


def _encode_thumbnail(image: Image.Image, bounds_px: tuple[int, int]) -> bytes:
    return _encode_image(_downscale_image(image, bounds_px), "WEBP", quality=WEBP_QUALITY)


def _encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
