import pytest

from countersign.assistant.tasks import write_reply


@pytest.fixture
def model(app, adapters):
    return adapters.assistant_model


@pytest.fixture
def queued_tasks(monkeypatch):
    """The arguments of each reply task, which is not run."""
    tasks = []
    monkeypatch.setattr(write_reply, "delay", lambda *arguments: tasks.append(arguments))
    return tasks
