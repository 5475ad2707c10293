"""Handling of one Graph API request: logging, faults, authentication, quota and routing."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any

from werkzeug import Request, Response

from tests.fakes.graph_api.authentication import authenticate_token, check_scopes, debug_token
from tests.fakes.graph_api.creates import create_object
from tests.fakes.graph_api.errors import (
    RefusalError,
    build_named_error,
    build_parameter_error,
    reject_unknown_parameters,
)
from tests.fakes.graph_api.faults import Fault, build_json_response
from tests.fakes.graph_api.quotas import Quotas
from tests.fakes.graph_api.reads import read_node, read_user_pages
from tests.fakes.graph_api.records import AdAccount, Business, Node, RecordedRequest
from tests.fakes.graph_api.report_runs import read_report_run, start_report_run
from tests.fakes.graph_api.state import GraphState
from tests.fakes.graph_api.updates import check_account_is_writable, update_object


class GraphProtocol(GraphState):
    def __init__(self, clock: Callable[[], datetime] = lambda: datetime.now(UTC)) -> None:
        self.faults: list[Fault] = []
        super().__init__(clock)

    def reset(self) -> None:
        """Delete all data. Requests that a fault still blocks end without effect."""
        with self.lock:
            super().reset()
            self.requests: list[RecordedRequest] = []
            self.quotas = Quotas()
            self.clear_faults()

    @property
    def writes(self) -> list[RecordedRequest]:
        """Every request other than a GET or the start of a report, refused ones included."""
        return [item for item in self.requests if item.method != "GET" and not item.path.endswith("/insights")]

    def add_fault(self, **options: Any) -> Fault:
        """Take the attributes of Fault. A request is subject to the first fault that matches it."""
        fault = Fault(**options)
        self.faults.append(fault)
        return fault

    def clear_faults(self) -> None:
        with self.lock:
            for fault in self.faults:
                fault.release_requests()
            self.faults = []

    def handle_graph_request(self, request: Request, path: str) -> Response:
        parameters = request.values.to_dict()
        proof = parameters.pop("appsecret_proof", "")
        access_token = parameters.pop("access_token", request.headers.get("Authorization", "").removeprefix("Bearer "))
        idempotency_key = request.headers.get("X-Client-Idempotent-Key")
        with self.lock:
            record = RecordedRequest(request.method, path, parameters, idempotency_key, self.clock())
            request_log = self.requests
            request_log.append(record)
            fault = next((fault for fault in self.faults if fault.claim_request(record)), None)
            if fault is None:
                return self._execute_request(record, access_token, proof)
            early_response = self._execute_request(record, access_token, proof) if fault.takes_effect else None

        fault.block_request()
        with self.lock:
            if request_log is not self.requests:
                return Response("FakeGraphApi was reset during this request", 503)
            response = fault.build_response() or early_response or self._execute_request(record, access_token, proof)
        response.headers.update(fault.headers)
        return response

    def _execute_request(self, record: RecordedRequest, access_token: str, proof: str) -> Response:
        record.handled_at = self.clock()
        node = self.find_node(record.object_id)
        try:
            record.response, http_status = self._route_request(record, node, access_token, proof), 200
        except RefusalError as refusal:
            record.response, http_status = refusal.body, refusal.http_status
        response = build_json_response(record.response, http_status)
        if node is not None and not isinstance(node, Business):
            account = node if isinstance(node, AdAccount) else node.account
            response.headers.update(self.quotas.build_headers(account, record.path.partition("/")[2], self.clock()))
        return response

    def _route_request(
        self, record: RecordedRequest, node: Node | None, access_token: str, proof: str
    ) -> dict[str, Any]:
        if record.path == "debug_token":
            reject_unknown_parameters(record.parameters, ["input_token"])
            return debug_token(self, access_token, record.parameters.get("input_token", ""))
        token = authenticate_token(self, access_token, proof)
        if (record.method, record.path) == ("GET", "me/accounts"):
            return read_user_pages(self, record.parameters)
        if node is None:
            raise build_named_error("not_found")
        check_scopes(token, record.method, node)
        edge = record.path.partition("/")[2]
        if not isinstance(node, Business):
            account = node if isinstance(node, AdAccount) else node.account
            if account.error:
                raise build_named_error(account.error)
            self.quotas.charge_request(account, record.method, edge, self.clock())
            if run := self.report_runs.get(record.object_id):
                return read_report_run(self, run, edge, record.parameters)
            if record.method == "POST" and node is account and edge == "insights":
                return start_report_run(self, account, record.parameters)
            if record.method == "POST":
                check_account_is_writable(account)
                if isinstance(node, AdAccount):
                    return create_object(self, node, edge, record.parameters, record.idempotency_key)
                if not edge:
                    return update_object(self, node, record.parameters)
        if record.method != "GET":
            raise build_parameter_error(f"Unsupported {record.method} request")
        return read_node(self, node, edge, record.parameters)
