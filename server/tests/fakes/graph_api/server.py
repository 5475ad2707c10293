"""Serves a FakeGraphApi on a loopback socket, so that timeouts and dropped connections are real."""

import threading
from typing import Self

from werkzeug.serving import WSGIRequestHandler, make_server

from tests.fakes.graph_api.application import FakeGraphApi


class QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Log nothing: the request line contains `appsecret_proof`."""


class FakeGraphServer:
    """A context manager that serves `graph` from a thread. port=0 selects a free port."""

    def __init__(self, graph: FakeGraphApi, port: int = 0) -> None:
        self.graph = graph
        self._server = make_server("127.0.0.1", port, graph, threaded=True, request_handler=QuietRequestHandler)
        self.base_url = f"http://127.0.0.1:{self._server.port}"
        self.api_url = f"{self.base_url}/v27.0"

    def __enter__(self) -> Self:
        threading.Thread(target=self.serve_forever, name="fake-graph-api", daemon=True).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.graph.clear_faults()
        self._server.shutdown()

    def serve_forever(self) -> None:
        self._server.serve_forever(poll_interval=0.05)
