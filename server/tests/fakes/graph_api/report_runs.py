"""Asynchronous insights reports. A run completes when `report_duration` has passed on the fake's clock."""

from collections.abc import Mapping
from typing import Any

from tests.fakes.graph_api.errors import NAMED_ERRORS, build_parameter_error
from tests.fakes.graph_api.insights import PAGE_PARAMETERS, build_rows, validate_query
from tests.fakes.graph_api.records import AdAccount, ReportRun
from tests.fakes.graph_api.serialization import build_page, select_fields
from tests.fakes.graph_api.state import GraphState

COMPLETED, FAILED = "Job Completed", "Job Failed"


def start_report_run(state: GraphState, account: AdAccount, query: Mapping[str, str]) -> dict[str, Any]:
    day_count = validate_query(state, query)
    final_status = state.report_statuses.pop(0) if state.report_statuses else COMPLETED
    if state.max_insight_days is not None and day_count > state.max_insight_days:
        final_status = FAILED
    rows = [select_fields(row, query) for row in build_rows(state, account, query)]
    run = ReportRun(state.generate_id(), account, rows, state.clock() + state.report_duration, final_status)
    state.report_runs[run.id] = run
    return {"report_run_id": run.id}


def read_report_run(state: GraphState, run: ReportRun, edge: str, parameters: Mapping[str, str]) -> dict[str, Any]:
    status = run.final_status if state.clock() >= run.ends_at else "Job Running"
    if unknown_names := parameters.keys() - (PAGE_PARAMETERS if edge else {"fields"}):
        raise build_parameter_error(f"FakeGraphApi does not implement parameters={sorted(unknown_names)}")
    if not edge:
        fields = serialize_run(run, status)
        return select_fields(fields, {"fields": ",".join(fields), **parameters})
    if edge != "insights":
        raise build_parameter_error(f"Tried accessing nonexisting field ({edge})")
    if status != COMPLETED:
        raise build_parameter_error("Error accessing adreport job", code=2601)
    # A row already has only the fields of the run's query.
    page = build_page(state, range(len(run.rows)), parameters, lambda index: {"id": index})
    return page | {"data": [run.rows[item["id"]] for item in page["data"]]}


def serialize_run(run: ReportRun, status: str) -> dict[str, Any]:
    error = NAMED_ERRORS["too_many_rows"][1] if status == FAILED else {}
    return {
        "id": run.id,
        "async_status": status,
        "async_percent_completion": 100 if status == COMPLETED else 0,
        "error_code": error.get("code"),
        "error_subcode": error.get("error_subcode"),
        "error_user_msg": "The report has too much data." if error else None,
    }
