import pytest

from tests.releases import release_0_1_0 as release


def post_action(deployment, proposal_id, action):
    return deployment.client.post(f"/proposals/{proposal_id}/{action}")


def list_writes(deployment):
    return [(write.path, write.parameters) for write in deployment.graph.writes]


@pytest.mark.parametrize(
    ("proposal_id", "expected_write"),
    [
        (release.APPROVED_PAUSE_ID, ("3003", {"status": "PAUSED"})),
        (release.APPROVED_AD_SET_PAUSE_ID, ("4021", {"status": "PAUSED"})),
        (release.APPROVED_YEN_BUDGET_ID, ("3009", {"daily_budget": "4000"})),
    ],
)
def test_proposal_approved_in_the_release_is_applied(writable_deployment, proposal_id, expected_write):
    response = post_action(writable_deployment, proposal_id, "apply")

    assert response.json.get("state") == "applied", response.json
    assert list_writes(writable_deployment) == [expected_write]


def test_proposal_waiting_in_the_release_is_applied_after_approval(writable_deployment):
    post_action(writable_deployment, release.WAITING_AD_SET_RESUME_ID, "approve")

    response = post_action(writable_deployment, release.WAITING_AD_SET_RESUME_ID, "apply")

    assert response.json.get("state") == "applied", response.json
    assert list_writes(writable_deployment) == [("4023", {"status": "ACTIVE"})]


def test_proposal_approved_by_a_removed_member_is_refused(writable_deployment):
    response = post_action(writable_deployment, release.REMOVED_APPROVER_PROPOSAL_ID, "apply")

    assert response.status_code == 409
    assert list_writes(writable_deployment) == []


def test_unconfirmed_write_of_the_release_is_recovered_without_a_second_write(writable_deployment):
    writable_deployment.app.extensions["celery"].tasks["proposals.recover-applies"]()

    assert writable_deployment.fetch_json(f"/proposals/{release.APPLYING_BUDGET_ID}")["state"] == "applied"
    assert list_writes(writable_deployment) == []
