from io import BytesIO

from PIL import Image


def encode_file(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_jpeg_with_repeated_scan(repeat_count):
    """Return a small progressive JPEG of 49 megapixels. Decoding it visits every pixel once per repetition."""
    content = encode_file(Image.new("L", (7000, 7000), "grey"), "JPEG", progressive=True)
    body, end_marker = content[:-2], content[-2:]
    return body + body[body.rindex(b"\xff\xda") :] * repeat_count + end_marker


def build_upload_request(org_id, content):
    return {"query_string": {"orgId": org_id}, "data": {"file": (BytesIO(content), "photo")}}


def post_image(member, content):
    return member.client.post("/images", **build_upload_request(member.membership.org_id, content))


def upload_image(member, color="teal", size=(600, 315)):
    """Upload an image, by default the smallest that an ad accepts, and return its id."""
    response = post_image(member, encode_file(Image.new("RGB", size, color)))
    assert response.status_code == 201, response.json
    return response.json["id"]
