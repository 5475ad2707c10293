import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import DBAPIError

from countersign.audit.models import AuditEvent
from countersign.core.database import db
from tests.support.proposal_requests import fetch_proposal, post_action, set_write_stop


def list_events(subject_id):
    statement = select(AuditEvent.kind, AuditEvent.actor_id).filter_by(subject_id=subject_id).order_by(AuditEvent.id)
    return [tuple(row) for row in db.session.execute(statement)]


def test_each_step_adds_an_event_with_its_actor(member, approver, applier, approved_id):
    post_action(applier, approved_id, "apply")

    assert list_events(approved_id) == [
        ("proposal.created", member.user.id),
        ("proposal.approved", approver.user.id),
        ("proposal.applying", applier.user.id),
        ("proposal.write_started", applier.user.id),
        ("proposal.applied", applier.user.id),
    ]


def test_state_change_is_not_stored_when_its_event_cannot_be(approver, waiting_id, monkeypatch):
    def add_invalid_event(*_arguments, **_options):
        db.session.add(AuditEvent())

    monkeypatch.setattr("countersign.proposals.states.record_audit_event", add_invalid_event)
    with pytest.raises(DBAPIError):
        post_action(approver, waiting_id, "approve")

    assert fetch_proposal(approver, waiting_id)["state"] == "waiting"


def test_stop_adds_an_event(admin, organization):
    set_write_stop(admin)

    assert list_events(organization.id) == [("organization.writes_stopped", admin.user.id)]


def test_timeline_names_the_cause_of_a_released_attempt(applier, approved_id, graph):
    graph.add_fault(method="GET", error="rate_limited")
    post_action(applier, approved_id, "apply")

    last_event = fetch_proposal(applier, approved_id)["timeline"][-1]

    assert last_event["kind"] == "released"
    assert last_event["cause"] == "meta_rate_limited"


@pytest.mark.parametrize("statement", [update(AuditEvent).values(kind="edited"), delete(AuditEvent)])
def test_database_refuses_to_change_an_event(waiting_id, statement):
    with pytest.raises(DBAPIError, match="audit_events_append_only"):
        db.session.execute(statement)
