"""Checks of the database against the journal and against itself. Each yields one message for each violation."""

from collections import Counter
from itertools import pairwise

from countersign.api.schemas.base import convert_to_camel_case
from countersign.proposals.states import TRANSITIONS
from tests.faults.write_checks import LIFTED_KIND, STOPPED_KIND

STATE_CHANGES = {(old_state, new_state) for old_states, new_state in TRANSITIONS.values() for old_state in old_states}
EVENT_KINDS_BY_ACTION = {
    "propose": "proposal.created",
    "approve": "proposal.approved",
    "reject": "proposal.rejected",
    "withdraw": "proposal.withdrawn",
    "apply": "proposal.applying",
    "batch": "batch.started",
    "stop": STOPPED_KIND,
    "lift": LIFTED_KIND,
}
STATES_BY_EVENT_NAME = {"created": "waiting", "released": "approved"}


def find_lost_decisions(records):
    journal = records.journal
    for exchange in journal.list_acknowledged(*EVENT_KINDS_BY_ACTION):
        events = records.list_events(exchange.subject_id, EVENT_KINDS_BY_ACTION[exchange.action])
        if not any(str(event.actor_id) == exchange.actor_id for event in events):
            yield f"action={exchange.action} on subject_id={exchange.subject_id} has no audit event"
    for action in ("stop", "lift"):
        for org_id, count in Counter(exchange.subject_id for exchange in journal.list_acknowledged(action)).items():
            event_count = len(records.list_events(org_id, EVENT_KINDS_BY_ACTION[action]))
            if event_count != count:
                yield f"action={action} was acknowledged {count} times, and has event_count={event_count}"
    for exchange in journal.list_acknowledged("apply", "reject", "withdraw"):
        state, proposal = exchange.response_body["state"], records.proposals_by_id[exchange.subject_id]
        if all(state != old_state for old_state, _ in STATE_CHANGES) and proposal.state != state:
            yield f"proposal_id={proposal.id} was reported with the final state={state}, and is {proposal.state}"
    for exchange in journal.list_acknowledged("propose"):
        proposal = records.proposals_by_id.get(exchange.subject_id)
        if proposal and proposal.campaign_id:
            stored_values = {convert_to_camel_case(name): value for name, value in proposal.after.items()}
            if stored_values != exchange.request_body["after"]:
                yield f"proposal_id={proposal.id} has after={stored_values}, which differs from its request"


def find_unfinished_work(records):
    for proposal in records.proposals:
        if proposal.state == "applying":
            yield f"proposal_id={proposal.id} of type={proposal.type} is applying since {proposal.state_changed_at}"
    for batch in records.batches_by_id.values():
        if batch.finished_at is None or any(item.status in ("pending", "running") for item in batch.items):
            yield f"batch_id={batch.id} is unfinished"


def find_incorrect_batch_results(records):
    for batch in records.batches_by_id.values():
        for item in batch.items:
            proposal = item.proposal
            if batch.action == "approve":
                is_correct = (item.status == "succeeded") == bool(records.list_events(proposal.id, "proposal.approved"))
            else:
                is_written = proposal.applied_by_id == batch.requested_by_id and proposal.write_started_at
                is_correct = {"succeeded": proposal.state == "applied", "refused": not is_written}.get(
                    item.status, True
                )
            if not is_correct:
                yield f"batch_id={batch.id} has status={item.status} for the {proposal.state} proposal_id={proposal.id}"


def find_broken_audit_trails(records):
    for proposal in records.proposals:
        states = list_audited_states(records.list_events(proposal.id))
        is_connected = STATE_CHANGES.issuperset(pairwise(states))
        if not (is_connected and states[:1] == ["waiting"] and states[-1] == proposal.state):
            yield f"proposal_id={proposal.id} has state={proposal.state} after the audited states={states}"


def list_audited_states(events):
    names = [event.kind.removeprefix("proposal.") for event in events]
    return [STATES_BY_EVENT_NAME.get(name, name) for name in names if name != "write_started"]


def find_server_errors(records):
    """Only a request that overlaps an outage of PostgreSQL may get a 5xx response, and only with a JSON error."""
    outages = records.journal.database_outages
    for exchange in records.journal.exchanges:
        is_in_outage = any(exchange.sent_at <= outage.end and outage.start <= exchange.ended_at for outage in outages)
        if (exchange.status_code or 0) >= 500 and not (is_in_outage and exchange.response_body):
            yield f"action={exchange.action} at {exchange.sent_at} got status_code={exchange.status_code}"


def find_deadlocks(records):
    return (line for line in records.postgresql_log.splitlines() if "deadlock detected" in line)
