import re
from functools import partial
from smtplib import SMTPRecipientsRefused
from uuid import uuid4

import pytest

from countersign.organizations.access import find_membership
from countersign.organizations.invitations import list_organization_invitations
from countersign.organizations.tasks import deliver_invitations, prune_invitations
from tests.support.concurrency import run_concurrently
from tests.support.console import Browser, get_text, read_hidden_fields, sign_in, sign_in_user
from tests.support.factories import PASSWORD, create_user
from tests.support.sign_up import EMAIL, get_last_code


@pytest.fixture
def invitee(app):
    return create_user(email=EMAIL, name="Dana Cole")


def post_invitations(actor, emails=EMAIL, **overrides):
    fields = {"emails": emails, "role": "approver", "account_access": "all"} | overrides
    return sign_in(actor).post("/members/invitations", follow_redirects=True, **fields)


def get_link_path(mailer):
    return re.search(r"http://localhost:8000(/console/\S+)", mailer.messages[-1].body)[1]


def test_each_address_gets_one_mail(admin, mailer):
    post_invitations(admin, "Ana@Example.com, ana@example.com, bo@example.com")

    assert [message.recipients for message in mailer.messages] == [["ana@example.com"], ["bo@example.com"]]


def test_html_part_has_the_link_of_the_text_part(admin, mailer):
    post_invitations(admin)

    assert get_link_path(mailer) in mailer.messages[-1].html


def test_mistyped_address_is_named(admin):
    text = get_text(post_invitations(admin, "ana@example.com, bo.example.com, cy@"))

    assert "Correct or remove: “bo.example.com”, “cy@”" in text


def test_list_with_a_mistyped_address_invites_nobody(admin, mailer):
    post_invitations(admin, "ana@example.com, bo.example.com, cy@")

    assert mailer.messages == []


def test_result_lists_the_invited_addresses(admin):
    text = get_text(post_invitations(admin, "Ana@Example.com, Bo Lee <bo@example.com>"))

    assert "Created 2 invitations: ana@example.com, bo@example.com." in text


def test_result_of_long_addresses_fits_the_session_cookie(admin):
    emails = " ".join(f"{uuid4().hex}{uuid4().hex}@{uuid4().hex}.example.com" for _ in range(50))

    response = sign_in(admin).post("/members/invitations", emails=emails, role="member", account_access="all")

    assert len(response.headers["Set-Cookie"]) < 4096


def test_member_form_names_the_invitations_that_a_demotion_revokes(owner, admin):
    post_invitations(admin)

    text = get_text(sign_in(owner).get(f"/members/{admin.user.id}"))

    assert f"saving revokes the pending invitations that {admin.user.name} sent: {EMAIL}." in text


def test_removal_dialog_names_the_invitations_that_it_revokes(owner, admin):
    post_invitations(admin)

    assert f"they sent will be revoked: {EMAIL}." in get_text(sign_in(owner).get(f"/members/{admin.user.id}"))


def test_leave_dialog_names_the_invitations_that_it_revokes(owner, admin):
    post_invitations(admin)

    assert f"you sent will be revoked: {EMAIL}." in get_text(sign_in(admin).get("/settings"))


def test_member_form_omits_the_invitations_of_other_admins(owner, admin):
    post_invitations(owner)

    assert "pending invitations" not in get_text(sign_in(owner).get(f"/members/{admin.user.id}"))


def test_demotion_is_refused_if_its_page_did_not_name_an_invitation(owner, admin):
    browser, path = sign_in(owner), f"/members/{admin.user.id}"
    hidden_fields = read_hidden_fields(browser.get(path))
    post_invitations(admin)

    response = browser.post(path, role="member", account_access="all", **hidden_fields)

    assert response.status_code == 422
    assert f"{admin.user.name} sent: {EMAIL}." in get_text(response)


def test_more_than_50_addresses_are_refused(admin):
    assert post_invitations(admin, " ".join(f"user{index}@example.com" for index in range(51))).status_code == 422


def test_daily_limit_refuses_further_invitations(admin):
    emails = " ".join(f"user{index}@example.com" for index in range(50))
    for _ in range(4):
        post_invitations(admin, emails)

    assert "Too many attempts" in get_text(post_invitations(admin))


def test_existing_member_is_skipped(admin, member, mailer):
    assert "Skipped 1 existing member" in get_text(post_invitations(admin, member.user.email))
    assert mailer.messages == []


def test_nobody_can_be_invited_as_an_owner(owner):
    assert post_invitations(owner, role="owner").status_code == 422


def test_accepting_grants_the_invited_access(admin, invitee, account, mailer):
    post_invitations(admin, account_access="selected", account_ids=[account.id])

    sign_in_user(invitee).post(f"{get_link_path(mailer)}/accept")

    membership = find_membership(invitee.id, account.org_id)
    assert membership.role == "approver"
    assert membership.account_ids == [account.id]


def test_new_user_returns_to_the_invitation_after_sign_up(admin, mailer):
    post_invitations(admin)
    link_path, browser = get_link_path(mailer), Browser()

    response = browser.post(f"/console/sign-up?next={link_path}", name="Dana Cole", email=EMAIL, password=PASSWORD)
    response = browser.post(response.location, code=get_last_code(mailer), follow_redirects=True)

    assert "Join Test Agency" in get_text(response)


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("post", "/accept"), ("post", "/decline")])
def test_link_gives_404_to_another_address(admin, mailer, method, suffix):
    post_invitations(admin)

    response = getattr(sign_in_user(create_user()), method)(get_link_path(mailer) + suffix)

    assert response.status_code == 404
    assert "Test Agency" not in response.text


def test_invitation_cannot_be_used_again_after_a_removal(admin, invitee, mailer):
    post_invitations(admin)
    browser = sign_in_user(invitee)
    browser.post(f"{get_link_path(mailer)}/accept")
    sign_in(admin).post(f"/members/{invitee.id}/remove")

    assert browser.post(f"{get_link_path(mailer)}/accept").status_code == 404


def test_only_one_of_two_concurrent_acceptances_succeeds(admin, invitee, mailer):
    post_invitations(admin)
    requests = [partial(sign_in_user(invitee).post, f"{get_link_path(mailer)}/accept") for _ in range(2)]

    assert sorted(response.status_code for response in run_concurrently(*requests)) == [302, 404]


def test_expired_invitation_is_refused(admin, invitee, organization, mailer, clock):
    post_invitations(admin)
    clock.advance(days=7, seconds=1)

    response = sign_in_user(invitee).post(f"{get_link_path(mailer)}/accept", follow_redirects=True)

    assert "This invitation has expired" in get_text(response)
    assert find_membership(invitee.id, organization.id) is None


def test_resend_renews_an_expired_invitation(admin, invitee, organization, mailer, clock):
    post_invitations(admin)
    clock.advance(days=8)

    sign_in(admin).post(f"/members/invitations/{list_organization_invitations(organization.id)[0].id}/resend")
    sign_in_user(invitee).post(f"{get_link_path(mailer)}/accept")

    assert len(mailer.messages) == 2
    assert find_membership(invitee.id, organization.id).role == "approver"


def test_revoked_invitation_is_refused(admin, invitee, organization, mailer):
    post_invitations(admin)

    sign_in(admin).post(f"/members/invitations/{list_organization_invitations(organization.id)[0].id}/revoke")

    assert sign_in_user(invitee).post(f"{get_link_path(mailer)}/accept").status_code == 404


def test_declining_deletes_the_invitation(admin, invitee, organization, mailer):
    post_invitations(admin)

    sign_in_user(invitee).post(f"{get_link_path(mailer)}/decline")

    assert list_organization_invitations(organization.id) == []


@pytest.mark.parametrize("suffix", ["", "/remove"])
def test_invitations_are_revoked_when_their_sender_stops_being_an_admin(owner, admin, organization, suffix):
    post_invitations(admin, role="admin")

    sign_in(owner).post(f"/members/{admin.user.id}{suffix}", role="member", account_access="all")

    assert list_organization_invitations(organization.id) == []


def test_mail_outage_is_shown_as_a_delay(admin, mailer, clock):
    mailer.error = ConnectionRefusedError()
    post_invitations(admin)
    clock.advance(minutes=5)

    assert "Email delayed, retrying" in get_text(sign_in(admin).get("/members"))


def test_invitation_is_mailed_once_after_an_outage(admin, mailer, clock):
    mailer.error = ConnectionRefusedError()
    post_invitations(admin)
    clock.advance(minutes=5)
    mailer.error = None

    deliver_invitations.delay()
    deliver_invitations.delay()

    assert [message.recipients for message in mailer.messages] == [[EMAIL]]


def test_rejected_address_is_shown(admin, mailer):
    mailer.error = SMTPRecipientsRefused({EMAIL: (550, b"No such user")})

    assert "Address rejected" in get_text(post_invitations(admin))


def test_invitation_is_pruned_30_days_after_its_expiry(admin, organization, clock):
    post_invitations(admin)
    clock.advance(days=38)

    prune_invitations.delay()

    assert list_organization_invitations(organization.id) == []
