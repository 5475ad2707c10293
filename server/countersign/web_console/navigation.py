"""The sidebar: the user's organizations and the sections of the current one."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import g, session

from countersign.api.schemas.base import MAX_PAGE_SIZE
from countersign.organizations.members import list_memberships
from countersign.organizations.models import Membership
from countersign.web_console.blueprints import LAST_ORG_ID_KEY
from countersign.web_console.login_session import get_login_user


@dataclass(frozen=True)
class Section:
    label: str
    # A symbol id in static/icons.svg.
    icon: str
    endpoint: str
    is_admin_only: bool = False

    @property
    def blueprint_name(self) -> str:
        return self.endpoint.rpartition(".")[0]


SECTIONS = [
    Section("Overview", "layout-dashboard", "console.overview.show_overview"),
    Section("Connections", "plug", "console.connections.show_connections", is_admin_only=True),
    Section("Members", "users", "console.members.show_members", is_admin_only=True),
    Section("Alert rules", "bell-ring", "console.alert_rules.show_rules"),
    Section("Monthly budgets", "wallet", "console.budgets.show_budgets"),
    Section("Change reports", "file-text", "console.reports.show_accounts"),
    Section("Audit log", "scroll-text", "console.audit.show_audit_log"),
    Section("Settings", "settings", "console.settings.show_settings"),
]


@dataclass(frozen=True)
class Navigation:
    memberships: Sequence[Membership]
    current: Membership | None

    @property
    def sections(self) -> list[Section]:
        return [
            section for section in SECTIONS if self.current and (self.current.is_admin or not section.is_admin_only)
        ]


def load_navigation() -> Navigation:
    """On a page outside an organization, the current organization is the one that was opened last."""
    memberships = list_memberships(get_login_user().id, None, MAX_PAGE_SIZE).items
    last_opened = [row for row in memberships if str(row.org_id) == session.get(LAST_ORG_ID_KEY)]
    return Navigation(memberships, g.get("membership") or next(iter(last_opened or memberships), None))
