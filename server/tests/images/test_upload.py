import os
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener

from tests.support.image_requests import encode_file, post_image
from tests.support.proposal_requests import get_refusal

ROTATE_90_CLOCKWISE = 6

register_heif_opener()


def round_trip_image(member, content):
    image_id = post_image(member, content).json["id"]
    return Image.open(BytesIO(member.client.get(f"/images/{image_id}").data))


def approximate_color(*channels):
    return pytest.approx(channels, abs=12)


def create_noise_image(size):
    return Image.frombytes("RGB", (size, size), os.urandom(size * size * 3))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF"])
def test_photo_is_stored_as_jpeg(member, image_format):
    stored = round_trip_image(member, encode_file(Image.new("RGB", (96, 64), (0, 128, 128)), image_format))

    assert stored.format == "JPEG"
    assert stored.size == (96, 64)
    assert stored.getpixel((48, 32)) == approximate_color(0, 128, 128)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_rotated_photo_is_stored_upright(member, image_format):
    photo = Image.new("RGB", (128, 64), "blue")
    photo.paste("red", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    stored = round_trip_image(member, encode_file(photo, image_format, exif=exif.tobytes()))

    assert stored.size == (64, 128)
    assert stored.getpixel((32, 20)) == approximate_color(255, 0, 0)


def test_metadata_is_removed(member):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    metadata = {"exif": exif, "comment": "private", "xmp": b"private", "icc_profile": profile}

    stored = round_trip_image(member, encode_file(Image.new("RGB", (8, 8)), "JPEG", **metadata))

    assert stored.info.keys() & metadata.keys() == set()


@pytest.mark.parametrize(("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})])
def test_transparency_becomes_white(member, mode, options):
    stored = round_trip_image(member, encode_file(Image.new(mode, (16, 16), 0), **options))

    assert stored.getpixel((8, 8)) == approximate_color(255, 255, 255)


def test_16_bit_grey_keeps_its_brightness(member):
    stored = round_trip_image(member, encode_file(Image.new("I;16", (16, 16), 32768)))

    assert stored.getpixel((8, 8)) == approximate_color(128, 128, 128)


def test_large_photo_is_reduced(member):
    response = post_image(member, encode_file(Image.new("RGB", (4032, 3024)), "JPEG"))

    assert response.json["width"] == 2048
    assert response.json["height"] == 1536


@pytest.mark.parametrize("mode", ["RGB", "P"])
@pytest.mark.parametrize(("size", "expected_size"), [((4000, 1), (2048, 1)), ((1, 60_000), (1, 2048))])
def test_one_line_image_keeps_its_line(member, mode, size, expected_size):
    assert round_trip_image(member, encode_file(Image.new(mode, size))).size == expected_size


def test_large_rotated_photo_is_stored_upright(member):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    stored = round_trip_image(member, encode_file(Image.new("RGB", (4032, 3024)), "JPEG", exif=exif))

    assert stored.size == (1536, 2048)


def test_file_above_the_json_body_limit_is_accepted(member):
    assert post_image(member, encode_file(create_noise_image(600))).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_above_10_megabytes_is_refused(member, excess_bytes):
    response = post_image(member, bytes(10 * 1024 * 1024 + excess_bytes))

    assert get_refusal(response) == (413, "image_too_large")
    assert response.json["details"] == {"maxMegabytes": 10}


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_pixel_count_is_refused_from_the_header_alone(member, size):
    header = encode_file(Image.new("1", size))[:200]

    assert get_refusal(post_image(member, header)) == (422, "image_too_many_pixels")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF"])
def test_truncated_file_is_refused(member, image_format):
    content = encode_file(create_noise_image(128), image_format)

    assert get_refusal(post_image(member, content[: len(content) * 2 // 3])) == (422, "image_unreadable")


@pytest.mark.parametrize("content", [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", b"%PDF-1.7"])
def test_other_file_is_refused(member, content):
    assert get_refusal(post_image(member, content)) == (422, "image_unreadable")
