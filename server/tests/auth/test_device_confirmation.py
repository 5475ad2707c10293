"""The setting "Confirm new devices". Every client of the fixtures has signed in with only a password."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from countersign.auth.users import find_user_by_email
from countersign.organizations.members import create_organization
from countersign.proposals.decisions import approve_proposal
from tests.support.ad_factories import create_campaign
from tests.support.api_client import ApiClient
from tests.support.batch_requests import fetch_results, post_batch
from tests.support.factories import Member, create_member, create_signed_in_client, update_row
from tests.support.factories import create_organization as create_unprotected_organization
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    get_refusal,
    post_action,
    set_write_stop,
    submit_proposal,
)
from tests.support.sign_up import get_incorrect_code, get_last_code, post_login, post_verify
from tests.support.user_requests import post_confirmation, post_confirmation_code, post_reset, post_reset_confirm

REQUIRED = (403, "device_confirmation_required")


@pytest.fixture(autouse=True)
def enable_setting(organization):
    update_row(organization, confirm_new_devices=True)


@pytest.fixture
def confirm_device(mailer):
    def enter_mailed_code(member):
        post_confirmation(member.client)
        assert post_confirmation_code(member.client, get_last_code(mailer)).status_code == 204

    return enter_mailed_code


@pytest.fixture
def budget_id(member, campaign):
    return submit_proposal(member, build_budget_body(campaign))


@pytest.fixture
def pause_id(member, graph, account):
    return submit_proposal(member, build_pause_body(create_campaign(graph, account)))


@pytest.fixture
def approved_budget_id(approver, budget_id, confirm_device):
    confirm_device(approver)
    post_action(approver, budget_id, "approve")
    return budget_id


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


def sign_in_again(member):
    return Member(member.user, member.membership, create_signed_in_client(member.user))


def lift_stop(admin):
    stopped_at = set_write_stop(admin).json["stoppedAt"]
    body = {"writeStopped": False, "stoppedAt": stopped_at}
    return admin.client.post(f"/orgs/{admin.membership.org_id}/stop", json=body)


def get_session_id(member):
    return member.client.get("/me/devices").json["items"][0]["id"]


def test_new_organization_has_the_setting(user):
    assert create_organization("Northwind", user).confirm_new_devices


def test_approval_needs_confirmation(approver, budget_id):
    assert get_refusal(post_action(approver, budget_id, "approve")) == REQUIRED


@pytest.mark.parametrize("action", ["apply", "allow-assistant-apply"])
def test_apply_needs_confirmation(applier, approved_budget_id, graph, action):
    assert get_refusal(post_action(applier, approved_budget_id, action)) == REQUIRED
    assert graph.writes == []


@pytest.mark.parametrize("action", ["approve", "apply"])
def test_batch_with_another_change_beside_a_pause_needs_confirmation(admin, budget_id, pause_id, action):
    assert get_refusal(post_batch(admin, action, [pause_id, budget_id])) == REQUIRED


def test_proposal_created_after_the_check_is_not_approved(owner, campaign, monkeypatch):
    """The client chooses a proposal's id, so it can request the approval before the creation."""
    body = build_budget_body(campaign)

    def approve_after_concurrent_creation(user_id, proposal_id):
        with ThreadPoolExecutor() as executor:
            executor.submit(submit_proposal, owner, body).result()
        return approve_proposal(user_id, proposal_id)

    monkeypatch.setattr("countersign.api.proposals.approve_proposal", approve_after_concurrent_creation)

    assert post_action(owner, body["id"], "approve").status_code == 404


def test_lifting_the_stop_needs_confirmation(admin):
    assert get_refusal(lift_stop(admin)) == REQUIRED


def test_setting_the_stop_needs_no_confirmation(admin):
    assert set_write_stop(admin).json["writeStopped"]


def test_pause_needs_no_confirmation(approver, applier, pause_id):
    post_action(approver, pause_id, "approve")

    assert post_action(applier, pause_id, "apply").json["state"] == "applied"


@pytest.mark.parametrize("action", ["approve", "apply"])
def test_batch_of_pauses_needs_no_confirmation(admin, pause_id, action):
    assert post_batch(admin, action, [pause_id]).status_code == 201


def test_batch_that_skips_every_change_except_a_pause_needs_no_confirmation(admin, budget_id, pause_id):
    response = post_batch(admin, "approve", [pause_id, budget_id], skippedProposalIds=[budget_id])

    assert response.status_code == 201
    assert fetch_results(admin, response.json["id"]) == {pause_id: "succeeded", budget_id: "batch_item_skipped"}


def test_rejection_needs_no_confirmation(approver, budget_id):
    assert post_action(approver, budget_id, "reject").json["state"] == "rejected"


def test_member_without_the_permission_is_not_asked_for_a_code(applier, budget_id):
    assert get_refusal(post_action(applier, budget_id, "approve")) == (403, "permission_denied")


def test_member_without_the_account_gets_404(organization, budget_id):
    limited_approver = create_member(organization, "approver", account_ids=[])

    assert post_action(limited_approver, budget_id, "approve").status_code == 404


def test_confirmed_device_applies(applier, approved_budget_id, confirm_device):
    confirm_device(applier)

    assert post_action(applier, approved_budget_id, "apply").json["state"] == "applied"


def test_confirmed_device_lifts_the_stop(admin, confirm_device):
    confirm_device(admin)

    assert lift_stop(admin).status_code == 200


def test_confirmation_covers_no_other_device(admin, confirm_device):
    confirm_device(admin)

    assert get_refusal(lift_stop(sign_in_again(admin))) == REQUIRED


def test_code_of_another_device_is_refused(admin, mailer):
    other_device = sign_in_again(admin)
    post_confirmation(admin.client)

    response = post_confirmation_code(other_device.client, get_last_code(mailer))

    assert get_refusal(response) == (404, "code_request_not_found")


def test_incorrect_code_confirms_nothing(admin, mailer):
    post_confirmation(admin.client)

    post_confirmation_code(admin.client, get_incorrect_code(mailer))

    assert get_refusal(lift_stop(admin)) == REQUIRED


def test_repeated_confirmation_succeeds(admin, mailer, confirm_device):
    confirm_device(admin)

    assert post_confirmation_code(admin.client, get_last_code(mailer)).status_code == 204


def test_second_request_within_a_minute_is_refused(admin):
    post_confirmation(admin.client)

    assert get_refusal(post_confirmation(admin.client)) == (429, "resend_too_soon")


def test_device_can_be_confirmed_days_after_an_unused_code(admin, clock, confirm_device):
    post_confirmation(admin.client)
    clock.advance(days=2)

    confirm_device(admin)

    assert lift_stop(admin).status_code == 200


def test_new_sessions_give_no_more_codes(admin):
    status_codes = [post_confirmation(sign_in_again(admin).client).status_code for _ in range(7)]

    assert status_codes == [200] * 6 + [429]


def test_mail_outage_is_reported(admin, mailer):
    mailer.error = TimeoutError()

    assert get_refusal(post_confirmation(admin.client)) == (503, "mail_unavailable")


def test_code_of_a_reset_counts(app, anonymous_client, admin, mailer):
    reset_id = post_reset(anonymous_client, admin.user.email).json["resetId"]
    access_token = post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer)).json["accessToken"]

    assert lift_stop(Member(admin.user, admin.membership, ApiClient(app, access_token))).status_code == 200


def test_code_of_a_sign_up_counts(app, anonymous_client, organization, sign_up_id, mailer):
    session = post_verify(anonymous_client, sign_up_id, get_last_code(mailer)).json
    admin = create_member(organization, "admin", find_user_by_email(session["user"]["email"]))
    admin.client = ApiClient(app, session["accessToken"])

    assert lift_stop(admin).status_code == 200


@pytest.mark.parametrize(
    ("role", "is_offered"), [("admin", True), ("approver", True), ("applier", True), ("member", False)]
)
def test_sign_in_offers_the_code_to_those_who_need_it(anonymous_client, organization, user, role, is_offered):
    create_member(organization, role, user)

    assert post_login(anonymous_client).json["shouldConfirmDevice"] is is_offered


def test_sign_in_offers_no_code_without_the_setting(anonymous_client, user):
    create_member(create_unprotected_organization(), "owner", user)

    assert not post_login(anonymous_client).json["shouldConfirmDevice"]


def test_operator_lists_the_sessions_of_a_user(admin, run_command):
    output = run_command("list-sessions", "--email", admin.user.email).output

    assert output.startswith(get_session_id(admin))
    assert output.endswith("unconfirmed  'Test Phone'\n")


def test_operator_confirms_a_session(admin, run_command):
    run_command("confirm-session", "--email", admin.user.email, "--session", get_session_id(admin))

    assert lift_stop(admin).status_code == 200


def test_operator_cannot_confirm_the_session_of_another_user(admin, member, run_command):
    result = run_command("confirm-session", "--email", member.user.email, "--session", get_session_id(admin))

    assert "has no active session" in result.output
