"""Runs the production relay, sender and executor against a Redis server that the test stops and starts."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from queue import Queue
from threading import Event

import pytest
from celery import Celery
from kombu.exceptions import OperationalError

from countersign.core.interfaces import SocketMessage
from countersign.core.runtime import get_runtime
from countersign.notifications.push import SocketPushSender
from countersign.notifications.tasks import deliver_pushes
from countersign.production.redis_relay import RedisSocketRelay
from dev.environment import create_dev_settings
from dev.processes import RedisServer
from tests.support.notifications import list_inbox
from tests.support.proposal_requests import build_pause_body, submit_proposal

TIMEOUT_SECONDS = 30


class RelayServer(RedisServer):
    def __init__(self):
        super().__init__()
        self.settings = create_dev_settings(redis_url=self.url)
        self.subscribers = []

    def add_subscriber(self):
        self.subscribers.append(Subscriber(self.settings))
        return self.subscribers[-1]


class Subscriber:
    """The receiving side of another web process."""

    def __init__(self, settings):
        self.messages, self.gaps = Queue(), Queue()
        self.relay = RedisSocketRelay(settings)
        self.relay.subscribe(self.messages.put, lambda: self.gaps.put(True))
        self.wait_for_gap()

    def wait_for_gap(self):
        return self.gaps.get(timeout=TIMEOUT_SECONDS)

    def wait_for_message(self):
        return self.messages.get(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def redis_server():
    server = RelayServer()
    server.start()
    yield server
    for subscriber in server.subscribers:
        subscriber.relay.close()
    server.stop()


@pytest.fixture
def replace_adapters(app, monkeypatch):
    def replace_in_runtime(**adapters):
        runtime = replace(get_runtime(), adapters=replace(get_runtime().adapters, **adapters))
        monkeypatch.setitem(app.extensions, "countersign", runtime)

    return replace_in_runtime


def test_message_reaches_another_relay(redis_server):
    subscriber = redis_server.add_subscriber()
    message = SocketMessage(["session"], "proposal.changed", {"subjectId": "1"})

    RedisSocketRelay(redis_server.settings).publish(message)

    assert subscriber.wait_for_message() == message


def test_subscriber_reports_a_gap_after_a_restart(redis_server):
    subscriber = redis_server.add_subscriber()

    redis_server.stop()
    redis_server.start()

    assert subscriber.wait_for_gap()


def test_notification_from_an_outage_is_pushed_after_the_restart(
    redis_server, replace_adapters, member, approver, campaign
):
    replace_adapters(socket_relay=RedisSocketRelay(redis_server.settings), push_sender=SocketPushSender())
    redis_server.stop()
    submit_proposal(member, build_pause_body(campaign))
    redis_server.start()
    subscriber = redis_server.add_subscriber()

    deliver_pushes()

    assert subscriber.wait_for_message().data["notificationId"] == list_inbox(approver)[0]["id"]


def test_request_does_not_wait_for_the_relay(replace_adapters, adapters, monkeypatch, member, campaign):
    request_ended, wait_results = Event(), []
    monkeypatch.setattr(
        adapters.socket_relay, "publish", lambda _message: wait_results.append(request_ended.wait(TIMEOUT_SECONDS))
    )
    with ThreadPoolExecutor(max_workers=1) as executor:
        replace_adapters(executor=executor)
        submit_proposal(member, build_pause_body(campaign))
        request_ended.set()

    assert wait_results == [True]


def test_queuing_a_task_fails_instead_of_waiting_for_the_broker(app, redis_server):
    redis_server.stop()
    celery = Celery(set_as_current=False, config_source=dict(app.extensions["celery"].conf))
    celery.conf.update(broker_url=redis_server.settings.redis_url.get_secret_value(), task_always_eager=False)

    with pytest.raises(OperationalError):
        celery.send_task(deliver_pushes.name, retry=False)
