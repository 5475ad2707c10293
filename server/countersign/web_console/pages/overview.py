from dataclasses import dataclass

from flask import url_for

from countersign.ad_accounts.queries import list_accounts
from countersign.audit.queries import AuditFilter
from countersign.organizations.invitations import list_organization_invitations
from countersign.organizations.members import list_members
from countersign.organizations.models import Membership
from countersign.proposals.queries import has_any_proposal
from countersign.web_console.audit_log.entries import list_entries
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.connection_status import ConnectionStatus, list_connection_statuses
from countersign.web_console.rendering import RenderedPage, render_page

RECENT_EVENT_COUNT = 6

blueprint = create_organization_blueprint("overview", "", is_admin_only=False)


@dataclass(frozen=True)
class SetupStep:
    title: str
    description: str
    is_done: bool
    action_label: str = ""
    action_url: str = ""


@blueprint.get("")
def show_overview() -> RenderedPage:
    membership = get_page_membership()
    connections = list_connection_statuses(membership) if membership.is_admin else []
    member_count = len(list_members(membership.org_id))
    return render_page(
        "overview",
        steps=list_setup_steps(membership, connections, member_count) if membership.is_admin else [],
        connections=connections,
        accounts=list_accounts(membership),
        member_count=member_count,
        entries=list_entries(membership, AuditFilter(), None, RECENT_EVENT_COUNT).items,
    )


def list_setup_steps(membership: Membership, connections: list[ConnectionStatus], member_count: int) -> list[SetupStep]:
    org_id = membership.org_id
    return [
        SetupStep("Create your organization", "One place for your agency’s accounts, team and history.", True),
        SetupStep(
            "Connect a business manager",
            "Import your Facebook and Instagram ad accounts with a system-user token.",
            any(connection.business_manager.connected for connection in connections),
            "Connect Meta",
            url_for("console.connections.add_connection"),
        ),
        SetupStep(
            "Invite your team",
            "Choose who proposes, who approves and who applies changes.",
            member_count > 1 or bool(list_organization_invitations(org_id)),
            "Invite people",
            url_for("console.members.add_invitations"),
        ),
        SetupStep(
            "Propose a change in the app",
            "Sign in to the Countersign app with this email, open a campaign and send a change for approval.",
            has_any_proposal(org_id),
        ),
    ]
