"""Requesting and running checks. Each probe's result is committed, so a check that stops continues where it was."""

import logging
from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from countersign.ad_accounts.connections import lock_business_manager
from countersign.ad_accounts.credentials import commit_and_create_client, create_graph_client
from countersign.ad_accounts.errors import ConnectionRefusalError
from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.ad_accounts.quota import FOREGROUND_SHARE
from countersign.core.advisory_locks import try_advisory_lock
from countersign.core.database import JsonObject, commit_before_request, db
from countersign.core.runtime import get_now, get_settings
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.metrics.periods import get_local_day
from countersign.sync.connection_check.models import ConnectionCheck, Outcome, ProbeResult
from countersign.sync.connection_check.probes import (
    ACCOUNT_PROBES,
    BUSINESS_PROBES,
    FirstPageClient,
    Probe,
    ProbeContext,
    ReportPendingError,
)

POLL_INTERVAL = timedelta(seconds=15)
# A run starts no probe after this time, so that an account whose requests hang releases the worker.
MAX_RUN_DURATION = timedelta(seconds=30)
MAX_CHECK_DURATION = timedelta(minutes=30)

logger = logging.getLogger(__name__)


def commit_check_request(business_manager: BusinessManager) -> None:
    """Replace the last check with a new one. While the last one is unfinished, it continues instead."""
    lock_business_manager(business_manager.org_id, business_manager.external_id)
    is_own_check = ConnectionCheck.bm_id == business_manager.id
    if not db.session.scalar(select(ConnectionCheck.id).where(is_own_check, ConnectionCheck.next_run_at.is_not(None))):
        db.session.execute(delete(ConnectionCheck).where(is_own_check))
        account_ids = db.session.scalars(select(AdAccount.id).filter_by(bm_id=business_manager.id)).all()
        now = get_now()
        values = {"org_id": business_manager.org_id, "bm_id": business_manager.id, "requested_at": now}
        db.session.add_all(
            ConnectionCheck(ad_account_id=account_id, next_run_at=now, **values) for account_id in (None, *account_ids)
        )
    db.session.commit()


def list_due_check_ids() -> Sequence[UUID]:
    statement = select(ConnectionCheck.id).where(ConnectionCheck.next_run_at <= get_now())
    return db.session.scalars(statement.order_by(ConnectionCheck.next_run_at)).all()


def commit_check_run(check_id: UUID, *, is_due_required: bool = True) -> None:
    """Run the next probes, unless the check has finished or another process runs it."""
    with try_advisory_lock(f"connection-check:{check_id}") as lock:
        check = db.session.get(ConnectionCheck, check_id, populate_existing=True) if lock else None
        if check and check.next_run_at and (check.next_run_at <= get_now() or not is_due_required):
            commit_probes(check)
        db.session.commit()


def commit_probes(check: ConnectionCheck) -> None:
    run_started_at, values = get_now(), dict(check.values)
    started_at, results = check.started_at or run_started_at, check.list_results()
    commit_progress(check, started_at=started_at, is_waiting_for_quota=False)
    probes = ACCOUNT_PROBES if check.ad_account_id else BUSINESS_PROBES
    for probe in probes[len(results) :]:
        if results and results[0].outcome is Outcome.FAILED:
            break
        if get_now() > started_at + MAX_CHECK_DURATION:
            detail = "The check ran out of time before this read, because of Meta’s request limit or slow answers."
            results.append(ProbeResult(probe.label, Outcome.FAILED, detail))
            break
        if get_now() > run_started_at + MAX_RUN_DURATION:
            return
        try:
            results.append(commit_probe(check, probe, values))
        except ReportPendingError:
            commit_progress(check, values=values, next_run_at=get_now() + POLL_INTERVAL)
            return
        except GraphError as error:
            wait = min(timedelta(seconds=error.retry_after_seconds or 0), MAX_CHECK_DURATION)
            commit_progress(check, is_waiting_for_quota=True, next_run_at=get_now() + wait)
            return
        commit_progress(check, values=values, results=[*map(asdict, results)])
    commit_progress(check, results=[*map(asdict, results)], next_run_at=None)


def commit_probe(check: ConnectionCheck, probe: Probe, values: JsonObject) -> ProbeResult:
    """Add what the probe learns to values. A GraphError is raised only for a rate limit."""
    if probe.required_key and probe.required_key not in values:
        return ProbeResult(probe.label, Outcome.SKIPPED, "There was nothing to try it on.")
    try:
        warning = run_probe(probe, commit_and_create_context(check, values))
    except GraphError as error:
        if error.kind is GraphErrorKind.RATE_LIMITED:
            raise
        return ProbeResult(probe.label, Outcome.FAILED, describe_graph_error(error))
    except ConnectionRefusalError as refusal:
        return ProbeResult(probe.label, Outcome.FAILED, refusal.message)
    except ReportPendingError:
        raise
    except Exception as error:
        db.session.rollback()
        logger.exception("Probe failed: check_id=%s label=%s", check.id, probe.label)
        return ProbeResult(probe.label, Outcome.FAILED, f"Unexpected error in Countersign ({type(error).__name__})")
    return ProbeResult(probe.label, Outcome.WARNING, warning) if warning else ProbeResult(probe.label, Outcome.WORKS)


def run_probe(probe: Probe, context: ProbeContext) -> str | None:
    """Return the probe's warning, or else one about the rows that it could not read."""
    client, warning = context.client, None
    try:
        warning = probe.run(context)
    except GraphError as error:
        # A strict list raises for an unreadable row, although Meta has accepted the request.
        if error.kind is not GraphErrorKind.UNAVAILABLE or not client.unreadable_row_count:
            raise
    finally:
        if client.last_usage and client.last_usage.access_tier:
            context.values["access_tier"] = client.last_usage.access_tier
    if isinstance(warning, str):
        return warning
    row_count = client.unreadable_row_count
    return f"Rows that Meta sent and Countersign can’t read: {row_count}." if row_count else None


def commit_and_create_context(check: ConnectionCheck, values: JsonObject) -> ProbeContext:
    timeout_seconds, now = get_settings().meta_sync_timeout_seconds, get_now()
    if account := check.account:
        client = commit_and_create_client(FirstPageClient, account, timeout_seconds, FOREGROUND_SHARE)
        return ProbeContext(client, account.external_id, get_local_day(account.timezone_name, now), values)
    business_manager = db.session.get_one(BusinessManager, check.bm_id, populate_existing=True)
    commit_before_request()
    client = create_graph_client(FirstPageClient, business_manager, timeout_seconds)
    return ProbeContext(client, business_manager.external_id, now.date(), values)


def describe_graph_error(error: GraphError) -> str:
    codes = "/".join(str(code) for code in (error.code, error.subcode) if code is not None)
    return f"{error.user_message} (error {codes})" if codes else error.user_message


def commit_progress(check: ConnectionCheck, **columns: object) -> None:
    """An UPDATE statement, unlike a flush, does not raise if the organization was deleted meanwhile."""
    db.session.execute(update(ConnectionCheck).filter_by(id=check.id).values(columns))
    db.session.commit()
