from smtplib import SMTPRecipientsRefused

import pytest

from countersign.core.database import db
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import MAILED_KINDS
from countersign.notifications.tasks import deliver_digest, enqueue_digests
from tests.support.ad_factories import create_campaign
from tests.support.concurrency import run_concurrently
from tests.support.factories import update_row
from tests.support.notifications import list_inbox, set_preference
from tests.support.proposal_requests import build_pause_body, post_action, submit_proposal


@pytest.fixture
def collect_digests(approver, clock, mailer):
    """Advance the clock, run the periodic task, and return all mail that the approver has received."""

    def run_digest_task(minutes=5):
        clock.advance(minutes=minutes)
        enqueue_digests()
        return [message for message in mailer.messages if message.recipients == [approver.user.email]]

    return run_digest_task


def test_no_mail_before_five_minutes(waiting_id, collect_digests):
    assert collect_digests(minutes=4.9) == []


def test_unread_proposal_is_mailed_after_five_minutes(waiting_id, collect_digests):
    [digest] = collect_digests()

    assert digest.subject == "1 item needs you in Countersign"
    assert digest.body.startswith("Waiting for your approval\nTest campaign · Test account · Test Agency\n")


def test_several_proposals_share_one_digest(member, campaign, waiting_id, clock, collect_digests):
    clock.advance(minutes=3)
    submit_proposal(member, build_pause_body(campaign))

    collect_digests(minutes=2)

    assert [digest.subject for digest in collect_digests()] == ["2 items need you in Countersign"]


def test_read_notification_does_not_make_a_newer_one_due(
    member, approver, campaign, waiting_id, clock, collect_digests
):
    approver.client.post(f"/notifications/{list_inbox(approver)[0]['id']}/read")
    clock.advance(minutes=3)
    submit_proposal(member, build_pause_body(campaign))

    assert len(collect_digests(minutes=2)) == 0
    assert len(collect_digests(minutes=3)) == 1


def test_concurrent_tasks_mail_once(approver, waiting_id, clock, mailer):
    clock.advance(minutes=5)
    user_id = str(approver.user.id)

    run_concurrently(*[lambda: deliver_digest(user_id)] * 3)

    assert len(mailer.messages) == 1


def test_redelivered_task_mails_once(approver, waiting_id, clock, mailer):
    clock.advance(minutes=5)

    deliver_digest(str(approver.user.id))
    deliver_digest(str(approver.user.id))

    assert len(mailer.messages) == 1


def test_proposal_that_someone_else_decided_is_not_mailed(admin, waiting_id, collect_digests):
    post_action(admin, waiting_id, "approve")

    assert collect_digests() == []


@pytest.mark.parametrize("membership_change", [{"perms": ["propose"]}, {"account_ids": []}])
def test_member_who_can_no_longer_approve_is_not_mailed(approver, waiting_id, collect_digests, membership_change):
    update_row(approver.membership, **membership_change)

    assert collect_digests() == []


def test_disabled_kind_is_not_mailed(approver, waiting_id, collect_digests):
    set_preference(approver, "proposal_waiting", isMailEnabled=False)

    assert collect_digests() == []


def test_outcome_is_not_mailed(admin, approver, campaign, collect_digests):
    post_action(admin, submit_proposal(approver, build_pause_body(campaign)), "reject")

    assert collect_digests() == []


def test_digest_is_sent_after_an_smtp_outage(waiting_id, mailer, collect_digests):
    mailer.error = OSError("unreachable")
    collect_digests()
    mailer.error = None

    assert len(collect_digests(minutes=1)) == 1


def test_rejected_address_is_not_tried_again(approver, waiting_id, mailer, collect_digests):
    mailer.error = SMTPRecipientsRefused({approver.user.email: (550, b"No such user")})
    collect_digests()
    mailer.error = None

    assert collect_digests() == []


def test_campaign_name_is_escaped_once_in_html(member, graph, account, collect_digests):
    submit_proposal(member, build_pause_body(create_campaign(graph, account, name="<b>Q&A</b>")))

    [digest] = collect_digests()

    assert "&lt;b&gt;Q&amp;A&lt;/b&gt;" in digest.html


@pytest.mark.parametrize("kind", MAILED_KINDS)
def test_every_mailed_kind_has_a_description(organization, collect_digests, kind):
    notify_members(kind, org_id=organization.id, subject_id=organization.id)
    db.session.commit()

    [digest] = collect_digests()

    assert digest.body.splitlines()[0] != ""
