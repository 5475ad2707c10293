"""Conversion of an uploaded file to an upright sRGB JPEG without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from countersign.core.errors import ApiError

register_heif_opener()

MAX_MEGABYTES = 10
MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 50
MAX_STORED_SIZE = (2048, 2048)
MAX_SAMPLED_SIZE = (4096, 4096)
ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF")
RESAMPLED_MODES = ("RGB", "RGBA", "L", "LA", "CMYK")
JPEG_QUALITY = 90
# What Pillow, its plugins and its colour management raise for a damaged file.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, IndexError, ImageCms.PyCMSError)


class ImageTooLargeError(ApiError):
    status_code, code = 413, "image_too_large"


class ImageTooManyPixelsError(ApiError):
    status_code, code = 422, "image_too_many_pixels"


class ImageUnreadableError(ApiError):
    """The file is not in an accepted format, or it is truncated or corrupt."""

    status_code, code = 422, "image_unreadable"


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


def encode_image(file_content: bytes) -> EncodedImage:
    if len(file_content) > MAX_FILE_BYTES:
        raise build_file_size_error(len(file_content))
    try:
        image = decode_image(file_content)
    except Image.DecompressionBombError as error:
        raise ImageTooManyPixelsError(str(error), max_megapixels=MAX_MEGAPIXELS) from error
    except DECODING_ERRORS as error:
        raise ImageUnreadableError(f"The file is not a complete image in formats={ACCEPTED_FORMATS}") from error

    # A new image has no metadata, and its white background replaces transparency.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), canvas.width, canvas.height)


def build_file_size_error(byte_count: int) -> ImageTooLargeError:
    return ImageTooLargeError(f"byte_count={byte_count} exceeds {MAX_FILE_BYTES}", max_megabytes=MAX_MEGABYTES)


def decode_image(file_content: bytes) -> Image.Image:
    """Return the upright image in RGBA, reduced to MAX_STORED_SIZE. The pixel count is checked before decoding."""
    with Image.open(BytesIO(file_content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            message = f"size={source.size} exceeds {MAX_MEGAPIXELS} megapixels"
            raise ImageTooManyPixelsError(message, max_megapixels=MAX_MEGAPIXELS)
        source.draft(None, MAX_STORED_SIZE)
        reduce_pixel_count(source)
        ImageOps.exif_transpose(source, in_place=True)
        image = convert_to_srgb(source).convert("RGBA")
    image.thumbnail(MAX_STORED_SIZE)
    return image


def reduce_pixel_count(image: Image.Image) -> None:
    """Each later step copies the pixels. Palette indexes and a transparent colour cannot be averaged, only sampled."""
    if image.mode in RESAMPLED_MODES and "transparency" not in image.info:
        image.thumbnail(MAX_STORED_SIZE)
    else:
        image.thumbnail(MAX_SAMPLED_SIZE, Image.Resampling.NEAREST)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Phones save Display P3, which looks desaturated if its profile is removed without a conversion."""
    if image.mode == "I;16":
        # Image.convert clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256)
    profile = image.info.get("icc_profile")
    if not profile or image.mode not in ("RGB", "RGBA", "CMYK"):
        return image
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    transform = ImageCms.buildTransform(
        ImageCms.getOpenProfile(BytesIO(profile)), ImageCms.createProfile("sRGB"), image.mode, output_mode
    )
    return transform.apply(image)
