"""Validates an uploaded image, and re-encodes it upright, in sRGB and without metadata."""

from contextlib import suppress
from io import BytesIO
from threading import BoundedSemaphore
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from kickslot.core.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 60_000_000
LIST_EDGE_PIXELS = 800
DETAIL_EDGE_PIXELS = 1600
PIXEL_COUNT_MESSAGE = "That photo is over 60 megapixels. Choose a smaller one."
UNREADABLE_MESSAGE = "We couldn't read that file. Choose a JPEG, PNG, WebP or HEIC photo."

register_heif_opener()
# Bounds the memory of a process: one decoded 60-megapixel image takes 240 MB.
decoder_semaphore = BoundedSemaphore(2)


def resize_image(image: Image.Image, edge_pixels: int) -> Image.Image:
    """`Image.thumbnail` can exceed `edge_pixels` at extreme aspect ratios."""
    scale = min(1, edge_pixels / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, reducing_gap=2)


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # `convert` clips 16-bit samples instead of scaling them.
        return image.convert("I").point(lambda sample: sample / 257).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    # A color profile applies to these modes as they are.
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """An invalid `icc_profile` is ignored."""
    mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if icc_profile:
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            converted_image = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), srgb_profile, outputMode=mode
            )
            image = converted_image or image
    return image.convert(mode)


def decode_image(file: BinaryIO) -> Image.Image:
    source = Image.open(file, formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size={source.size}, limit={MAX_PIXEL_COUNT}")
    source.draft(None, (DETAIL_EDGE_PIXELS, DETAIL_EDGE_PIXELS))
    image = resize_image(convert_to_8_bit(source), DETAIL_EDGE_PIXELS)
    image = convert_to_srgb(image, source.info.get("icc_profile"))
    # Only the orientation is carried over: `exif_transpose` fails on other tags that are invalid.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation, 1)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_rendition(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=82)
    return output.getvalue()


def transcode_image(file: BinaryIO) -> tuple[bytes, bytes]:
    """Return the list rendition and the detail rendition."""
    try:
        with decoder_semaphore:
            image = decode_image(file)
    except Image.DecompressionBombError as error:
        raise InvalidFieldError("file", PIXEL_COUNT_MESSAGE) from error
    # Pillow and libheif raise many unrelated exception types for a damaged file.
    except Exception as error:
        raise InvalidFieldError("file", UNREADABLE_MESSAGE) from error
    return encode_rendition(resize_image(image, LIST_EDGE_PIXELS)), encode_rendition(image)
