"""Runs the checks and prints the figures of a run."""

from collections import Counter

from tests.faults import record_checks, write_checks

CHECKS = {
    "unapproved write": write_checks.find_unapproved_writes,
    "duplicate write": write_checks.find_duplicate_writes,
    "write without a read of its baseline": write_checks.find_stale_writes,
    "write started during a stop": write_checks.find_writes_started_during_stop,
    "write that a stop did not list": write_checks.find_unlisted_writes_during_stop,
    "outcome that contradicts Meta's log": write_checks.find_incorrect_outcomes,
    "acknowledged decision lost": record_checks.find_lost_decisions,
    "proposal or batch left unfinished": record_checks.find_unfinished_work,
    "incorrect batch result": record_checks.find_incorrect_batch_results,
    "broken audit trail": record_checks.find_broken_audit_trails,
    "5xx without JSON, or while PostgreSQL was up": record_checks.find_server_errors,
    "unavailable stop, pause or batch": lambda records: records.journal.availability_violations,
    "deadlock": record_checks.find_deadlocks,
}
MAX_EXAMPLE_COUNT = 5


def print_report(records, expected_fault_names):
    """Return whether every fault occurred and no check found a violation."""
    fault_counts = {name: records.journal.fault_names.count(name) for name in expected_fault_names}
    print_counts("Faults", fault_counts)
    print_counts("Proposals by type", Counter(proposal.type for proposal in records.proposals))
    print_counts("Proposals by final state", Counter(map(describe_outcome, records.proposals)))
    releases = [
        event for proposal in records.proposals for event in records.list_events(proposal.id, "proposal.released")
    ]
    print_counts("Attempts returned to approved", Counter(event.details["cause"] for event in releases))
    batches = records.batches_by_id.values()
    print_counts("Batch items", Counter(f"{batch.action}: {item.status}" for batch in batches for item in batch.items))
    print_counts("Responses", Counter(map(describe_response, records.journal.exchanges)))
    print_counts(
        "Writes received by Meta", Counter("plan step" if write.step else "change" for write in records.writes)
    )

    violations = {name: list(find_violations(records)) for name, find_violations in CHECKS.items()}
    violations["fault that never occurred"] = [name for name, count in fault_counts.items() if count == 0]
    print_counts("Violations", {name: len(messages) for name, messages in violations.items()})
    for name, messages in violations.items():
        for message in messages[:MAX_EXAMPLE_COUNT]:
            print(f"{name}: {message}")
    return not any(violations.values())


def print_counts(title, counts):
    print(f"\n{title}: {sum(counts.values())}")
    for name, count in sorted(counts.items()):
        print(f"{count:7}  {name}")


def describe_outcome(proposal):
    return f"{proposal.state}: {proposal.failure_code}" if proposal.failure_code else proposal.state


def describe_response(exchange):
    if exchange.status_code is None:
        return "none"
    if exchange.status_code < 300:
        return "2xx"
    return f"{exchange.status_code} {exchange.response_body.get('code', 'without JSON')}"
