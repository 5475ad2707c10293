"""Conversion of a file to an upright sRGB JPEG without metadata.

A small file can take minutes to decode, so a child process does it, under the limits of images.limits.
"""

import signal
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path
from threading import BoundedSemaphore

from countersign.core.errors import ApiError
from countersign.images.limits import MAX_MEGAPIXELS, DecoderStatus

MAX_MEGABYTES = 10
MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024
MAX_STORED_SIDE_PIXELS = 2048
DECODER_COMMAND = (sys.executable, "-m", "countersign.images.decoder")
SERVER_DIRECTORY = Path(__file__).parents[2]
# Bounds the CPU and memory that the uploads of one web process take.
DECODER_SLOTS = BoundedSemaphore(2)
# Applies to the wait for a slot, and again to the child. Together they stay below a proxy's usual 60 s.
TIMEOUT_SECONDS = 25


class ImageTooLargeError(ApiError):
    status_code, code = 413, "image_too_large"


class ImageTooManyPixelsError(ApiError):
    status_code, code = 422, "image_too_many_pixels"


class ImageTooComplexError(ApiError):
    """Decoding the file needs more CPU time or memory than any photo does."""

    status_code, code = 422, "image_too_complex"


class ImageUnreadableError(ApiError):
    """The file is not in an accepted format, or it is truncated or corrupt."""

    status_code, code = 422, "image_unreadable"


class ImageDecoderBusyError(ApiError):
    status_code, code = 503, "image_decoder_busy"


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


def encode_image(file_content: bytes, max_side_pixels: int = MAX_STORED_SIDE_PIXELS) -> EncodedImage:
    """It can wait for many seconds, so a request must end its transaction first."""
    if len(file_content) > MAX_FILE_BYTES:
        raise build_file_size_error(len(file_content))
    result = run_decoder(file_content, max_side_pixels)
    if result.returncode != 0:
        raise build_decoder_error(result)
    header, _, content = result.stdout.partition(b"\n")
    width, height = map(int, header.split())
    return EncodedImage(content, width, height)


def run_decoder(file_content: bytes, max_side_pixels: int) -> subprocess.CompletedProcess[bytes]:
    """The child gets no environment, which holds the server's secrets."""
    if not DECODER_SLOTS.acquire(timeout=TIMEOUT_SECONDS):
        raise ImageDecoderBusyError(f"No decoder was free within {TIMEOUT_SECONDS} s")
    try:
        return subprocess.run(
            [*DECODER_COMMAND, str(max_side_pixels)],
            input=file_content,
            capture_output=True,
            cwd=SERVER_DIRECTORY,
            env={},
            timeout=TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise ImageDecoderBusyError(f"The decoder got too little CPU time in {TIMEOUT_SECONDS} s") from error
    finally:
        DECODER_SLOTS.release()


def build_decoder_error(result: subprocess.CompletedProcess[bytes]) -> Exception:
    """A negative returncode is a signal. Any other than SIGXCPU means that the file crashed a native decoder."""
    if result.returncode == DecoderStatus.TOO_MANY_PIXELS:
        return ImageTooManyPixelsError(f"The image exceeds {MAX_MEGAPIXELS} megapixels", max_megapixels=MAX_MEGAPIXELS)
    if result.returncode in (DecoderStatus.TOO_COMPLEX, -signal.SIGXCPU):
        return ImageTooComplexError(f"The file exceeds the decoder's limits: returncode={result.returncode}")
    if result.returncode == DecoderStatus.UNREADABLE or result.returncode < 0:
        return ImageUnreadableError("The file is not a complete JPEG, PNG, HEIF, WebP, AVIF or GIF image")
    return RuntimeError(f"The decoder failed with returncode={result.returncode}: {result.stderr.decode()}")


def build_file_size_error(byte_count: int) -> ImageTooLargeError:
    return ImageTooLargeError(f"byte_count={byte_count} exceeds {MAX_FILE_BYTES}", max_megabytes=MAX_MEGABYTES)
