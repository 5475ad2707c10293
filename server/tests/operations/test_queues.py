"""Which queue carries each task, and what stays in a queue."""

import ast
from pathlib import Path

import pytest

from countersign.core import tasks
from countersign.core.tasks import QUEUES, get_queue_name, publish_task
from countersign.images.tasks import prune_images

PACKAGE_DIRECTORY = Path(tasks.__file__).parent.parent
NODES = [node for path in PACKAGE_DIRECTORY.rglob("*.py") for node in ast.walk(ast.parse(path.read_text()))]
LOCAL_QUEUES = ("default", "proposals")


@pytest.fixture
def celery(app):
    return app.extensions["celery"]


def find_transitive_callers(name):
    """Return the names of the functions that reach name. Queuing a task does not count as calling it."""
    functions = [node for node in NODES if isinstance(node, ast.FunctionDef)]
    task_names = {function.name for function in functions if "@shared_task" in ast.unparse(function)}
    references = [
        (function.name, {node.id for node in ast.walk(function) if isinstance(node, ast.Name)} - task_names)
        for function in functions
    ]
    reached_names = {name}
    while callers := {caller for caller, names in references if names & reached_names} - reached_names:
        reached_names |= callers
    return reached_names


def test_no_task_calls_meta_from_the_queues_of_mail_or_expiry(celery):
    callers = find_transitive_callers("GraphClient")
    queues_by_task = {name: get_queue_name(task) for name, task in celery.tasks.items() if task.__name__ in callers}

    assert "sync-account" in queues_by_task
    assert [name for name, queue in queues_by_task.items() if queue in LOCAL_QUEUES] == []


def test_recovery_reads_have_their_own_queue(celery):
    task_names = [name for name, task in celery.tasks.items() if get_queue_name(task) == "recovery"]

    assert task_names == ["proposals.recover-apply"]


def test_periodic_tasks_do_not_wait_behind_calls_to_meta(celery):
    task_names = [entry["task"] for entry in celery.conf.beat_schedule.values() if "options" not in entry]

    assert {get_queue_name(celery.tasks[name]) for name in task_names} == set(LOCAL_QUEUES)


def test_no_periodic_task_expires(celery):
    assert [name for name, entry in celery.conf.beat_schedule.items() if "expires" in entry.get("options", {})] == []


def test_heartbeat_is_sent_through_every_queue(celery):
    entries = [entry for entry in celery.conf.beat_schedule.values() if entry["task"] == "record-queue-heartbeat"]

    assert {entry["options"]["queue"]: entry["args"] for entry in entries} == {queue: [queue] for queue in QUEUES}


def test_queue_without_a_worker_stops_growing(celery, monkeypatch):
    monkeypatch.setattr(tasks, "MAX_QUEUE_LENGTH", 2)
    monkeypatch.setitem(celery.conf, "task_always_eager", False)

    for _ in range(3):
        publish_task(prune_images)

    assert celery.control.purge() == 2
