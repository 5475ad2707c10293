from tests.support.factories import create_member, create_organization
from tests.support.proposal_requests import (
    build_pause_body,
    fetch_proposal,
    get_refusal,
    post_action,
    set_write_stop,
    submit_approved_proposal,
)


def lift_stop(actor, stopped_at):
    body = {"writeStopped": False, "stoppedAt": stopped_at}
    return actor.client.post(f"/orgs/{actor.membership.org_id}/stop", json=body)


def test_stop_names_who_set_it(admin):
    organization = set_write_stop(admin).json

    assert organization["writeStopped"] is True
    assert organization["stoppedBy"]["name"] == admin.user.name


def test_stop_refuses_an_apply(admin, applier, approved_id, graph):
    set_write_stop(admin)

    response = post_action(applier, approved_id, "apply")

    assert get_refusal(response) == (409, "writes_stopped")
    assert graph.writes == []


def test_apply_refused_by_a_stop_keeps_the_approval(admin, applier, approved_id):
    set_write_stop(admin)

    post_action(applier, approved_id, "apply")

    assert fetch_proposal(applier, approved_id)["allowedActions"] == ["apply"]


def test_new_proposal_can_reach_approval_during_a_stop(admin, member, campaign):
    set_write_stop(admin)

    proposal_id = submit_approved_proposal(member, admin, build_pause_body(campaign))

    assert fetch_proposal(member, proposal_id)["waitingFor"] == "stop_lift"


def test_stop_during_a_slow_meta_read_sends_no_write(admin, approved_id, suspend_apply, graph):
    with suspend_apply(approved_id, "GET") as pending_apply:
        set_write_stop(admin)

    assert get_refusal(pending_apply.result()) == (409, "writes_stopped")
    assert graph.writes == []
    assert fetch_proposal(admin, approved_id)["state"] == "approved"


def test_apply_in_its_meta_read_is_not_a_write_in_flight(admin, approved_id, suspend_apply):
    with suspend_apply(approved_id, "GET"):
        assert set_write_stop(admin).json["writesInFlight"] == []


def test_stop_responds_with_the_write_that_is_still_in_flight(admin, approved_id, suspend_apply):
    with suspend_apply(approved_id, "POST"):
        writes_in_flight = set_write_stop(admin).json["writesInFlight"]

    assert [proposal["id"] for proposal in writes_in_flight] == [approved_id]


def test_apply_works_after_the_stop_is_lifted(admin, approved_id):
    lift_stop(admin, set_write_stop(admin).json["stoppedAt"])

    assert post_action(admin, approved_id, "apply").json["state"] == "applied"


def test_repeated_lift_does_not_lift_a_newer_stop(admin):
    first_stopped_at = set_write_stop(admin).json["stoppedAt"]
    lift_stop(admin, first_stopped_at)
    set_write_stop(admin)

    assert get_refusal(lift_stop(admin, first_stopped_at)) == (409, "stop_changed")


def test_lift_must_name_the_stop(admin):
    set_write_stop(admin)

    assert get_refusal(lift_stop(admin, None)) == (422, "validation_failed")


def test_stop_of_another_organization_does_not_block_an_apply(applier, approved_id):
    set_write_stop(create_member(create_organization(), "owner"))

    assert post_action(applier, approved_id, "apply").json["state"] == "applied"


def test_stop_permission_cannot_be_granted_to_a_member(organization):
    assert set_write_stop(create_member(organization, "member", perms=["stop"])).status_code == 403
