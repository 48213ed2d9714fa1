"""Validation and re-encoding of uploaded profile photos."""

from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText

MAX_PHOTO_MEGABYTES = 5
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 16
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_SIZE = (512, 512)
JPEG_QUALITY = 85

PHOTO_TOO_LARGE = Refusal(
    "photo_too_large",
    413,
    LocalizedText(
        en="That photo is too large. Choose one of up to {megabytes} MB and {megapixels} "
        "megapixels.",
        ru="Фото слишком большое. Выберите снимок до {megabytes} МБ и {megapixels} мегапикселей.",
    ).fill(megabytes=MAX_PHOTO_MEGABYTES, megapixels=MAX_PHOTO_MEGAPIXELS),
)
INVALID_PHOTO = Refusal(
    "invalid_photo",
    422,
    LocalizedText(
        en="We couldn’t open that photo. Choose a JPEG, PNG or WebP picture.",
        ru="Не удалось открыть фото. Выберите изображение JPEG, PNG или WebP.",
    ),
)


def process_photo(content: bytes) -> bytes:
    """Return `content` as an upright, square JPEG without metadata."""
    if len(content) > MAX_PHOTO_BYTES:
        raise RefusalError(PHOTO_TOO_LARGE)
    try:
        square = decode_square(content)
    except Image.DecompressionBombError as error:
        raise RefusalError(PHOTO_TOO_LARGE) from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise RefusalError(INVALID_PHOTO) from error
    # A new image receives only the pixels, and gives transparent ones a background.
    photo = Image.new("RGB", STORED_SIZE, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_square(content: bytes) -> Image.Image:
    """Decode the centre of the image as RGBA. The pixel count is checked from the header."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
            raise RefusalError(PHOTO_TOO_LARGE)
        image.draft("RGB", STORED_SIZE)
        square = ImageOps.fit(convert_to_rgba(image), STORED_SIZE, Image.Resampling.LANCZOS)
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    # exif_transpose rewrites every tag and fails on a malformed one, so it receives only this tag.
    square.info.clear()
    square.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(square)


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A direct conversion clips 16-bit grey to white.
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA")
