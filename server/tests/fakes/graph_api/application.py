"""The WSGI application: Graph API routes under a version prefix, and control routes for end-to-end tests."""

from collections.abc import Callable, Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIEnvironment

from werkzeug import Request, Response
from werkzeug.exceptions import BadRequest, HTTPException, NotFound
from werkzeug.routing import Map, Rule

from tests.fakes.graph_api.faults import build_json_response
from tests.fakes.graph_api.protocol import GraphProtocol
from tests.fakes.graph_api.serialization import serialize_node

ROUTES = Map(
    [
        Rule("/v<float:version>/<path:path>", endpoint="graph"),
        Rule("/control/writes", endpoint="list_writes", methods=["GET"]),
        Rule("/control/<any(campaigns,adsets,ads):kind>/<object_id>", endpoint="object", methods=["GET", "POST"]),
        Rule("/control/faults", endpoint="faults", methods=["POST", "DELETE"]),
        Rule("/control/reset", endpoint="reset", methods=["POST"]),
    ]
)
EDITABLE_FIELDS = {"status", "name", "daily_budget", "lifetime_budget", "spend_cap", "actor_name"}
AMOUNT_FIELDS = {"daily_budget", "lifetime_budget", "spend_cap"}


class GraphRequest(Request):
    # An image upload is one large form field.
    max_form_memory_size = None


class FakeGraphApi(GraphProtocol):
    """Control routes, which take and return JSON:

    GET /control/writes                      the writes received
    GET /control/campaigns|adsets|ads/<id>   the object's current fields
    POST /control/campaigns|adsets|ads/<id>  an edit as in Ads Manager: status, name, daily_budget, actor_name, ...
    POST, DELETE /control/faults             add a fault (the attributes of Fault), or remove all
    POST /control/reset                      reset, then call `load_initial_data`
    """

    load_initial_data: Callable[["FakeGraphApi"], object] | None = None

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        try:
            endpoint, arguments = ROUTES.bind_to_environ(environ).match()
            request = GraphRequest(environ)
            if endpoint == "graph":
                response = self.handle_graph_request(request, arguments["path"].removesuffix("/"))
            else:
                response = self._handle_control_request(request, endpoint, arguments.get("object_id", ""))
        except HTTPException as error:
            return error(environ, start_response)
        return response(environ, start_response)

    def _handle_control_request(self, request: Request, endpoint: str, object_id: str) -> Response:
        body = request.get_json(force=True) if request.get_data() else {}
        with self.lock:
            try:
                return build_json_response(self._run_control_command(endpoint, request.method, object_id, body))
            except (AttributeError, TypeError, ValueError) as error:
                raise BadRequest(str(error)) from error

    def _run_control_command(self, endpoint: str, method: str, object_id: str, body: dict[str, Any]) -> object:
        match endpoint, method:
            case "list_writes", _:
                return [
                    {
                        "method": write.method,
                        "path": write.path,
                        "objectId": write.object_id,
                        "parameters": write.parameters,
                        "receivedAt": write.received_at.isoformat(),
                    }
                    for write in self.writes
                ]
            case "object", _:
                return self._edit_from_json(object_id, body)
            case "faults", "POST":
                self.add_fault(**body)
            case "faults", "DELETE":
                self.clear_faults()
            case "reset", _:
                self.reset()
                if self.load_initial_data:
                    self.load_initial_data(self)
        return {"success": True}

    def _edit_from_json(self, object_id: str, body: dict[str, Any]) -> dict[str, Any]:
        target = self.find_ad_object(object_id)
        if target is None:
            raise NotFound(f"No campaign, ad set or ad has id={object_id}")
        if unknown_names := body.keys() - EDITABLE_FIELDS:
            raise ValueError(f"fields={sorted(unknown_names)} are not among {sorted(EDITABLE_FIELDS)}")
        changes: dict[str, Any] = body | {name: int(body[name] or 0) or None for name in body.keys() & AMOUNT_FIELDS}
        self.edit_object(object_id, **changes)
        return serialize_node(target)
