"""The child process of encode_image, and the only code that decodes an image: python -m <module> MAX_SIDE_PIXELS.

It converts the file on standard input to an upright sRGB JPEG without metadata. It writes a line with the width and
height, followed by the JPEG, or exits with a DecoderStatus.
"""

import resource
import sys
from io import BytesIO

from PIL import AvifImagePlugin, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from countersign.images.limits import MAX_CPU_SECONDS, MAX_MEGAPIXELS, MAX_MEMORY_BYTES, DecoderStatus

MAX_SAMPLED_SIDE_PIXELS = 4096
ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF")
RESAMPLED_MODES = ("RGB", "RGBA", "L", "LA", "CMYK")
JPEG_QUALITY = 90
JPEG_SIGNATURE, JPEG_SCAN_MARKER = b"\xff\xd8", b"\xff\xda"
# Each scan is a pass over all pixels. A photo has about 10, and an embedded video has 160 such byte pairs by chance.
MAX_JPEG_SCAN_COUNT = 500
# What Pillow, its plugins and its colour management raise for a damaged file.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, IndexError, ImageCms.PyCMSError)


def main() -> None:
    limit_resources()
    configure_plugins()
    try:
        image = decode_image(sys.stdin.buffer.read(), max_side_pixels=int(sys.argv[1]))
        content = encode_jpeg(image)
    except Image.DecompressionBombError:
        sys.exit(DecoderStatus.TOO_MANY_PIXELS)
    except MemoryError:
        sys.exit(DecoderStatus.TOO_COMPLEX)
    except DECODING_ERRORS:
        sys.exit(DecoderStatus.UNREADABLE)
    sys.stdout.buffer.write(f"{image.width} {image.height}\n".encode() + content)


def limit_resources() -> None:
    """The kernel sends SIGXCPU at the CPU limit. An allocation above the memory limit fails."""
    lower_limit(resource.RLIMIT_CORE, 0)
    lower_limit(resource.RLIMIT_CPU, MAX_CPU_SECONDS)
    # macOS does not support this limit.
    if sys.platform == "linux":
        lower_limit(resource.RLIMIT_DATA, MAX_MEMORY_BYTES)


def configure_plugins() -> None:
    """By default a decoder starts a thread for each core, and each stack counts against the memory limit."""
    AvifImagePlugin.DEFAULT_MAX_THREADS = 1
    register_heif_opener(decode_threads=1)


def lower_limit(resource_id: int, limit: int) -> None:
    soft_limit, hard_limit = resource.getrlimit(resource_id)
    if soft_limit == resource.RLIM_INFINITY or limit < soft_limit:
        resource.setrlimit(resource_id, (limit, hard_limit))


def encode_jpeg(image: Image.Image) -> bytes:
    """A new image has no metadata, and its white background replaces transparency."""
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(file_content: bytes, max_side_pixels: int) -> Image.Image:
    """Return the upright image in RGBA, reduced to max_side_pixels. The counts are checked before decoding."""
    if file_content.startswith(JPEG_SIGNATURE) and file_content.count(JPEG_SCAN_MARKER) > MAX_JPEG_SCAN_COUNT:
        sys.exit(DecoderStatus.TOO_COMPLEX)
    with Image.open(BytesIO(file_content), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            sys.exit(DecoderStatus.TOO_MANY_PIXELS)
        source.draft(None, (max_side_pixels, max_side_pixels))
        image = reduce_pixel_count(source, max_side_pixels)
        ImageOps.exif_transpose(image, in_place=True)
        return reduce_to_fit(convert_to_srgb(image).convert("RGBA"), max_side_pixels)


def reduce_pixel_count(image: Image.Image, max_side_pixels: int) -> Image.Image:
    """Each later step copies the pixels. Palette indexes and a transparent colour cannot be averaged, only sampled."""
    if image.mode in RESAMPLED_MODES and "transparency" not in image.info:
        return reduce_to_fit(image, max_side_pixels)
    return reduce_to_fit(image, MAX_SAMPLED_SIDE_PIXELS, Image.Resampling.NEAREST)


def reduce_to_fit(
    image: Image.Image, max_side_pixels: int, resampling: Image.Resampling = Image.Resampling.BICUBIC
) -> Image.Image:
    """Unlike Image.thumbnail, keep at least one row of a very wide image."""
    scale = max_side_pixels / max(image.size)
    if scale >= 1:
        return image
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, resampling, reducing_gap=2)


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


if __name__ == "__main__":
    main()
