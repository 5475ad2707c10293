import pytest

from countersign.ad_accounts.models import AdAccount
from countersign.proposals.tasks import recover_applies
from tests.support.ad_factories import cache_campaign, create_business_manager
from tests.support.factories import create_member, create_organization, save_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    get_refusal,
    post_action,
    submit_approved_proposal,
)


@pytest.fixture
def pause_id(member, approver, campaign):
    return submit_approved_proposal(member, approver, build_pause_body(campaign))


@pytest.fixture
def send_unconfirmed_budget(applier, approved_id, graph):
    def send_budget():
        graph.add_fault(method="POST", error="server_error")
        assert post_action(applier, approved_id, "apply").json["state"] == "applying"

    return send_budget


def test_pause_waits_for_the_edit_interval(applier, pause_id, send_unconfirmed_budget, clock):
    send_unconfirmed_budget()
    clock.advance(seconds=10)

    response = post_action(applier, pause_id, "apply")

    assert get_refusal(response) == (409, "campaign_busy")
    assert response.json["details"]["retryAfterSeconds"] == 20


def test_pause_is_sent_after_the_edit_interval(applier, pause_id, send_unconfirmed_budget, clock):
    send_unconfirmed_budget()
    clock.advance(seconds=30)

    assert post_action(applier, pause_id, "apply").json["state"] == "applied"


def test_pause_is_out_of_date_if_the_budget_took_effect(
    member, applier, campaign, pause_id, send_unconfirmed_budget, graph, clock
):
    send_unconfirmed_budget()
    graph.edit_object(campaign.external_id, daily_budget=7000)
    clock.advance(seconds=30)

    assert get_refusal(post_action(applier, pause_id, "apply")) == (409, "proposal_out_of_date")
    assert fetch_proposal(member, pause_id)["canProposeAgain"] is True


def test_budget_is_still_verified_after_the_pause(
    applier, campaign, approved_id, pause_id, send_unconfirmed_budget, graph, clock
):
    send_unconfirmed_budget()
    clock.advance(seconds=30)
    post_action(applier, pause_id, "apply")
    graph.edit_object(campaign.external_id, daily_budget=7000)
    clock.advance(minutes=1)

    recover_applies()

    assert fetch_proposal(applier, approved_id)["state"] == "applied"


def test_other_change_waits_for_the_confirmation(member, approver, applier, campaign, send_unconfirmed_budget, clock):
    other_id = submit_approved_proposal(member, approver, build_budget_body(campaign, 6000))
    send_unconfirmed_budget()
    clock.advance(minutes=5)

    assert get_refusal(post_action(applier, other_id, "apply")) == (409, "campaign_busy")


def test_other_organization_pauses_after_the_edit_interval(account, campaign, send_unconfirmed_budget, graph, clock):
    organization = create_organization("Other Agency")
    other_owner = create_member(organization, "owner")
    other_account = save_row(
        AdAccount(
            org_id=organization.id,
            bm_id=create_business_manager(graph, organization).id,
            external_id=account.external_id,
            name=account.name,
            currency=account.currency,
            currency_offset=account.currency_offset,
            timezone_name=account.timezone_name,
        )
    )
    body = build_pause_body(cache_campaign(other_account, campaign.external_id))
    pause_id = submit_approved_proposal(other_owner, other_owner, body)
    send_unconfirmed_budget()
    clock.advance(seconds=30)

    assert post_action(other_owner, pause_id, "apply").json["state"] == "applied"
