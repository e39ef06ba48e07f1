from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ciranda.modules.registration.errors import ImageTooLargeError, InvalidImageError
from ciranda.modules.registration.images import normalize_image
from tests.support.registration import build_image


def open_normalized_image(content):
    return Image.open(BytesIO(normalize_image(BytesIO(content), "selfie")))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image("PNG", mode="RGBA"), id="transparent png"),
        pytest.param(build_image("PNG", mode="P"), id="palette png"),
        pytest.param(build_image("JPEG", mode="CMYK"), id="cmyk jpeg"),
        pytest.param(build_image("WEBP"), id="webp"),
        pytest.param(build_image("HEIF"), id="heic"),
        pytest.param(build_image("MPO", save_all=True, append_images=[Image.new("RGB", (64, 48))]), id="mpo"),
    ],
)
def test_phone_format_becomes_jpeg(content):
    assert open_normalized_image(content).format == "JPEG"


def test_large_photo_is_resized():
    assert open_normalized_image(build_image(size=(4000, 3000))).size == (1600, 1200)


def test_rotated_photo_is_turned_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_normalized_image(build_image(size=(64, 48), exif=exif)).size == (48, 64)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "private-value"

    content = normalize_image(BytesIO(build_image(exif=exif, comment="private-value")), "selfie")

    assert b"private-value" not in content


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="pdf"),
        pytest.param(build_image(size=(800, 600))[:2000], id="truncated jpeg"),
        pytest.param(build_image("HEIF")[:-20], id="truncated heic"),
        pytest.param(build_image("GIF"), id="gif"),
    ],
)
def test_unreadable_upload_is_refused(content):
    with pytest.raises(InvalidImageError):
        normalize_image(BytesIO(content), "selfie")


def test_upload_over_15_megabytes_is_refused():
    with pytest.raises(ImageTooLargeError):
        normalize_image(BytesIO(build_image() + bytes(15 * 1024 * 1024)), "selfie")


def test_image_over_60_megapixels_is_refused():
    with pytest.raises(ImageTooLargeError):
        normalize_image(BytesIO(build_image("PNG", size=(8000, 7501), mode="1")), "selfie")
