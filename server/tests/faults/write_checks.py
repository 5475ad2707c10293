"""Checks of Meta's write log. Each yields one message for each violation, and uses no rule of the server's code."""

from collections import Counter
from datetime import datetime

from tests.faults.run_records import build_update_parameters, get_target_id

DECISION_KINDS = ("proposal.approved", "proposal.rejected", "proposal.withdrawn")
STOPPED_KIND, LIFTED_KIND = "organization.writes_stopped", "organization.stop_lifted"


def find_unapproved_writes(records):
    for write in records.writes:
        if write.proposal is None:
            yield f"{write} with parameters={str(write.request.parameters)[:80]} matches no started proposal"
            continue
        decisions = records.list_events(write.proposal.id, *DECISION_KINDS)
        kinds = [event.kind for event in decisions]
        if kinds != ["proposal.approved"] or decisions[0].created_at > write.request.received_at:
            yield f"{write} has decisions={kinds}"
        elif write.step and write.step.kind == "campaign":
            plan, parameters = write.proposal.after, write.request.parameters
            expected = {"name": plan["name"], "daily_budget": str(plan["daily_budget_minor"]), "status": "PAUSED"}
            if not expected.items() <= parameters.items():
                yield f"{write} has parameters={parameters}, expected {expected}"


def find_duplicate_writes(records):
    keys = ((write.proposal.id, write.step and write.step.position) for write in records.writes if write.proposal)
    for (proposal_id, position), write_count in Counter(keys).items():
        if write_count > 1:
            yield f"proposal_id={proposal_id} position={position} was written {write_count} times"


def find_stale_writes(records):
    """Meta must have shown the baseline of each object between the start of the attempt and the start of its write."""
    for write in records.writes:
        proposal = write.proposal
        if proposal is None or write.step:
            continue
        period = (records.list_events(proposal.id, "proposal.applying")[-1].created_at, proposal.write_started_at)
        pages = records.list_read_responses(f"{proposal.campaign_external_id}/adsets", *period)
        listed_rows = [row for page in pages for row in page["data"]]
        for external_id, entry in proposal.baseline.items():
            rows = [*records.list_read_responses(external_id, *period), *listed_rows]
            if not any(row["id"] == external_id and has_baseline_values(row, entry["values"]) for row in rows):
                yield f"{write} follows no read of external_id={external_id} with values={entry['values']}"
        if not proposal.before.items() <= proposal.baseline[get_target_id(proposal)]["values"].items():
            yield f"{write} has a baseline that differs from before={proposal.before}"


def has_baseline_values(row, values):
    if "currency" in values:
        return row.get("currency") == values["currency"]
    row_values = {
        f"{name}_minor": int(row.get(name, 0)) or None for name in ("daily_budget", "lifetime_budget", "spend_cap")
    }
    row_values |= {"status": row["status"], "updated_at": datetime.fromisoformat(row["updated_time"]).isoformat()}
    return values.items() <= row_values.items()


def find_writes_started_during_stop(records):
    """A stop and a write start add their events under conflicting locks, so the order of the event ids is exact."""
    for proposal in records.proposals:
        stop_events = records.list_events(proposal.org_id, STOPPED_KIND, LIFTED_KIND)
        for start in records.list_events(proposal.id, "proposal.write_started"):
            if [event.kind for event in stop_events if event.id < start.id][-1:] == [STOPPED_KIND]:
                yield f"proposal_id={proposal.id} started a write at {start.created_at}"


def find_unlisted_writes_during_stop(records):
    """Between a stop's response and the first request to lift it, Meta may receive only the writes that it listed."""
    lifts = [exchange for exchange in records.journal.exchanges if exchange.action == "lift"]
    for stop in records.journal.list_acknowledged("stop"):
        lifted_at = min(
            lift.sent_at for lift in lifts if lift.subject_id == stop.subject_id and lift.sent_at >= stop.ended_at
        )
        listed_ids = {proposal["id"] for proposal in stop.response_body["writesInFlight"]}
        for write in records.writes:
            if write.proposal and str(write.proposal.org_id) != stop.subject_id:
                continue
            is_listed = write.proposal and str(write.proposal.id) in listed_ids
            if stop.ended_at < write.request.received_at < lifted_at and not is_listed:
                yield f"{write} is not among the writes in flight of the stop at {stop.ended_at}"


def find_incorrect_outcomes(records):
    for write in records.writes:
        if (proposal := write.proposal) is None:
            continue
        if proposal.state not in ("applied", "failed"):
            yield f"{write} belongs to a proposal with state={proposal.state}"
        elif write.is_accepted and not write.step and proposal.failure_code not in (None, "outcome_unknown"):
            yield f"{write} was accepted, but has failure_code={proposal.failure_code}"
    created_steps = {write.step for write in records.writes if write.is_accepted}
    for step in records.steps:
        if step.proposal.state == "applied" and step not in created_steps:
            yield f"proposal_id={step.proposal_id} is applied, but Meta did not accept position={step.position}"
    for proposal in records.proposals:
        if proposal.state == "applied" and proposal.campaign_id:
            rows = records.list_read_responses(get_target_id(proposal), proposal.write_started_at, proposal.applied_at)
            if not any(build_update_parameters(proposal).items() <= row.items() for row in rows):
                yield f"proposal_id={proposal.id} is applied, but no read after its write showed after={proposal.after}"
