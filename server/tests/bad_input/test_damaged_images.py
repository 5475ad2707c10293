from random import Random

import pytest
from PIL import Image
from pillow_heif import register_heif_opener

from countersign.api.rate_limits import limiter
from countersign.images.decoder import ACCEPTED_FORMATS
from tests.bad_input.settings import EXAMPLE_COUNT, SEED
from tests.support.image_requests import encode_file, post_image

EXIF_ORIENTATION_TAG = 0x0112

register_heif_opener()


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_file_with_altered_bytes_is_stored_or_refused(member, image_format):
    exif = Image.Exif()
    exif[EXIF_ORIENTATION_TAG] = 6
    original = encode_file(Image.new("RGB", (32, 24), "teal"), image_format, exif=exif.tobytes())
    random = Random(SEED)

    for _ in range(EXAMPLE_COUNT * 2):
        content = bytearray(original)
        for index in random.sample(range(len(content)), 2):
            content[index] = random.randrange(256)
        limiter.reset()

        assert post_image(member, bytes(content)).status_code in (201, 422), content.hex()
