"""A 422 stays small, whatever the request holds."""

import pytest

from tests.support.batch_requests import post_batch
from tests.support.proposal_requests import get_refusal

MAX_RESPONSE_BYTES = 8000


@pytest.mark.parametrize("id_count", [1500, 48_000])
def test_list_of_invalid_ids_gives_a_small_error(approver, id_count):
    response = post_batch(approver, "approve", ["x"] * id_count)

    assert get_refusal(response) == (422, "validation_failed")
    assert list(response.json["details"]["fields"]) == ["proposalIds"]
    assert len(response.data) < MAX_RESPONSE_BYTES


@pytest.mark.parametrize(
    "body",
    [dict.fromkeys(range(1500), 0), dict.fromkeys(range(15_000), 0), {"x" * 200_000: 0}],
    ids=["many names", "too many names", "long name"],
)
def test_unknown_fields_give_a_small_error(anonymous_client, body):
    response = anonymous_client.post("/auth/login", json=body)

    assert get_refusal(response) == (422, "validation_failed")
    assert len(response.data) < MAX_RESPONSE_BYTES


def test_oversized_list_is_refused_without_validating_its_items(approver):
    response = post_batch(approver, "approve", ["x"] * 48_000)

    assert response.json["details"]["fields"] == {"proposalIds": ["The body has more than 2000 values."]}
