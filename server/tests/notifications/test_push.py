import pytest

from countersign.core.database import db
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import NotificationKind
from countersign.notifications.push import SocketPushSender
from countersign.notifications.tasks import deliver_pushes
from tests.support.concurrency import run_concurrently
from tests.support.factories import update_row
from tests.support.notifications import list_inbox, list_pushable, set_preference
from tests.support.proposal_requests import build_pause_body, post_action, submit_proposal
from tests.support.sockets import connect_socket, receive_events


@pytest.fixture
def undelivered_id(team, member, campaign, push_sender):
    """A waiting proposal that was created while the PushSender was unreachable."""
    push_sender.error = ConnectionError("unreachable")
    proposal_id = submit_proposal(member, build_pause_body(campaign))
    push_sender.error = None
    return proposal_id


def test_payload_has_only_ids(approver, organization, waiting_id, push_sender):
    [push] = [push for push in push_sender.pushes if push.user_id == approver.user.id]

    notification_id = list_inbox(approver)[0]["id"]
    assert push.payload == {"notificationId": notification_id, "orgId": str(organization.id), "subjectId": waiting_id}


def test_rollback_discards_the_notification(member, organization, push_sender):
    notify_members(NotificationKind.STOP_LIFTED, org_id=organization.id, subject_id=organization.id)

    db.session.rollback()
    db.session.commit()

    assert list_inbox(member) == []
    assert push_sender.pushes == []


def test_redelivered_task_sends_no_duplicate(waiting_id, list_notified_roles):
    deliver_pushes()

    assert list_notified_roles("proposal_waiting") == ["admin", "approver", "owner"]


def test_concurrent_tasks_send_each_pending_push_once(undelivered_id, list_notified_roles):
    run_concurrently(deliver_pushes, deliver_pushes, deliver_pushes)

    assert list_notified_roles("proposal_waiting") == ["admin", "approver", "owner"]


def test_late_push_is_dropped_once_the_proposal_is_decided(member, undelivered_id, list_notified_roles):
    post_action(member, undelivered_id, "withdraw")

    deliver_pushes()

    assert list_notified_roles("proposal_waiting") == []


def test_late_push_is_dropped_once_the_account_is_inaccessible(approver, undelivered_id, list_notified_roles):
    update_row(approver.membership, account_ids=[])

    deliver_pushes()

    assert list_notified_roles("proposal_waiting") == ["admin", "owner"]


def test_disabled_kind_reaches_only_the_inbox(member, approver, campaign, push_sender):
    set_preference(approver, "proposal_waiting", isPushEnabled=False)

    submit_proposal(member, build_pause_body(campaign))

    assert push_sender.pushes == []
    assert list_pushable(approver) == []
    assert len(list_inbox(approver)) == 1


def test_poll_lists_an_unread_notification(approver, waiting_id):
    assert [item["subjectId"] for item in list_pushable(approver)] == [waiting_id]


def test_poll_omits_a_proposal_that_someone_else_decided(admin, approver, waiting_id):
    post_action(admin, waiting_id, "approve")

    assert list_pushable(approver) == []


def test_polling_does_not_keep_an_idle_session_active(member, clock):
    clock.advance(days=29)
    list_pushable(member)
    clock.advance(days=2)

    assert member.client.get("/notifications/pushable").status_code == 401


def test_socket_sender_reaches_only_the_user(member, approver):
    member_socket, approver_socket = connect_socket(member.client), connect_socket(approver.client)

    SocketPushSender().send(approver.user.id, "proposal_waiting", {"notificationId": "1"})

    assert receive_events(member_socket, "notification.pushed") == []
    assert receive_events(approver_socket, "notification.pushed") == [
        {"kind": "proposal_waiting", "notificationId": "1"}
    ]
