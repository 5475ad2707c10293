from dataclasses import replace
from threading import Thread

import pytest

from countersign.assistant.hosted_model import create_hosted_model
from countersign.assistant.tasks import write_reply
from dev.environment import create_dev_settings
from tests.fakes.chat_provider import FakeChatProvider


@pytest.fixture
def model(app, adapters):
    return adapters.assistant_model


@pytest.fixture
def queued_tasks(monkeypatch):
    """The arguments of each reply task, which is not run."""
    tasks = []
    monkeypatch.setattr(write_reply, "delay", lambda *arguments: tasks.append(arguments))
    return tasks


@pytest.fixture
def stub():
    with FakeChatProvider() as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def configure_hosted_model(app, adapters, stub, monkeypatch):
    """Make the application use the production adapter against stub. The function changes the adapter's settings."""

    def replace_model(**settings):
        defaults = {"assistant_base_url": stub.base_url, "assistant_model_name": "test-model"}
        model = create_hosted_model(create_dev_settings(**defaults | settings))
        runtime = replace(app.extensions["countersign"], adapters=replace(adapters, assistant_model=model))
        monkeypatch.setitem(app.extensions, "countersign", runtime)

    replace_model()
    return replace_model
