"""SIGTERM reaches a production process while Meta holds the write of an apply."""

import json
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from uuid import uuid4

import websocket

from tests.support.batch_requests import build_selection_body
from tests.support.processes import TIMEOUT_SECONDS, run_gunicorn, start_module, wait_until
from tests.support.proposal_requests import build_pause_body, fetch_proposal, submit_approved_proposal

WORKER_COMMAND = ("celery", "-A", "countersign.worker:celery", "worker", "--concurrency", "1", "--queues", "batches")
ENGINE_IO_CLOSE_PACKET = "1"


def test_web_process_closes_sockets_and_finishes_the_apply(environment, graph, owner, campaign):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    fault = graph.add_fault(method="POST", release=Event())

    with run_gunicorn(environment) as (client, process), ThreadPoolExecutor() as executor:
        socket_url = f"ws://{client.base_url.netloc.decode()}/socket.io/?EIO=4&transport=websocket"
        connection = websocket.create_connection(socket_url, TIMEOUT_SECONDS, http_no_proxy=["*"])
        connection.recv()
        # As nginx does. An idle keep-alive connection would delay the exit until graceful_timeout.
        headers = owner.client.headers | {"Connection": "close"}
        response = executor.submit(client.post, f"/proposals/{proposal_id}/apply", headers=headers)
        assert fault.reached.wait(TIMEOUT_SECONDS)

        process.terminate()
        assert connection.recv() == ENGINE_IO_CLOSE_PACKET
        connection.close()
        fault.release.set()

        assert response.result().json()["state"] == "applied"
        assert (process.wait(TIMEOUT_SECONDS), len(graph.writes)) == (0, 1)


def test_worker_finishes_the_apply_and_logs_the_id_of_its_request(environment, graph, owner, campaign, tmp_path):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    body = build_selection_body(campaign.org_id, "apply", [proposal_id]) | {"id": str(uuid4())}
    fault = graph.add_fault(method="POST", release=Event())
    log_path = tmp_path / "worker.log"

    with (
        log_path.open("w") as log_file,
        start_module(environment, *WORKER_COMMAND, stdout=log_file, stderr=log_file) as process,
        run_gunicorn(environment) as (client, _web_process),
    ):
        request_id = client.post("/batches", json=body, headers=owner.client.headers).headers["X-Request-ID"]
        assert fault.reached.wait(TIMEOUT_SECONDS)

        process.terminate()
        wait_until(lambda: "Warm shutdown" in log_path.read_text())
        fault.release.set()
        exit_status = process.wait(TIMEOUT_SECONDS)

    entries = [json.loads(line) for line in log_path.read_text().splitlines() if line.startswith("{")]
    assert (exit_status, fetch_proposal(owner, proposal_id)["state"], len(graph.writes)) == (0, "applied", 1)
    assert [entry["request_id"] for entry in entries if "succeeded" in entry["message"]] == [request_id]
