import struct
import zlib
from contextlib import contextmanager
from threading import Barrier

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from tests.support.images import create_jpeg, decode_image, encode_image
from tests.support.requests import run_concurrently
from tests.support.waiting import WAIT_TIMEOUT_SECONDS
from visitail.errors import ApiError, ErrorCode
from visitail.photos.encoding import (
    PhotoVariant,
    encode_logo,
    encode_logo_thumbnail,
    encode_photo_variants,
)

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

# How a camera stores an upright scene for each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def reencode_photo(content, variant=PhotoVariant.FULL):
    return decode_image(encode_photo_variants(content)[variant])


def get_error_code(content):
    try:
        encode_photo_variants(content)
    except ApiError as error:
        return error.code
    return None


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private-value"
    return exif


def create_png_with_declared_size(width, height):
    content = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_photo_comes_back_upright(orientation, transposition):
    scene = Image.new("RGB", (80, 40), "black")
    scene.paste("white", (0, 0, 40, 20))

    photo = reencode_photo(
        encode_image(scene.transpose(transposition), exif=create_exif(orientation))
    )

    assert (photo.size, photo.getpixel((4, 4))) == ((80, 40), (255, 255, 255))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_no_output_keeps_metadata(image_format):
    metadata = {"exif": create_exif(), "comment": b"private-value", "xmp": b"private-value"}
    content = encode_image(Image.new("RGB", (8, 8)), image_format, **metadata) + b"private-value"

    outputs = [*encode_photo_variants(content).values(), encode_logo(content)]

    assert b"private-value" not in b"".join(outputs)
    assert not any(decode_image(output).getexif() for output in outputs)


def test_narrow_photo_keeps_at_least_one_pixel():
    assert reencode_photo(create_jpeg((9000, 2)), PhotoVariant.SMALL).size == (320, 1)


def test_small_photo_is_not_enlarged():
    assert reencode_photo(create_jpeg((100, 60)), PhotoVariant.MEDIUM).size == (100, 60)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_gray"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("I;16", 32768, "PNG", 128),
        ("L", 128, "JPEG", 128),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
def test_color_mode_is_converted_to_rgb(mode, color, image_format, expected_gray):
    photo = reencode_photo(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert photo.getpixel((0, 0)) == (expected_gray,) * 3


@pytest.mark.parametrize(
    ("icc_profile", "expected_color"),
    [
        pytest.param(
            SRGB_PROFILE.replace(b"rXYZ", b"swap")
            .replace(b"bXYZ", b"rXYZ")
            .replace(b"swap", b"bXYZ"),
            (0, 0, 255),
            id="red and blue primaries swapped",
        ),
        pytest.param(b"not a profile", (255, 0, 0), id="malformed"),
    ],
)
def test_color_profile_is_applied_before_it_is_removed(icc_profile, expected_color):
    content = encode_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=icc_profile)

    assert reencode_photo(content).getpixel((0, 0)) == pytest.approx(expected_color, abs=3)


def test_logo_thumbnail_keeps_transparency_and_aspect_ratio():
    logo = encode_logo(encode_image(Image.new("RGBA", (600, 200)), "PNG"))

    thumbnail = decode_image(encode_logo_thumbnail(logo))

    assert (thumbnail.width / thumbnail.height, thumbnail.getpixel((0, 0))[3]) == (3, 0)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    "size", [(10_000, 5_001), (1, 30_001), (10_000, 10_000), (100_000, 100_000)]
)
def test_pixel_count_is_checked_before_decoding(size):
    assert get_error_code(create_png_with_declared_size(*size)) is ErrorCode.IMAGE_TOO_LARGE


def test_at_most_two_uploads_are_decoded_concurrently(monkeypatch):
    open_image = Image.open
    open_files, open_file_counts = set(), []
    pair_opened = Barrier(2, timeout=WAIT_TIMEOUT_SECONDS)

    @contextmanager
    def open_and_count_image(file, **options):
        open_files.add(file)
        open_file_counts.append(len(open_files))
        pair_opened.wait()
        yield open_image(file, **options)
        open_files.remove(file)

    monkeypatch.setattr(Image, "open", open_and_count_image)

    run_concurrently(encode_logo, [create_jpeg((1600, 1200))] * 8)

    assert max(open_file_counts) == 2


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "WEBP"])
def test_other_image_formats_are_refused(image_format):
    content = encode_image(Image.new("RGB", (8, 8)), image_format)

    assert get_error_code(content) is ErrorCode.INVALID_IMAGE


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@given(corruptions=st.dictionaries(st.integers(0, 999), st.integers(0, 255), max_size=4))
def test_corrupted_file_is_decoded_or_gets_a_coded_error(image_format, corruptions):
    content = bytearray(encode_image(Image.new("RGB", (8, 8)), image_format, exif=create_exif(6)))
    for index, value in corruptions.items():
        content[index % len(content)] = value

    error_code = get_error_code(bytes(content))

    assert error_code in (None, ErrorCode.INVALID_IMAGE, ErrorCode.IMAGE_TOO_LARGE)
