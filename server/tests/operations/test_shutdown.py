"""SIGTERM reaches a production process while Meta holds the write of an apply."""

from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass
from subprocess import Popen
from threading import Event
from uuid import uuid4

import pytest
import websocket

from dev.processes import wait_until
from tests.support.batch_requests import build_selection_body
from tests.support.processes import TIMEOUT_SECONDS, run_gunicorn, run_worker
from tests.support.proposal_requests import build_pause_body, fetch_proposal, submit_approved_proposal

ENGINE_IO_CLOSE_PACKET = "1"


@dataclass(frozen=True)
class ApplyInFlight:
    web_process: Popen
    socket: websocket.WebSocket
    response: Future
    release_write: Event


@pytest.fixture
def apply_in_flight(environment, graph, owner, campaign):
    """A web process with one open socket, and one apply whose write Meta holds."""
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    fault = graph.add_fault(method="POST", release=Event())

    with run_gunicorn(environment) as (client, process), ThreadPoolExecutor() as executor:
        socket_url = f"ws://{client.base_url.netloc.decode()}/socket.io/?EIO=4&transport=websocket"
        with closing(websocket.create_connection(socket_url, TIMEOUT_SECONDS, http_no_proxy=["*"])) as socket:
            socket.recv()
            # As nginx does. An idle keep-alive connection would delay the exit until graceful_timeout.
            headers = owner.client.headers | {"Connection": "close"}
            response = executor.submit(client.post, f"/proposals/{proposal_id}/apply", headers=headers)
            assert fault.reached.wait(TIMEOUT_SECONDS)
            yield ApplyInFlight(process, socket, response, fault.release)
            fault.release.set()


def test_web_process_closes_sockets_without_waiting_for_the_apply(apply_in_flight):
    apply_in_flight.web_process.terminate()

    assert apply_in_flight.socket.recv() == ENGINE_IO_CLOSE_PACKET


def test_web_process_finishes_the_apply_before_it_exits(apply_in_flight, graph):
    apply_in_flight.web_process.terminate()
    # The close packet shows that the shutdown has begun.
    assert apply_in_flight.socket.recv() == ENGINE_IO_CLOSE_PACKET
    apply_in_flight.socket.close()

    apply_in_flight.release_write.set()

    assert apply_in_flight.response.result().json()["state"] == "applied"
    assert apply_in_flight.web_process.wait(TIMEOUT_SECONDS) == 0
    assert len(graph.writes) == 1


def test_worker_finishes_the_apply_before_it_exits(environment, graph, owner, campaign, tmp_path):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    body = build_selection_body(campaign.org_id, "apply", [proposal_id]) | {"id": str(uuid4())}
    fault = graph.add_fault(method="POST", release=Event())
    log_path = tmp_path / "worker.log"

    with run_worker(environment, "batches", log_path) as process, run_gunicorn(environment) as (client, _web_process):
        client.post("/batches", json=body, headers=owner.client.headers)
        assert fault.reached.wait(TIMEOUT_SECONDS)

        process.terminate()
        wait_until(lambda: "Warm shutdown" in log_path.read_text(), "the worker's shutdown to begin")
        fault.release.set()
        exit_status = process.wait(TIMEOUT_SECONDS)

    assert exit_status == 0
    assert fetch_proposal(owner, proposal_id)["state"] == "applied"
    assert len(graph.writes) == 1
