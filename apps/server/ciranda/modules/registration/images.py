"""Turns an uploaded photo into a small, upright JPEG without metadata."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from ciranda.modules.registration.errors import ImageTooLargeError, InvalidImageError

MAXIMUM_UPLOAD_BYTES = 15 * 1024 * 1024
MAXIMUM_PIXEL_COUNT = 60_000_000
MAXIMUM_SIDE_PIXELS = 1600
JPEG_QUALITY = 85
# The JPEG decoder also reads MPO, which some phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

register_heif_opener()


def normalize_image(upload: IO[bytes], field: str) -> bytes:
    """Return `upload` as JPEG bytes. `field` is the form field that an error names."""
    content = upload.read(MAXIMUM_UPLOAD_BYTES + 1)
    if len(content) > MAXIMUM_UPLOAD_BYTES:
        raise ImageTooLargeError(field, f"size exceeds MAXIMUM_UPLOAD_BYTES={MAXIMUM_UPLOAD_BYTES}")

    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # Checked before decoding: a small compressed file can expand to gigabytes.
            if image.width * image.height > MAXIMUM_PIXEL_COUNT:
                raise ImageTooLargeError(field, f"size={image.size} exceeds MAXIMUM_PIXEL_COUNT={MAXIMUM_PIXEL_COUNT}")
            return _encode_jpeg(image)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(field, f"pixel count exceeds MAXIMUM_PIXEL_COUNT={MAXIMUM_PIXEL_COUNT}") from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise InvalidImageError(field) from error


def _encode_jpeg(image: Image.Image) -> bytes:
    image.thumbnail((MAXIMUM_SIDE_PIXELS, MAXIMUM_SIDE_PIXELS))
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image carries no EXIF, XMP or comment, and gives transparent pixels a white background.
    flattened_image = Image.new("RGB", upright_image.size, "white")
    flattened_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
