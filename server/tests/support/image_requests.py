from io import BytesIO

from PIL import Image


def encode_file(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_upload_request(org_id, content):
    return {"query_string": {"orgId": org_id}, "data": {"file": (BytesIO(content), "photo")}}


def post_image(member, content):
    return member.client.post("/images", **build_upload_request(member.membership.org_id, content))


def upload_image(member, color="teal"):
    """Upload a small image and return its id."""
    response = post_image(member, encode_file(Image.new("RGB", (60, 40), color)))
    assert response.status_code == 201, response.json
    return response.json["id"]
