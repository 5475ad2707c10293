import pytest

from countersign.core.database import db
from countersign.organizations.live_events import emit_to_organization
from countersign.sync.refresh import sync_organization
from tests.support.factories import create_member, create_organization, create_signed_in_client, update_row
from tests.support.proposal_requests import build_pause_body, set_write_stop, submit_proposal
from tests.support.sockets import connect_socket, connect_with_auth, receive_events


@pytest.fixture
def socket(approver):
    return connect_socket(approver.client)


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": 7}, {"token": "not-a-token"}])
def test_connection_without_a_valid_token_is_refused(app, auth):
    assert not connect_with_auth(app, auth).is_connected()


def test_connection_of_a_revoked_session_is_refused(member):
    member.client.post("/auth/logout")

    assert not connect_socket(member.client).is_connected()


def test_proposal_event_has_only_ids(socket, member, organization, campaign):
    proposal_id = submit_proposal(member, build_pause_body(campaign))

    assert receive_events(socket, "proposal.changed") == [{"orgId": str(organization.id), "subjectId": proposal_id}]


def test_proposal_event_for_many_sessions_has_a_refetch_window(socket, member, campaign):
    for _ in range(19):
        create_signed_in_client(member.user)

    submit_proposal(member, build_pause_body(campaign))

    assert [event["refetchWindowMs"] for event in receive_events(socket, "proposal.changed")] == [21 * 50]


def test_event_waits_for_the_commit(socket, organization):
    emit_to_organization("test.event", organization.id)
    events_before_commit = receive_events(socket, "test.event")

    db.session.commit()

    assert len(events_before_commit) == 0
    assert len(receive_events(socket, "test.event")) == 1


def test_savepoint_does_not_release_the_event(socket, organization):
    with db.session.begin_nested():
        emit_to_organization("test.event", organization.id)

    assert receive_events(socket, "test.event") == []


def test_rollback_drops_the_event(socket, organization):
    emit_to_organization("test.event", organization.id)

    db.session.rollback()
    db.session.commit()

    assert receive_events(socket, "test.event") == []


def test_another_organization_receives_nothing(admin, campaign):
    other_socket = connect_socket(create_member(create_organization("Other agency"), "owner").client)

    submit_proposal(admin, build_pause_body(campaign))
    set_write_stop(admin)

    assert other_socket.get_received() == []


def test_open_socket_stops_receiving_a_removed_account(socket, approver, member, campaign):
    update_row(approver.membership, account_ids=[])

    submit_proposal(member, build_pause_body(campaign))

    assert socket.get_received() == []


def test_open_socket_of_a_removed_member_receives_nothing(socket, approver, admin):
    db.session.delete(approver.membership)
    db.session.commit()

    set_write_stop(admin)

    assert socket.get_received() == []


def test_stop_reaches_a_member_without_accounts(socket, approver, admin):
    update_row(approver.membership, account_ids=[])

    set_write_stop(admin)

    assert len(receive_events(socket, "organization.changed")) == 1


def test_sync_announces_the_account(socket, organization, account, clock):
    update_row(account, next_sync_at=clock())

    sync_organization(organization.id)

    assert [event["subjectId"] for event in receive_events(socket, "account.synced")] == [str(account.id)]


def test_new_notification_announces_the_inbox(socket, admin):
    set_write_stop(admin)

    assert len(receive_events(socket, "inbox.changed")) == 1


def test_revocation_closes_only_the_revoked_socket(socket, approver):
    other_client = create_signed_in_client(approver.user)
    other_socket = connect_socket(other_client)

    other_client.post("/me/devices/sign-out-others")

    assert socket.is_connected() is False
    assert other_socket.is_connected() is True


def test_socket_that_missed_its_revocation_receives_nothing(socket, approver, admin, adapters):
    adapters.socket_relay.error = ConnectionError("unreachable")
    approver.client.post("/auth/logout")
    adapters.socket_relay.error = None

    set_write_stop(admin)

    assert socket.get_received() == []
