import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image, ImageCms, PngImagePlugin

from kickslot.core.body_limit import MAX_IMAGE_BYTES
from tests.support.client import read_json

RED = (220, 20, 20)
BLUE = (20, 20, 220)
FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo(size=(400, 300)):
    """The left half is red, and the right half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    return image


def create_exif(**values_by_name):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in values_by_name.items()})
    return exif.tobytes()


def create_png_with_declared_size(width, height):
    """Only the header has that size, so decoding the pixels would fail."""
    content = encode_image(Image.new("L", (1, 1)), "PNG")
    header = content[12:16] + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def upload_file(client, content, file_name="photo.jpg"):
    return client.request("POST", "/images", files={"file": (file_name, content, "image/jpeg")})


def download_content(client, content, size="detail"):
    return client.get(read_json(upload_file(client, content))[f"{size}Url"]).content


def download_image(client, content, size="detail"):
    return Image.open(BytesIO(download_content(client, content, size)))


def approximate_color(color):
    return pytest.approx(color, abs=12)


@pytest.mark.parametrize("image_format", FORMATS)
def test_format_is_detected_by_content(player, image_format):
    image = download_image(player, encode_image(create_photo(), image_format))

    assert (image.format, image.size) == ("WEBP", (400, 300))
    assert image.getpixel((50, 50)) == approximate_color(RED)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(create_photo(), "GIF"),
        encode_image(create_photo(), "TIFF"),
        encode_image(create_photo(), "JPEG")[:900],
    ],
    ids=["empty", "svg", "gif", "tiff", "truncated"],
)
def test_other_content_is_rejected_whatever_its_name(player, content):
    response = upload_file(player, content)

    assert response.status_code == 422
    assert "JPEG, PNG, WebP or HEIC" in response.json()["message"]


@pytest.mark.parametrize("image_format", FORMATS)
def test_exif_orientation_is_applied(player, image_format):
    content = encode_image(create_photo(), image_format, exif=create_exif(Orientation=6))

    image = download_image(player, content)

    assert image.size == (300, 400)
    assert image.getpixel((150, 50)) == approximate_color(RED)


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize("size", ["list", "detail"])
def test_metadata_is_removed(player, image_format, size):
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Comment", "private")
    content = encode_image(
        create_photo(),
        image_format,
        exif=create_exif(Artist="private"),
        xmp=b"<x>private</x>",
        comment="private",
        pnginfo=text_chunks,
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )

    stored_content = download_content(player, content, size)

    assert b"private" not in stored_content
    assert not {"exif", "xmp", "icc_profile"} & Image.open(BytesIO(stored_content)).info.keys()


def test_cmyk_keeps_its_colors(player):
    image = download_image(player, encode_image(create_photo().convert("CMYK"), "JPEG"))

    assert image.getpixel((50, 50)) == approximate_color(RED)


def test_color_profile_is_converted_to_srgb(player):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    image = download_image(player, encode_image(create_photo(), "PNG", icc_profile=swapped_profile))

    assert image.getpixel((50, 50)) == approximate_color(BLUE)


def test_invalid_color_profile_is_ignored(player):
    image = download_image(player, encode_image(create_photo(), "JPEG", icc_profile=b"invalid"))

    assert image.getpixel((50, 50)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
def test_transparency_is_kept(player, mode, options):
    image = download_image(player, encode_image(Image.new(mode, (40, 30)), "PNG", **options))

    assert image.getchannel("A").getextrema() == (0, 0)


def test_16_bit_gray_is_scaled_not_clipped(player):
    image = download_image(player, encode_image(Image.new("I;16", (40, 30), 0x8000), "PNG"))

    assert image.getpixel((5, 5)) == approximate_color((128, 128, 128))


@pytest.mark.parametrize(
    ("size", "expected_size"), [("list", (800, 600)), ("detail", (1600, 1200))]
)
def test_large_photo_is_resized(player, size, expected_size):
    image = download_image(player, encode_image(create_photo((4000, 3000)), "JPEG"), size)

    assert image.size == expected_size


def test_one_pixel_high_image_is_accepted(player):
    image = download_image(player, encode_image(create_photo((20000, 1)), "PNG"))

    assert image.size == (1600, 1)


@pytest.mark.parametrize("size", [(10000, 6001), (10000, 10000), (60000, 60000)])
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_pixel_limit_is_checked_before_decoding(player, size):
    response = upload_file(player, create_png_with_declared_size(*size))

    assert response.status_code == 422
    assert "60 megapixels" in response.json()["message"]


def test_image_at_pixel_limit_is_accepted(player):
    response = upload_file(player, encode_image(Image.new("L", (10000, 6000)), "JPEG"))

    assert response.status_code == 201


def test_file_at_byte_limit_is_accepted(player):
    content = encode_image(create_photo(), "JPEG").ljust(MAX_IMAGE_BYTES, b"\0")

    assert upload_file(player, content).status_code == 201


@pytest.mark.parametrize("excess_byte_count", [1, 1024 * 1024])
def test_file_over_byte_limit_is_rejected(player, excess_byte_count):
    content = encode_image(create_photo(), "JPEG").ljust(MAX_IMAGE_BYTES + excess_byte_count, b"\0")

    response = upload_file(player, content)

    assert response.status_code == 413
    assert "15 MB" in response.json()["message"]


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.filterwarnings("ignore::UserWarning")
def test_corrupted_file_is_stored_or_rejected(player, image_format):
    random = Random(1)
    exif = create_exif(Orientation=6, Artist="Carmen", XResolution=72)
    content = encode_image(create_photo((32, 24)), image_format, exif=exif)

    def corrupt_content():
        corrupted_content = bytearray(content)
        for _ in range(3):
            corrupted_content[random.randrange(len(content))] = random.randrange(256)
        return bytes(corrupted_content)

    status_codes = {upload_file(player, corrupt_content()).status_code for _ in range(40)}

    assert status_codes <= {201, 422}


def test_upload_requires_sign_in(anonymous_client):
    assert upload_file(anonymous_client, encode_image(create_photo(), "PNG")).status_code == 401
