import pytest

from tests.releases import release_0_1_0 as release


def fetch_proposal(deployment, proposal_id):
    return deployment.fetch_json(f"/proposals/{proposal_id}")


def test_every_proposal_is_listed_with_a_readable_detail(deployment):
    proposal_ids = {
        proposal["id"]
        for state_group in ("waiting", "to_apply", "decided")
        for proposal in deployment.fetch_items("/proposals", stateGroup=state_group)
    }

    assert len([fetch_proposal(deployment, proposal_id) for proposal_id in proposal_ids]) == 24


@pytest.mark.parametrize(
    ("proposal_id", "expected_state"),
    [
        (release.WAITING_REVERT_ID, "waiting"),
        (release.APPROVED_PAUSE_ID, "approved"),
        (release.REJECTED_PAUSE_ID, "rejected"),
        (release.APPLYING_BUDGET_ID, "applying"),
        (release.APPLIED_BUDGET_ID, "applied"),
        (release.OUT_OF_DATE_BUDGET_ID, "out_of_date"),
    ],
)
def test_proposal_keeps_its_state(deployment, proposal_id, expected_state):
    assert fetch_proposal(deployment, proposal_id)["state"] == expected_state


def test_proposal_keeps_its_change(deployment):
    proposal = fetch_proposal(deployment, release.APPLIED_BUDGET_ID)

    assert proposal["type"] == "set_daily_budget"
    assert proposal["campaign"]["name"] == "Prospecting"
    assert proposal["before"] == {"dailyBudgetMinor": 10000}
    assert proposal["after"] == {"dailyBudgetMinor": 12000}
    assert proposal["reason"] == "ROAS has held at 4 for a week"


def test_proposal_keeps_its_ad_set_target(deployment):
    assert fetch_proposal(deployment, release.WAITING_AD_SET_RESUME_ID)["adSet"]["externalId"] == "4023"


def test_rejected_proposal_keeps_its_decision(deployment):
    proposal = fetch_proposal(deployment, release.REJECTED_PAUSE_ID)

    assert proposal["decidedBy"]["name"] == "Priya Raman"
    assert proposal["decisionNote"] == "Not this week"


def test_proposal_of_a_deleted_user_has_no_proposer_name(deployment):
    assert fetch_proposal(deployment, release.DELETED_USER_PROPOSAL_ID)["proposedBy"]["name"] == ""


def test_out_of_date_proposal_keeps_its_difference(deployment):
    [difference] = fetch_proposal(deployment, release.OUT_OF_DATE_BUDGET_ID)["baselineDifferences"]

    assert difference["field"] == "daily_budget_minor"
    assert difference["before"] == 6000
    assert difference["after"] == 9000


def test_plan_keeps_its_ads(deployment):
    plan = fetch_proposal(deployment, release.APPLIED_PLAN_ID)["plan"]

    assert [ad["headline"] for ad in plan["values"]["ads"]] == ["Down jackets", "Rain shells"]


def test_plan_keeps_the_ids_of_created_objects(deployment):
    steps = fetch_proposal(deployment, release.APPLIED_PLAN_ID)["plan"]["steps"]

    assert [(step["kind"], step["externalId"]) for step in steps[4:]] == [
        ("campaign", "120210000000006"),
        ("ad_set", "120210000000007"),
        ("ad", "120210000000008"),
        ("ad", "120210000000009"),
    ]


def test_applied_proposal_keeps_its_revert(deployment):
    related_changes = deployment.fetch_json(f"/proposals/{release.APPLIED_BUDGET_ID}/related-changes")

    assert related_changes["revert"]["proposal"]["id"] == release.WAITING_REVERT_ID


def test_batch_keeps_its_results(deployment):
    items = deployment.sign_in(release.APPLIER_EMAIL).get(f"/batches/{release.FINISHED_BATCH_ID}").json["items"]

    assert [item["status"] for item in items] == ["succeeded", "succeeded"]
