"""The organization, its members, its alert rule and its connection to FakeGraphApi."""

import json
from datetime import timedelta
from decimal import Decimal
from pathlib import Path

from sqlalchemy import select, update

from countersign.ad_accounts.connections import commit_connection
from countersign.auth.models import User
from countersign.auth.passwords import hash_password
from countersign.auth.users import create_user
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.external_changes.monitoring import MonitoredPeriod
from countersign.findings.models import AlertComparison, AlertWindow
from countersign.findings.rule_validation import AlertRuleValues
from countersign.findings.rules import commit_rule_creation
from countersign.metrics.definitions import Metric
from countersign.notifications.models import Notification
from countersign.organizations.access import get_membership
from countersign.organizations.members import add_member, create_organization
from countersign.organizations.models import Role
from countersign.sync.refresh import sync_organization
from dev.agency import BUSINESS_ID, BUSINESS_NAME, fill_agency
from dev.seed.clock import SeedClock
from dev.seed.oversight import prepare_external_edit, seed_external_edit, seed_monthly_budgets
from dev.seed.plans import seed_plan
from dev.seed.proposals import prepare_campaigns, seed_proposals
from dev.seed.scenarios import SCENARIOS
from tests.fakes.graph_api import FakeGraphApi

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"
NAMES_BY_ROLE = {
    Role.OWNER: "Nadia Okafor",
    Role.ADMIN: "Tomás Reyes",
    Role.APPROVER: "Priya Raman",
    Role.APPLIER: "Jonas Lindqvist",
    Role.MEMBER: "Mei Tanaka",
}
ALERT_RULE = AlertRuleValues(
    name="Purchases above target cost",
    metric=Metric.COST_PER_PURCHASE,
    comparison=AlertComparison.ABOVE,
    threshold=Decimal(45),
    window=AlertWindow.LAST_7_DAYS,
    currency="USD",
)


def is_database_empty() -> bool:
    return db.session.scalar(select(User.id).limit(1)) is None


def seed_database(graph: FakeGraphApi, clock: SeedClock) -> None:
    """clock must be the clock of both the application and graph."""
    fill_agency(graph)
    prepare_campaigns(graph)
    prepare_external_edit(graph)
    clock.set_hours_ago(max(scenario.hours_ago for scenario in SCENARIOS) + 1)

    users = create_users()
    owner = users[Role.OWNER]
    organization = create_organization(BUSINESS_NAME, owner, actor_id=owner.id)
    organization.confirm_new_devices = False
    for role, user in users.items():
        if user is not owner:
            add_member(organization, user, role, actor_id=owner.id)
    commit_connection(organization.id, BUSINESS_ID, graph.credentials, actor_id=owner.id)
    sync_organization(organization.id)

    seed_proposals(graph, clock, users)
    seed_external_edit(graph, clock)
    clock.set_hours_ago(0)
    extend_monitored_periods()
    seed_plan(users[Role.MEMBER])
    commit_rule_creation(get_membership(owner.id, organization.id), ALERT_RULE)
    sync_organization(organization.id)
    seed_monthly_budgets(organization.id, owner.id)
    mark_notifications_delivered()


def create_users() -> dict[Role, User]:
    users = {}
    for login in json.loads(LOGINS_PATH.read_text(encoding="utf-8")):
        role = Role(login["role"])
        users[role] = create_user(NAMES_BY_ROLE[role], login["email"], hash_password(login["password"]))
    return users


def extend_monitored_periods() -> None:
    """Stand in for the regular syncs since the connection, which the seed does not run."""
    db.session.execute(update(MonitoredPeriod).values(ended_at=get_now()))
    db.session.commit()


def mark_notifications_delivered() -> None:
    """Record the back-dated notifications as delivered, and those older than a day as read."""
    db.session.execute(update(Notification).values(is_push_pending=False, is_mail_pending=False))
    is_old = Notification.created_at < get_now() - timedelta(days=1)
    db.session.execute(update(Notification).where(is_old).values(read_at=Notification.created_at))
    db.session.commit()
