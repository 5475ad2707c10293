from functools import partial

import pytest
from sqlalchemy import update
from sqlalchemy.exc import DBAPIError

from countersign.core.database import db
from countersign.proposals.models import Proposal
from tests.support.ad_factories import create_account, create_ad_set, create_campaign
from tests.support.concurrency import run_concurrently
from tests.support.factories import reload_row, update_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    build_resume_body,
    fetch_proposal,
    get_refusal,
    post_action,
    submit_approved_proposal,
)


def list_writes(graph):
    return [(write.object_id, write.parameters) for write in graph.writes]


def test_apply_writes_exactly_the_approved_budget(applier, approved_id, campaign, graph):
    response = post_action(applier, approved_id, "apply")

    assert response.json["state"] == "applied"
    assert list_writes(graph) == [(campaign.external_id, {"daily_budget": "7000"})]


def test_apply_updates_the_cache(applier, approved_id, campaign):
    post_action(applier, approved_id, "apply")

    assert reload_row(campaign).daily_budget_minor == 7000


@pytest.mark.parametrize(
    ("build_body", "before", "after"), [(build_pause_body, "ACTIVE", "PAUSED"), (build_resume_body, "PAUSED", "ACTIVE")]
)
def test_apply_writes_the_status(member, owner, graph, account, build_body, before, after):
    campaign = create_campaign(graph, account, status=before)
    proposal_id = submit_approved_proposal(member, owner, build_body(campaign))

    assert post_action(owner, proposal_id, "apply").json["state"] == "applied"
    assert list_writes(graph) == [(campaign.external_id, {"status": after})]


def test_ad_set_budget_is_written_to_the_ad_set(member, owner, graph, account):
    campaign = create_campaign(graph, account)
    ad_set = create_ad_set(graph, campaign, daily_budget=2000)
    proposal_id = submit_approved_proposal(member, owner, build_budget_body(campaign, 2500, ad_set))

    assert post_action(owner, proposal_id, "apply").json["state"] == "applied"
    assert list_writes(graph) == [(ad_set.external_id, {"daily_budget": "2500"})]


@pytest.mark.parametrize("currency", ["JPY", "HUF"])
def test_budget_in_a_whole_unit_currency_is_not_scaled(member, owner, graph, organization, currency):
    campaign = create_campaign(graph, create_account(graph, organization, currency=currency), daily_budget=4000)
    proposal_id = submit_approved_proposal(member, owner, build_budget_body(campaign, 5000))

    proposal = post_action(owner, proposal_id, "apply").json

    assert proposal["account"]["currencyOffset"] == 1
    assert graph.writes[0].parameters == {"daily_budget": "5000"}


def test_waiting_proposal_is_not_applied(applier, waiting_id, graph):
    response = post_action(applier, waiting_id, "apply")

    assert get_refusal(response) == (409, "proposal_state_changed")
    assert graph.writes == []


def test_expired_proposal_is_not_applied(applier, approved_id, graph, clock):
    clock.advance(hours=24)

    response = post_action(applier, approved_id, "apply")

    assert get_refusal(response) == (409, "proposal_expired")
    assert graph.writes == []


def test_expiry_during_the_meta_read_sends_no_write(applier, approved_id, suspend_apply, graph, clock):
    with suspend_apply(approved_id, "GET") as pending_apply:
        clock.advance(hours=24)

    assert get_refusal(pending_apply.result()) == (409, "proposal_expired")
    assert graph.writes == []
    assert fetch_proposal(applier, approved_id)["state"] == "expired"


def test_twenty_concurrent_applies_send_one_write(applier, approved_id, graph):
    responses = run_concurrently(*[partial(post_action, applier, approved_id, "apply")] * 20)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert len(graph.writes) == 1


def test_two_approved_proposals_on_one_campaign_send_one_write(member, owner, approved_id, campaign, graph):
    proposal_ids = [approved_id, submit_approved_proposal(member, owner, build_budget_body(campaign, 9000))]

    run_concurrently(*(partial(post_action, owner, proposal_id, "apply") for proposal_id in proposal_ids))

    assert len(graph.writes) == 1
    assert {fetch_proposal(owner, proposal_id)["state"] for proposal_id in proposal_ids} == {"applied", "out_of_date"}


def test_second_apply_on_a_campaign_is_refused_while_one_runs(member, owner, approved_id, campaign, suspend_apply):
    second_id = submit_approved_proposal(member, owner, build_pause_body(campaign))

    with suspend_apply(approved_id, "POST"):
        response = post_action(owner, second_id, "apply")

    assert get_refusal(response) == (409, "campaign_busy")


def test_approval_of_a_demoted_approver_is_not_applied(approver, applier, approved_id, graph):
    update_row(approver.membership, perms=["propose"])

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "approval_revoked")
    assert graph.writes == []
    assert fetch_proposal(applier, approved_id)["state"] == "waiting"


@pytest.mark.parametrize(
    ("role", "code", "expected_state"),
    [("approver", "approval_revoked", "waiting"), ("applier", "permission_denied", "approved")],
)
def test_access_lost_during_the_meta_read_sends_no_write(
    request, member, approved_id, suspend_apply, graph, role, code, expected_state
):
    with suspend_apply(approved_id, "GET") as pending_apply:
        update_row(request.getfixturevalue(role).membership, account_ids=[])

    assert pending_apply.result().json["code"] == code
    assert graph.writes == []
    assert fetch_proposal(member, approved_id)["state"] == expected_state


def test_database_refuses_to_change_the_approved_value(approved_id):
    with pytest.raises(DBAPIError, match="proposals_immutable_change"):
        db.session.execute(update(Proposal).values(after={"daily_budget_minor": 1}))
