from tests.support.factories import update_row
from tests.support.proposal_requests import post_action, submit_approved_proposal, submit_proposal


def fetch_options(member, account):
    return member.client.get(f"/accounts/{account.id}/plan-options").json


def list_names(assets):
    return [asset["name"] for asset in assets]


def test_second_form_uses_the_cached_options(member, admin, body, account, graph):
    fetch_options(member, account)
    graph.requests.clear()

    assert list_names(fetch_options(admin, account)["pages"]) == ["Brand page"]
    assert graph.requests == []


def test_proposal_uses_the_options_of_its_form(member, body, account, graph):
    fetch_options(member, account)
    graph.requests.clear()

    submit_proposal(member, body)

    assert graph.requests == []


def test_options_are_read_again_after_15_minutes(member, body, account, graph, clock):
    fetch_options(member, account)
    graph.add_page(account.external_id, "Second page")
    clock.advance(minutes=15)

    assert list_names(fetch_options(member, account)["pages"]) == ["Brand page", "Second page"]


def test_retry_finds_the_first_pixel_at_once(member, account, graph):
    graph.add_page(account.external_id)
    fetch_options(member, account)
    graph.add_pixel(account.external_id, "Web shop")

    assert list_names(fetch_options(member, account)["pixels"]) == ["Web shop"]


def test_page_that_is_newer_than_the_cache_can_be_proposed(member, body, account, graph):
    fetch_options(member, account)
    body["after"]["pageId"] = graph.add_page(account.external_id, "Second page")

    assert member.client.post("/proposals", json=body).status_code == 201


def test_new_account_offers_the_pages_that_the_system_user_can_advertise(member, account, graph):
    graph.add_user_page("New client")
    graph.add_user_page("Reports only", tasks=("ANALYZE",))

    assert list_names(fetch_options(member, account)["pages"]) == ["New client"]


def test_limited_member_is_not_offered_the_pages_of_other_clients(member, account, graph):
    graph.add_user_page("Other client")
    update_row(member.membership, account_ids=[account.id])

    assert fetch_options(member, account)["pages"] == []


def test_account_with_pages_offers_no_other_page(member, body, account, graph):
    graph.add_user_page("Other client")

    assert list_names(fetch_options(member, account)["pages"]) == ["Brand page"]


def test_plan_is_applied_in_a_new_account(member, owner, body, account, graph):
    graph.accounts[account.external_id].promote_pages.clear()
    graph.accounts[account.external_id].instagram_accounts.clear()
    body["after"]["pageId"] = graph.add_user_page("New client")
    body["after"]["instagramUserId"] = graph.add_connected_instagram_account(account.external_id, "new.client")

    proposal_id = submit_approved_proposal(member, owner, body)

    assert post_action(owner, proposal_id, "apply").json["state"] == "applied"
