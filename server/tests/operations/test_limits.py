"""Oversized input against a production web process with a memory limit, in which a large allocation gives a 500."""

import resource
import struct
import zlib
from uuid import uuid4

import pytest
from PIL import Image

from tests.support.batch_requests import build_selection_body
from tests.support.image_requests import encode_file
from tests.support.processes import run_gunicorn
from tests.support.proposal_requests import build_pause_body

MEBIBYTE = 1024 * 1024
MEMORY_LIMIT_BYTES = 640 * MEBIBYTE


def limit_memory():
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))


@pytest.fixture
def client(environment, owner):
    with run_gunicorn(environment, preexec_fn=limit_memory) as (client, _process):
        client.headers.update(owner.client.headers)
        yield client


def get_refusal(response):
    body = response.json()
    return response.status_code, *body["details"].get("fields", [body["code"]])


def encode_png_with_size(width, height):
    """Return a small file whose header declares width and height."""
    content = encode_file(Image.new("RGB", (1, 1)))
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def generate_chunks(prefix):
    """Yield a body without Content-Length that is larger than the memory limit."""
    yield prefix
    for _ in range(MEMORY_LIMIT_BYTES // MEBIBYTE + 1):
        yield b" " * MEBIBYTE


def test_each_limit_is_refused(client, owner, campaign):
    org_id = str(campaign.org_id)
    question = {"id": str(uuid4()), "orgId": org_id, "text": "x" * 8001}
    batch = build_selection_body(org_id, "approve", [str(uuid4()) for _ in range(51)]) | {"id": str(uuid4())}

    def post_image(content):
        return client.post("/images", params={"orgId": org_id}, files={"file": content})

    responses = {
        "reason": client.post("/proposals", json=build_pause_body(campaign, reason="x" * 2001)),
        "note": client.post(f"/proposals/{uuid4()}/reject", json={"note": "x" * 2001}),
        "chat message": client.post("/assistant/messages", json=question),
        "page": client.get("/campaigns", params={"orgId": org_id, "limit": 201}),
        "batch": client.post("/batches", json=batch),
        "JSON body": client.post("/proposals", json={"reason": "x" * 256 * 1024}),
        "image file": post_image(bytes(10 * MEBIBYTE + 1)),
        "51 megapixels": post_image(encode_png_with_size(10_200, 5000)),
        "10 gigapixels": post_image(encode_png_with_size(100_000, 100_000)),
    }

    assert {name: get_refusal(response) for name, response in responses.items()} == {
        "reason": (422, "reason"),
        "note": (422, "note"),
        "chat message": (422, "text"),
        "page": (422, "limit"),
        "batch": (422, "proposalIds"),
        "JSON body": (413, "request_too_large"),
        "image file": (413, "image_too_large"),
        "51 megapixels": (422, "image_too_many_pixels"),
        "10 gigapixels": (422, "image_too_many_pixels"),
    }


def test_body_without_a_length_is_refused_at_the_limit(client, organization):
    requests = [
        ("/auth/login", "application/json", b"{}"),
        ("/console/sign-in", "application/x-www-form-urlencoded", b"email="),
        (
            f"/images?orgId={organization.id}",
            "multipart/form-data; boundary=x",
            b'--x\r\nContent-Disposition: form-data; name="file"; filename="photo"\r\n\r\n',
        ),
    ]

    statuses = [
        client.post(path, content=generate_chunks(prefix), headers={"Content-Type": content_type}).status_code
        for path, content_type, prefix in requests
    ]

    assert statuses == [413, 413, 413]


def test_largest_accepted_images_fit_in_memory(client, organization):
    files = [encode_file(Image.new(mode, (10_000, 5000)), compress_level=1) for mode in ("RGB", "RGBA", "P")]

    responses = [client.post("/images", params={"orgId": str(organization.id)}, files={"file": file}) for file in files]

    assert [response.status_code for response in responses] == [201, 201, 201]
