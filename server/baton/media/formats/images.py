"""Re-encodes images upright and without their metadata."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from PIL import Image, ImageOps

from baton.media.errors import TooManyPixelsError, UnsupportedMediaError
from baton.media.formats.converted_file import ConvertedFile
from baton.media.limits import MAX_PIXEL_COUNT

INPUT_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "AVIF"]
# At these sizes even incompressible content stays under WhatsApp's limit of 5 MB.
MAX_JPEG_SIZE = (2048, 2048)
MAX_PNG_SIZE = (1024, 1024)
THUMBNAIL_SIZE = (720, 720)
JPEG_QUALITY = 85


@contextmanager
def open_image(path: Path) -> Iterator[Image.Image]:
    """Raise `UnsupportedMediaError` if opening, or decoding inside the block, fails."""
    try:
        with Image.open(path, formats=INPUT_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            yield image
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow's decoders report corrupt data with any of these.
    except (OSError, SyntaxError, ValueError, IndexError, RuntimeError) as error:
        raise UnsupportedMediaError("file is not a readable image") from error


def convert_image(source: Path, output_directory: Path) -> ConvertedFile:
    """Return a JPEG, or a PNG for an image with transparent pixels, such as a sticker."""
    with open_image(source) as original:
        color_profile = original.info.get("icc_profile") if "RGB" in original.mode else None
        original.draft(None, MAX_JPEG_SIZE)
        image = ImageOps.exif_transpose(original).convert("RGBA")
    image.info = {"icc_profile": color_profile}

    is_opaque = image.getchannel("A").getextrema() == (255, 255)
    extension = "jpg" if is_opaque else "png"
    image = image.convert("RGB") if is_opaque else image
    path = output_directory / f"image.{extension}"
    width, height = save_resized_image(image, path, MAX_JPEG_SIZE if is_opaque else MAX_PNG_SIZE)
    thumbnail_path = output_directory / f"thumbnail.{extension}"
    save_resized_image(image, thumbnail_path, THUMBNAIL_SIZE)
    mime_type = "image/jpeg" if is_opaque else "image/png"
    return ConvertedFile(path, mime_type, thumbnail_path, width, height)


def save_resized_image(
    image: Image.Image, path: Path, max_size: tuple[int, int]
) -> tuple[int, int]:
    """Shrink `image` in place to fit `max_size`, save it, and return its size."""
    image.thumbnail(max_size)
    image.save(path, quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return image.size
