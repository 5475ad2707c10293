import pytest

from tests.support.ad_factories import create_account, create_campaign
from tests.support.factories import update_row
from tests.support.proposal_requests import build_pause_body, post_action, submit_proposal


def fetch_page(viewer, state_group, **query):
    query = {"orgId": viewer.membership.org_id, "stateGroup": state_group, **query}
    return viewer.client.get("/proposals", query_string=query).json


def list_ids(viewer, state_group, **query):
    return [proposal["id"] for proposal in fetch_page(viewer, state_group, **query)["items"]]


def fetch_counts(viewer):
    return viewer.client.get(f"/proposals/counts?orgId={viewer.membership.org_id}").json


@pytest.fixture
def other_account_proposal_id(owner, graph, organization):
    return submit_proposal(owner, build_pause_body(create_campaign(graph, create_account(graph, organization))))


def test_each_state_is_in_one_group(member, campaign, waiting_id, approved_id):
    withdrawn_id = submit_proposal(member, build_pause_body(campaign))
    post_action(member, withdrawn_id, "withdraw")

    groups = [list_ids(member, state_group) for state_group in ("waiting", "to_apply", "decided")]

    assert groups == [[waiting_id], [approved_id], [withdrawn_id]]


def test_list_moves_a_due_proposal_to_decided(member, waiting_id, clock):
    clock.advance(hours=24)

    assert list_ids(member, "waiting") == []
    assert list_ids(member, "decided") == [waiting_id]


def test_waiting_pages_run_from_the_nearest_expiry(member, campaign):
    ids_by_hours = {
        hours: submit_proposal(member, build_pause_body(campaign, expiresInHours=hours)) for hours in (5, 1, 3)
    }

    first_page = fetch_page(member, "waiting", limit=2)
    last_page = fetch_page(member, "waiting", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [proposal["id"] for proposal in first_page["items"] + last_page["items"]]
    assert listed_ids == [ids_by_hours[1], ids_by_hours[3], ids_by_hours[5]]
    assert last_page["nextCursor"] is None


def test_invalid_cursor_is_refused(member):
    assert fetch_page(member, "waiting", cursor="abc")["code"] == "invalid_cursor"


def test_list_follows_the_scope(member, account, waiting_id, other_account_proposal_id):
    update_row(member.membership, scope_account_ids=[account.id])

    assert list_ids(member, "waiting") == [waiting_id]


def test_list_of_all_accounts_ignores_the_scope(member, account, waiting_id, other_account_proposal_id):
    update_row(member.membership, scope_account_ids=[account.id])

    assert list_ids(member, "waiting", allAccounts=True) == [waiting_id, other_account_proposal_id]


def test_counts_report_proposals_outside_the_scope(member, account, approved_id, other_account_proposal_id):
    update_row(member.membership, scope_account_ids=[account.id])

    expected = {"waiting": 0, "toApply": 1, "waitingInOtherAccounts": 1, "toApplyInOtherAccounts": 0}
    assert fetch_counts(member) == expected


def test_inaccessible_account_is_not_listed(member, account, other_account_proposal_id):
    update_row(member.membership, account_ids=[account.id])

    assert list_ids(member, "waiting", allAccounts=True) == []


def test_inaccessible_account_is_not_counted(member, account, other_account_proposal_id):
    update_row(member.membership, account_ids=[account.id])

    assert set(fetch_counts(member).values()) == {0}
