"""Production workers of two processes each, while Meta holds every request of one organization."""

from contextlib import ExitStack
from datetime import timedelta
from threading import Event

import pytest
from celery import Celery
from sqlalchemy import func, select

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.core.tasks import get_queue_name
from countersign.organizations.invitations import commit_invitations
from countersign.organizations.models import Role
from countersign.organizations.tasks import deliver_invitations
from countersign.organizations.worker_slots import WaitingTask, count_slots
from countersign.proposals.batches.tasks import continue_batch
from countersign.proposals.models import Proposal, ProposalState
from countersign.proposals.plans.tasks import run_plan
from countersign.proposals.tasks import expire_proposals, recover_apply
from countersign.sync.tasks import run_account_sync
from dev.processes import wait_until
from tests.support.ad_factories import create_account, create_campaign
from tests.support.batch_requests import post_batch
from tests.support.factories import create_member, create_organization, reload_row, update_row
from tests.support.plan_requests import build_plan_body
from tests.support.processes import run_worker
from tests.support.proposal_requests import build_pause_body, post_action, submit_approved_proposal
from tests.support.smtp_server import run_smtp_server
from tests.support.syncs import make_sync_due

# A held request must outlast the test.
META_TIMEOUTS = {f"META_{name}_TIMEOUT_SECONDS": "600" for name in ("READ", "WRITE", "PLAN", "SYNC")}


class Cluster:
    def __init__(self, celery, environment, graph, log_directory, stack):
        self._celery, self._environment, self._graph = celery, environment, graph
        self._log_directory, self._stack = log_directory, stack
        self._started_queues = set()
        self.smtp_server = stack.enter_context(run_smtp_server())
        self.release = Event()

    def send_task(self, task, *arguments):
        """Queue task in Redis, and start the worker of its queue if it is the first."""
        queue = get_queue_name(task)
        if queue not in self._started_queues:
            self._started_queues.add(queue)
            smtp_variables = {"SMTP_PORT": str(self.smtp_server.port), "SMTP_USE_TLS": "false"}
            environment = self._environment | META_TIMEOUTS | smtp_variables
            self._stack.enter_context(run_worker(environment, queue, self._log_directory / queue, concurrency=2))
        self._celery.send_task(task.name, [*map(str, arguments)], queue=queue)

    def hold_tasks(self, task, argument_lists, held_paths):
        """Return when Meta holds a request of one of the tasks."""
        faults = [self._graph.add_fault(path=path, count=100, release=self.release) for path in held_paths]
        for arguments in argument_lists:
            self.send_task(task, *arguments)
        wait_until(lambda: any(fault.reached.is_set() for fault in faults), f"a request to one of {held_paths}")


@pytest.fixture
def cluster(environment, graph, tmp_path, monkeypatch):
    for task in (run_plan, continue_batch):
        monkeypatch.setattr(task, "delay", lambda *_arguments: None)
    with ExitStack() as stack:
        celery = stack.enter_context(Celery(broker=environment["REDIS_URL"], set_as_current=False))
        cluster = Cluster(celery, environment, graph, tmp_path, stack)
        yield cluster
        cluster.release.set()


@pytest.fixture
def other_owner(cluster):
    return create_member(create_organization(), "owner")


@pytest.fixture
def other_account(graph, other_owner):
    return create_account(graph, other_owner.membership.organization)


@pytest.fixture
def held_accounts(cluster, graph, organization):
    accounts = [make_sync_due(create_account(graph, organization)) for _ in range(8)]
    paths = [f"*{account.external_id}*" for account in accounts]
    cluster.hold_tasks(run_account_sync, [[account.id] for account in accounts], paths)
    return accounts


def create_approved_pause(graph, owner, account):
    body = build_pause_body(create_campaign(graph, account))
    return db.session.get_one(Proposal, submit_approved_proposal(owner, owner, body))


def start_plan(graph, owner, account):
    proposal_id = submit_approved_proposal(owner, owner, build_plan_body(graph, account, owner))
    post_action(owner, proposal_id, "apply")
    return db.session.get_one(Proposal, proposal_id)


def create_stalled_pause(graph, owner, account):
    """Return a proposal whose write took effect, in a process that died before the verification."""
    proposal, started_at = create_approved_pause(graph, owner, account), get_now() - timedelta(minutes=5)
    graph.edit_object(proposal.campaign.external_id, status="PAUSED")
    return update_row(proposal, state=ProposalState.APPLYING, state_changed_at=started_at, write_started_at=started_at)


def wait_for_state(proposal, state):
    wait_until(lambda: reload_row(proposal).state == state, f"state={state}")


def test_invitation_is_mailed_while_the_syncs_of_another_tenant_hang(cluster, held_accounts, other_owner):
    commit_invitations(other_owner.membership, ["jane@example.com"], Role.MEMBER, None)

    cluster.send_task(deliver_invitations)

    wait_until(lambda: cluster.smtp_server.handler.messages, "the invitation")
    assert cluster.smtp_server.handler.messages[0]["To"] == "jane@example.com"


def test_account_is_synced_while_the_syncs_of_another_tenant_hang(cluster, held_accounts, other_account):
    update_row(other_account, last_synced_at=None)

    cluster.send_task(run_account_sync, make_sync_due(other_account).id)

    wait_until(lambda: reload_row(other_account).last_synced_at, "the sync")
    assert sum(reload_row(account).is_sync_running for account in held_accounts) == 1


def test_syncs_that_found_no_slot_run_without_the_scheduler(cluster, held_accounts):
    wait_until(lambda: db.session.scalar(select(func.count()).select_from(WaitingTask)) == 7, "7 waiting tasks")

    cluster.release.set()

    wait_until(lambda: all(reload_row(account).last_sync_started_at for account in held_accounts), "every sync")


def test_plan_is_applied_while_the_plans_of_another_tenant_hang(
    cluster, graph, owner, account, other_owner, other_account
):
    plans = [start_plan(graph, owner, account) for _ in range(2)]
    other_plan = start_plan(graph, other_owner, other_account)
    cluster.hold_tasks(run_plan, [[plan.id, plan.apply_attempt_id] for plan in plans], [f"*{account.external_id}*"])

    cluster.send_task(run_plan, other_plan.id, other_plan.apply_attempt_id)

    wait_for_state(other_plan, ProposalState.APPLIED)


def test_batch_is_applied_while_the_batches_of_another_tenant_hang(
    cluster, graph, owner, account, other_owner, other_account
):
    pauses = [create_approved_pause(graph, owner, account) for _ in range(2)]
    batch_ids = [post_batch(owner, "apply", [str(pause.id)]).json["id"] for pause in pauses]
    other_pause = create_approved_pause(graph, other_owner, other_account)
    paths = [pause.campaign.external_id for pause in pauses]
    cluster.hold_tasks(continue_batch, [[batch_id] for batch_id in batch_ids], paths)

    cluster.send_task(continue_batch, post_batch(other_owner, "apply", [str(other_pause.id)]).json["id"])

    wait_for_state(other_pause, ProposalState.APPLIED)


@pytest.fixture
def held_recoveries(cluster, graph, owner, account):
    pauses = [create_stalled_pause(graph, owner, account) for _ in range(2)]
    cluster.hold_tasks(
        recover_apply, [[pause.id] for pause in pauses], [pause.campaign.external_id for pause in pauses]
    )


def test_apply_is_recovered_while_the_recovery_of_another_tenant_hangs(
    cluster, held_recoveries, graph, other_owner, other_account
):
    other_pause = create_stalled_pause(graph, other_owner, other_account)

    cluster.send_task(recover_apply, other_pause.id)

    wait_for_state(other_pause, ProposalState.APPLIED)


def test_proposal_expires_while_recovery_hangs(cluster, held_recoveries, graph, clock, other_owner, other_account):
    clock.advance(days=-8)
    other_pause = create_approved_pause(graph, other_owner, other_account)

    cluster.send_task(expire_proposals)

    wait_for_state(other_pause, ProposalState.EXPIRED)


@pytest.mark.parametrize(("concurrency", "expected_count"), [(1, 1), (2, 1), (4, 3), (16, 12)])
def test_organization_leaves_a_quarter_of_a_worker_to_others(concurrency, expected_count):
    assert count_slots(concurrency) == expected_count
