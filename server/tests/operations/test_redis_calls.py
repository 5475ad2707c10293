"""Nothing that waits for Redis holds a database connection, and the stop and applies do not wait for it at all."""

import re
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from threading import Event

import pytest
from limits.storage import MemoryStorage
from sqlalchemy import select

import countersign
from countersign.api import auth
from countersign.api.rate_limits import limiter
from countersign.auth.errors import InvalidCredentialsError
from countersign.core.database import db
from countersign.core.tasks import enqueue_task
from countersign.images.tasks import prune_images
from countersign.notifications.push import SocketPushSender
from countersign.notifications.tasks import deliver_pushes
from countersign.organizations.models import Organization
from countersign.sync.tasks import run_account_sync
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.factories import reload_row
from tests.support.image_requests import upload_image
from tests.support.proposal_requests import (
    build_pause_body,
    set_write_stop,
    submit_proposal,
)
from tests.support.sign_up import DEVICE
from tests.support.syncs import make_sync_due


@pytest.fixture
def record_connection_counts(app, monkeypatch):
    """Wrap a method. Return a list that receives the number of connections in use at each of its calls."""

    def wrap_method(owner, name):
        db.session.commit()
        pool, method, counts = db.engine.pool, getattr(owner, name), []

        def record_count(*arguments, **options):
            counts.append(pool.checkedout())
            return method(*arguments, **options)

        monkeypatch.setattr(owner, name, record_count)
        return counts

    return wrap_method


def post_incorrect_login(client):
    return client.post("/auth/login", json={"email": "dana@example.com", "password": "incorrect"} | DEVICE)


def list_paths_containing(pattern):
    directory = Path(countersign.__file__).parent
    return sorted(
        str(path.relative_to(directory)) for path in directory.rglob("*.py") if re.search(pattern, path.read_text())
    )


def test_only_known_modules_reach_redis():
    pattern = r"\.delay\(|\.apply_async\(|\.send_task\(|\bpublish_task\b|socket_relay\.publish|from redis |import redis"

    assert list_paths_containing(pattern) == [
        "core/socket_messages.py",
        "core/tasks.py",
        "notifications/push.py",
        "notifications/tasks.py",
        "production/redis_relay.py",
    ]


def test_task_is_queued_only_after_the_open_transaction(record_connection_counts):
    counts = record_connection_counts(prune_images, "delay")
    db.session.execute(select(1))

    enqueue_task(prune_images)
    db.session.rollback()

    assert counts == [0]


def test_refresh_queues_its_syncs_without_a_connection(member, account, record_connection_counts):
    make_sync_due(account)
    counts = record_connection_counts(run_account_sync, "delay")

    member.client.post(f"/orgs/{account.org_id}/sync")

    assert set(counts) == {0}


def test_limit_of_a_signed_in_user_is_counted_without_a_connection(member, record_connection_counts):
    counts = record_connection_counts(MemoryStorage, "incr")

    upload_image(member)

    assert set(counts) == {0}


def test_failed_login_is_counted_without_a_connection(anonymous_client, record_connection_counts):
    counts = record_connection_counts(MemoryStorage, "incr")

    post_incorrect_login(anonymous_client)

    assert set(counts) == {0}


def test_counting_a_refused_request_commits_none_of_its_writes(anonymous_client, organization, monkeypatch):
    def refuse_after_write(*_arguments):
        db.session.get_one(Organization, organization.id).name = "Uncommitted"
        raise InvalidCredentialsError("The password is incorrect")

    monkeypatch.setattr(auth, "authenticate_user", refuse_after_write)

    assert post_incorrect_login(anonymous_client).status_code == 401
    assert reload_row(organization).name != "Uncommitted"


def test_push_is_published_without_a_connection(
    member, approver, campaign, adapters, push_sender, monkeypatch, record_connection_counts
):
    push_sender.error = ConnectionError("unreachable")
    submit_proposal(member, build_pause_body(campaign))
    monkeypatch.setattr(push_sender, "send", SocketPushSender().send)
    counts = record_connection_counts(adapters.socket_relay, "publish")

    deliver_pushes()

    assert set(counts) == {0}


def test_stop_does_not_probe_an_unreachable_limiter_storage(admin, monkeypatch, record_connection_counts):
    monkeypatch.setattr(limiter, "_storage_dead", True)
    counts = record_connection_counts(MemoryStorage, "check")

    set_write_stop(admin)

    assert counts == []


def test_refresh_returns_before_the_broker_answers(member, account, adapters, monkeypatch):
    make_sync_due(account)
    request_ended, wait_results = Event(), []
    monkeypatch.setattr(run_account_sync, "delay", lambda _id: wait_results.append(request_ended.wait(TIMEOUT_SECONDS)))

    with ThreadPoolExecutor(max_workers=1) as executor:
        monkeypatch.setattr(adapters.executor, "submit", executor.submit)
        member.client.post(f"/orgs/{account.org_id}/sync")
        request_ended.set()

    assert wait_results == [True]
