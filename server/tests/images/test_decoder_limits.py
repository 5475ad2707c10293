import re
import sys
from pathlib import Path

import pytest
from PIL import Image

import countersign
from countersign.core.database import db
from countersign.images import encoding
from tests.support.image_requests import encode_file, encode_jpeg_with_repeated_scan, post_image
from tests.support.proposal_requests import get_refusal

SMALL_FILE = encode_file(Image.new("RGB", (8, 8)))


@pytest.fixture
def patch_decoder(monkeypatch):
    """Run a statement in the child process before its main function."""

    def set_statement(statement):
        script = f"from countersign.images import decoder; {statement}; decoder.main()"
        monkeypatch.setattr(encoding, "DECODER_COMMAND", (sys.executable, "-c", script))

    return set_statement


def test_only_the_decoder_imports_an_image_library():
    paths = Path(countersign.__file__).parent.rglob("*.py")
    pattern = re.compile(r"^(from|import) (PIL|pillow_heif|countersign.images.decoder)\b", re.MULTILINE)

    assert [path.name for path in paths if pattern.search(path.read_text())] == ["decoder.py"]


def test_jpeg_with_20000_scans_is_refused_without_decoding(member, patch_decoder):
    patch_decoder("decoder.Image.open = None")

    assert get_refusal(post_image(member, encode_jpeg_with_repeated_scan(20_000))) == (422, "image_too_complex")


def test_decoder_is_ended_at_its_cpu_limit(member, patch_decoder):
    patch_decoder("decoder.MAX_CPU_SECONDS = 1; decoder.MAX_JPEG_SCAN_COUNT = 100_000")

    assert get_refusal(post_image(member, encode_jpeg_with_repeated_scan(20_000))) == (422, "image_too_complex")


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux limits the memory")
def test_decoder_is_ended_at_its_memory_limit(member, patch_decoder):
    patch_decoder("decoder.MAX_MEMORY_BYTES = 100_000_000")
    content = encode_file(Image.new("RGB", (6000, 6000)), compress_level=1)

    assert get_refusal(post_image(member, content)) == (422, "image_too_complex")


def test_file_that_crashes_the_decoder_is_refused(member, patch_decoder):
    patch_decoder("import os; decoder.decode_image = lambda *_, **__: os.abort()")

    assert get_refusal(post_image(member, SMALL_FILE)) == (422, "image_unreadable")


def test_upload_is_refused_while_every_decoder_stays_busy(member, monkeypatch):
    monkeypatch.setattr(encoding.DECODER_SLOTS, "acquire", lambda timeout: False)

    assert get_refusal(post_image(member, SMALL_FILE)) == (503, "image_decoder_busy")


def test_upload_holds_no_connection_while_it_is_decoded(member, monkeypatch):
    run_decoder, connection_counts = encoding.run_decoder, []

    def record_count(*arguments):
        connection_counts.append(db.engine.pool.checkedout())
        return run_decoder(*arguments)

    monkeypatch.setattr(encoding, "run_decoder", record_count)
    db.session.commit()

    post_image(member, SMALL_FILE)

    assert connection_counts == [0]
