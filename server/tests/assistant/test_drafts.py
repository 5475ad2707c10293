from functools import partial

import pytest

from tests.fakes.assistant_model import build_call
from tests.support.ad_factories import create_account, create_ad_set, create_campaign
from tests.support.assistant_requests import (
    ask_question,
    ask_with_calls,
    build_budget_call,
    build_plan_call,
    create_budget_draft,
    list_messages,
    post_draft,
)
from tests.support.concurrency import run_concurrently
from tests.support.image_requests import upload_image
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    get_refusal,
    post_action,
    set_write_stop,
    submit_approved_proposal,
)


@pytest.fixture
def draft(member, campaign):
    return create_budget_draft(member, campaign)


@pytest.fixture
def approved_id(member, approver, draft):
    return post_action(approver, post_draft(member, draft).json["id"], "approve").json["id"]


def count_waiting(member):
    return member.client.get("/proposals/counts", query_string={"orgId": member.membership.org_id}).json["waiting"]


def post_edited_draft(member, draft, body):
    return member.client.post(f"/assistant/drafts/{draft['id']}/send-edited", json=body)


def post_assistant_apply(applier, proposal_id):
    return post_action(applier, proposal_id, "allow-assistant-apply")


def test_draft_has_the_values_of_the_server(member, model, campaign):
    model.script([build_budget_call(campaign, 70.1)], ["I lowered it from $900 to $1."])

    [draft] = ask_question(member)["drafts"]

    assert draft["before"] == {"dailyBudgetMinor": 5000}
    assert draft["after"] == {"dailyBudgetMinor": 7010}


def test_unsent_draft_is_no_proposal(member, draft):
    assert draft["proposalId"] is None
    assert count_waiting(member) == 0


@pytest.mark.parametrize(("daily_budget", "expected"), [(7000, [7000]), (7000.5, [])])
def test_amount_follows_the_unit_of_the_currency(member, graph, organization, daily_budget, expected):
    campaign = create_campaign(graph, create_account(graph, organization, currency="JPY"), daily_budget=5000)

    drafts = ask_with_calls(member, build_budget_call(campaign, daily_budget))["drafts"]

    assert [draft["after"]["dailyBudgetMinor"] for draft in drafts] == expected


def test_later_draft_of_the_same_change_replaces_the_earlier(member, campaign):
    [draft] = ask_with_calls(member, build_budget_call(campaign, 60), build_budget_call(campaign, 80))["drafts"]

    assert draft["after"] == {"dailyBudgetMinor": 8000}


def test_sending_creates_a_waiting_assistant_proposal(member, draft):
    proposal = post_draft(member, draft).json

    assert proposal["state"] == "waiting"
    assert proposal["source"] == "assistant"
    assert proposal["after"] == draft["after"]
    assert proposal["proposedBy"]["id"] == str(member.user.id)


def test_sending_writes_nothing_to_meta(member, graph, draft):
    post_draft(member, draft)

    assert graph.writes == []


def test_sent_draft_links_to_its_proposal(member, draft):
    proposal = post_draft(member, draft).json

    assert list_messages(member)["items"][0]["drafts"] == [draft | {"proposalId": proposal["id"], "canSend": False}]


@pytest.mark.parametrize(("status", "change_type"), [("ACTIVE", "pause"), ("PAUSED", "resume")])
def test_status_draft_can_be_sent(member, graph, account, status, change_type):
    campaign = create_campaign(graph, account, status=status)
    call = build_call("draft_status_change", campaign_id=campaign.id, type=change_type, reason="Season")
    [draft] = ask_with_calls(member, call)["drafts"]

    assert post_draft(member, draft).json["type"] == change_type


def test_ad_set_budget_draft_targets_the_ad_set(member, graph, account):
    campaign = create_campaign(graph, account, daily_budget=None)
    ad_set = create_ad_set(graph, campaign, daily_budget=4000)
    [draft] = ask_with_calls(member, build_budget_call(campaign, ad_set_id=ad_set.id))["drafts"]

    proposal = post_draft(member, draft).json

    assert proposal["adSetId"] == str(ad_set.id)
    assert proposal["before"] == {"dailyBudgetMinor": 4000}


def test_concurrent_sends_create_one_proposal(member, draft):
    responses = run_concurrently(*[partial(post_draft, member, draft)] * 3)

    assert {response.json["id"] for response in responses} == {draft["id"]}
    assert count_waiting(member) == 1


def test_stale_draft_is_refused_with_the_current_value(member, graph, campaign, draft):
    graph.edit_object(campaign.external_id, daily_budget=9000)

    response = post_draft(member, draft)

    assert get_refusal(response) == (409, "campaign_changed")
    assert response.json["details"]["dailyBudgetMinor"] == 9000


@pytest.fixture
def refused_draft(member, graph, campaign, draft):
    """A draft from 5000 to 7000, whose sending was refused because Meta has 3000."""
    graph.edit_object(campaign.external_id, daily_budget=3000)
    post_draft(member, draft)
    return member.client.get(f"/assistant/drafts/{draft['id']}").json


def test_refused_draft_shows_the_current_budget(refused_draft):
    assert refused_draft["before"] == {"dailyBudgetMinor": 3000}


def test_refused_draft_needs_confirmation_by_the_current_budget(refused_draft):
    assert refused_draft["needsConfirmation"] is True


def test_refused_draft_can_be_sent_again(member, refused_draft):
    assert post_draft(member, refused_draft).json["before"] == {"dailyBudgetMinor": 3000}


def test_card_with_the_earlier_budget_is_still_refused(member, refused_draft):
    response = member.client.post(f"/assistant/drafts/{refused_draft['id']}/send", json={"shownBudgetMinor": 5000})

    assert get_refusal(response) == (409, "campaign_changed")


def test_colleague_cannot_send_a_draft(owner, draft):
    assert post_draft(owner, draft).status_code == 404


def test_edited_draft_is_proposed_once_with_the_edited_values(member, campaign, draft):
    post_edited_draft(member, draft, build_budget_body(campaign, 6500))

    proposal = post_draft(member, draft).json

    assert proposal["after"] == {"dailyBudgetMinor": 6500}
    assert proposal["source"] == "assistant"
    assert count_waiting(member) == 1


def test_edit_follows_the_budget_rules(member, campaign, draft):
    assert get_refusal(post_edited_draft(member, draft, build_budget_body(campaign, 50001))) == (422, "budget_too_high")


def test_edit_cannot_change_the_type(member, campaign, draft):
    assert get_refusal(post_edited_draft(member, draft, build_pause_body(campaign))) == (422, "draft_target_changed")


def test_clearing_the_chat_keeps_the_proposal(member, approved_id):
    member.client.delete("/assistant/messages", query_string={"orgId": member.membership.org_id})

    assert fetch_proposal(member, approved_id)["state"] == "approved"


def test_applier_is_offered_to_allow_the_apply(applier, approved_id):
    assert "allow_assistant_apply" in fetch_proposal(applier, approved_id)["allowedActions"]


def test_allowing_applies_the_proposal(applier, graph, campaign, approved_id):
    proposal = post_assistant_apply(applier, approved_id).json

    assert proposal["state"] == "applied"
    assert proposal["assistantApplyAllowed"] is True
    assert len(graph.writes) == 1
    assert graph.campaigns[campaign.external_id].daily_budget == 7000


def test_timeline_names_who_allowed_the_apply(applier, approved_id):
    proposal = post_assistant_apply(applier, approved_id).json

    actors = [event["actor"]["id"] for event in proposal["timeline"] if event["kind"] == "assistant_apply_allowed"]
    assert actors == [str(applier.user.id)]


def test_concurrent_permissions_write_once(applier, graph, approved_id):
    run_concurrently(*[partial(post_assistant_apply, applier, approved_id)] * 3)

    assert len(graph.writes) == 1


def test_waiting_proposal_cannot_be_allowed(owner, graph, member, draft):
    response = post_assistant_apply(owner, post_draft(member, draft).json["id"])

    assert get_refusal(response) == (409, "proposal_state_changed")
    assert graph.writes == []


def test_proposal_of_a_user_cannot_be_allowed(owner, graph, campaign):
    response = post_assistant_apply(owner, submit_approved_proposal(owner, owner, build_pause_body(campaign)))

    assert get_refusal(response) == (409, "not_assistant_proposal")
    assert graph.writes == []


def test_stop_refuses_the_permission(owner, graph, approved_id):
    set_write_stop(owner)

    assert get_refusal(post_assistant_apply(owner, approved_id)) == (409, "writes_stopped")
    assert fetch_proposal(owner, approved_id)["assistantApplyAllowed"] is False
    assert graph.writes == []


def test_allowed_proposal_is_still_compared_with_its_baseline(applier, graph, campaign, approved_id):
    graph.edit_object(campaign.external_id, daily_budget=9000)

    assert get_refusal(post_assistant_apply(applier, approved_id)) == (409, "proposal_out_of_date")
    assert graph.writes == []


def test_plan_with_a_photo_becomes_a_paused_campaign(member, approver, applier, graph, account, model):
    image_id = upload_image(member)
    model.script([build_plan_call(graph, account, image_id)])
    [draft] = ask_question(member, imageId=image_id)["drafts"]
    proposal_id = post_action(approver, post_draft(member, draft).json["id"], "approve").json["id"]
    assert graph.writes == []

    post_assistant_apply(applier, proposal_id)

    [campaign] = graph.campaigns.values()
    assert campaign.name == "Winter launch"
    assert campaign.status == "PAUSED"
    assert campaign.daily_budget == 4000


def test_plan_cannot_use_the_photo_of_another_user(member, owner, graph, account, model):
    reply = ask_with_calls(member, build_plan_call(graph, account, upload_image(owner)))

    assert reply["drafts"] == []
    assert model.list_tool_results()[0]["issues"][0]["code"] == "image_unavailable"
