"""The organization, its members and its connection to FakeGraphApi."""

import json
from pathlib import Path

from sqlalchemy import select

from countersign.ad_accounts.connections import connect_business_manager
from countersign.auth.models import User
from countersign.auth.passwords import hash_password
from countersign.auth.users import create_user
from countersign.core.database import db
from countersign.organizations.members import add_member, create_organization
from countersign.organizations.models import Role
from countersign.sync.refresh import sync_organization
from dev.agency import BUSINESS_ID, BUSINESS_NAME, fill_agency
from dev.seed.clock import SeedClock
from dev.seed.findings import seed_alert_rule
from dev.seed.notifications import settle_notifications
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


def is_database_empty() -> bool:
    return db.session.scalar(select(User.id).limit(1)) is None


def seed_database(graph: FakeGraphApi, clock: SeedClock) -> None:
    """clock must be the clock of both the application and graph."""
    fill_agency(graph)
    prepare_campaigns(graph)
    prepare_external_edit(graph)
    clock.set_hours_ago(max(scenario.hours_ago for scenario in SCENARIOS) + 1)

    users = _create_users()
    owner = users[Role.OWNER]
    organization = create_organization(BUSINESS_NAME, owner, actor_id=owner.id)
    for role, user in users.items():
        if user is not owner:
            add_member(organization, user, role, actor_id=owner.id)
    connect_business_manager(organization.id, BUSINESS_ID, graph.credentials, actor_id=owner.id)
    sync_organization(organization.id)

    seed_proposals(graph, clock, users)
    seed_external_edit(graph, clock)
    clock.set_hours_ago(0)
    seed_plan(users[Role.MEMBER])
    seed_alert_rule(organization.id, owner.id)
    sync_organization(organization.id)
    seed_monthly_budgets(organization.id, owner.id)
    settle_notifications()


def _create_users() -> dict[Role, User]:
    users = {}
    for login in json.loads(LOGINS_PATH.read_text(encoding="utf-8")):
        role = Role(login["role"])
        users[role] = create_user(NAMES_BY_ROLE[role], login["email"], hash_password(login["password"]))
    return users
