"""Takes each scenario to its state through the proposal services."""

from contextlib import suppress
from uuid import uuid4

from sqlalchemy import select

from countersign.auth.models import User
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.organizations.models import Role
from countersign.proposals.apply.procedure import apply_proposal
from countersign.proposals.creation import ChangeRequest, create_proposal
from countersign.proposals.decisions import approve_proposal, reject_proposal, withdraw_proposal
from countersign.proposals.errors import ProposalOutOfDateError
from countersign.proposals.expiry import commit_due_expiries
from countersign.proposals.models import Proposal, ProposalType
from countersign.proposals.models import ProposalState as State
from countersign.proposals.targets import TargetIds, resolve_target
from dev.seed.clock import SeedClock
from dev.seed.scenarios import SCENARIOS, Scenario
from tests.fakes.graph_api import FakeGraphApi

MAX_STEP_HOURS = 0.6
OUTSIDE_BUDGET_INCREASE_MINOR = 3000


def prepare_campaigns(graph: FakeGraphApi) -> None:
    """Undo the applied scenarios in graph, so that applying them leads to the agency's catalog values."""
    campaigns = {campaign.name: campaign for campaign in graph.campaigns.values()}
    for scenario in SCENARIOS:
        campaign = campaigns[scenario.campaign_name]
        if scenario.state is State.APPLIED and scenario.type is ProposalType.PAUSE:
            campaign.status = "ACTIVE"
        campaign.daily_budget = scenario.old_budget_minor or campaign.daily_budget


def seed_proposals(graph: FakeGraphApi, clock: SeedClock, users: dict[Role, User]) -> None:
    for scenario in SCENARIOS:
        step_hours = min(MAX_STEP_HOURS, scenario.hours_ago / 3)
        clock.set_hours_ago(scenario.hours_ago)
        commit_due_expiries()
        proposal = create_proposal(users[scenario.proposer].id, build_request(scenario))
        clock.set_hours_ago(scenario.hours_ago - step_hours)
        decide_proposal(scenario, proposal, users)
        clock.set_hours_ago(scenario.hours_ago - 2 * step_hours)
        if scenario.state in (State.APPLIED, State.APPLYING, State.FAILED, State.OUT_OF_DATE):
            apply_scenario(graph, scenario, proposal, users[Role.APPLIER])


def build_request(scenario: Scenario) -> ChangeRequest:
    campaign = db.session.scalars(select(Campaign).filter_by(name=scenario.campaign_name)).one()
    ad_set = next((ad_set for ad_set in campaign.ad_sets if ad_set.name == scenario.ad_set_name), None)
    target_ids = TargetIds(campaign.id, ad_set.id if ad_set else None)
    field, new_value = {
        ProposalType.PAUSE: ("status", "PAUSED"),
        ProposalType.RESUME: ("status", "ACTIVE"),
        ProposalType.SET_DAILY_BUDGET: ("daily_budget_minor", scenario.new_budget_minor),
    }[scenario.type]
    return ChangeRequest(
        id=uuid4(),
        type=scenario.type,
        target_ids=target_ids,
        before={field: getattr(resolve_target(campaign, target_ids).ad_object, field)},
        after={field: new_value},
        reason=scenario.reason,
        expires_in_hours=scenario.expires_in_hours,
    )


def decide_proposal(scenario: Scenario, proposal: Proposal, users: dict[Role, User]) -> None:
    if scenario.state is State.REJECTED:
        reject_proposal(users[Role.APPROVER].id, proposal.id, scenario.rejection_note)
    elif scenario.state is State.WITHDRAWN:
        withdraw_proposal(proposal.proposed_by_id, proposal.id)
    elif scenario.state not in (State.WAITING, State.EXPIRED):
        approve_proposal(users[Role.APPROVER].id, proposal.id)


def apply_scenario(graph: FakeGraphApi, scenario: Scenario, proposal: Proposal, applier: User) -> None:
    external_id = str(proposal.campaign_external_id)
    if scenario.state is State.FAILED:
        graph.add_fault(method="POST", path=external_id, error="budget_too_low")
    elif scenario.state is State.APPLYING:
        graph.add_fault(method="POST", path=external_id, error="server_error")
    elif scenario.state is State.OUT_OF_DATE:
        graph.edit_object(
            external_id, daily_budget=proposal.before["daily_budget_minor"] + OUTSIDE_BUDGET_INCREASE_MINOR
        )
    with suppress(ProposalOutOfDateError):
        apply_proposal(applier.id, proposal.id)
