"""What encode_image and its child process both know."""

from enum import IntEnum

MAX_MEGAPIXELS = 50
MAX_CPU_SECONDS = 10
MAX_MEMORY_BYTES = 768 * 1024 * 1024


class DecoderStatus(IntEnum):
    """Exit statuses. Python itself uses 1 and 2."""

    UNREADABLE = 10
    TOO_MANY_PIXELS = 11
    TOO_COMPLEX = 12
