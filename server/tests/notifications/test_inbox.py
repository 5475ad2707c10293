from countersign.core.database import db
from countersign.notifications.tasks import prune_notifications
from tests.support.factories import create_member, create_organization, create_signed_in_client, update_row
from tests.support.notifications import count_unread, list_inbox, set_preference
from tests.support.proposal_requests import build_pause_body, post_action, set_write_stop, submit_proposal


def stop_other_organization(user):
    """Give user a notification in a second organization, and return that organization."""
    organization = create_organization("Other agency")
    create_member(organization, "member", user=user)
    set_write_stop(create_member(organization, "owner"))
    return organization


def test_inbox_spans_organizations_newest_first(approver, waiting_id):
    stop_other_organization(approver.user)

    inbox = [(item["kind"], item["orgName"], item["actor"]["name"]) for item in list_inbox(approver)]

    assert inbox == [
        ("writes_stopped", "Other agency", "Test Owner"),
        ("proposal_waiting", "Test Agency", "Test Member"),
    ]


def test_inbox_can_be_limited_to_one_organization(approver, organization, waiting_id):
    stop_other_organization(approver.user)

    assert [item["subjectId"] for item in list_inbox(approver, orgId=organization.id)] == [waiting_id]


def test_unread_counts_are_per_organization(approver, organization, waiting_id):
    other_organization = stop_other_organization(approver.user)

    counts = approver.client.get("/notifications/unread-counts").json

    assert counts["total"] == 2
    assert {item["orgId"]: item["count"] for item in counts["organizations"]} == {
        str(organization.id): 1,
        str(other_organization.id): 1,
    }


def test_cursor_continues_the_inbox(member, approver, campaign, waiting_id):
    submit_proposal(member, build_pause_body(campaign))
    cursor = approver.client.get("/notifications?limit=1").json["nextCursor"]

    assert [item["subjectId"] for item in list_inbox(approver, cursor=cursor)] == [waiting_id]


def test_read_notification_leaves_the_unread_list(approver, waiting_id):
    approver.client.post(f"/notifications/{list_inbox(approver)[0]['id']}/read")

    assert count_unread(approver) == 0
    assert list_inbox(approver, isUnread=True) == []
    assert len(list_inbox(approver)) == 1


def test_notification_of_a_teammate_cannot_be_marked(admin, approver, waiting_id):
    response = admin.client.post(f"/notifications/{list_inbox(approver)[0]['id']}/read")

    assert response.status_code == 404
    assert count_unread(approver) == 1


def test_marking_all_keeps_a_later_notification_unread(member, approver, campaign, waiting_id):
    created_until = list_inbox(approver)[0]["createdAt"]
    later_id = submit_proposal(member, build_pause_body(campaign))

    approver.client.post("/notifications/read", json={"createdUntil": created_until})

    assert [item["subjectId"] for item in list_inbox(approver, isUnread=True)] == [later_id]


def test_deciding_marks_the_deciders_notification_read(approver, waiting_id):
    post_action(approver, waiting_id, "approve")

    assert count_unread(approver) == 0


def test_approval_resolves_only_the_waiting_notification(admin, approved_id):
    inbox = [(item["kind"], item["isResolved"]) for item in list_inbox(admin)]

    assert inbox == [("proposal_approved", False), ("proposal_waiting", True)]


def test_earlier_lift_does_not_resolve_a_new_stop(admin, member, organization):
    stopped_at = set_write_stop(admin).json["stoppedAt"]
    admin.client.post(f"/orgs/{organization.id}/stop", json={"writeStopped": False, "stoppedAt": stopped_at})

    set_write_stop(admin)

    assert [item["isResolved"] for item in list_inbox(member)] == [False, True, True]


def test_losing_the_account_hides_its_notifications(approver, waiting_id):
    update_row(approver.membership, account_ids=[])

    assert list_inbox(approver) == []
    assert count_unread(approver) == 0


def test_leaving_the_organization_hides_its_notifications(approver, waiting_id):
    db.session.delete(approver.membership)
    db.session.commit()

    assert list_inbox(approver) == []
    assert count_unread(approver) == 0


def test_notifications_are_deleted_after_ninety_days(approver, waiting_id, clock):
    clock.advance(days=91)

    prune_notifications()

    assert create_signed_in_client(approver.user).get("/notifications").json["items"] == []


def test_changing_one_channel_keeps_the_other(member):
    set_preference(member, "proposal_waiting", isMailEnabled=False)

    preferences = set_preference(member, "proposal_waiting", isPushEnabled=False).json["items"]

    assert preferences[0] == {"kind": "proposal_waiting", "isPushEnabled": False, "isMailEnabled": False}


def test_kind_that_is_never_mailed_has_no_mail_preference(member):
    preferences = member.client.get("/me/notification-preferences").json["items"]

    assert {"kind": "proposal_outcome", "isPushEnabled": True, "isMailEnabled": None} in preferences
