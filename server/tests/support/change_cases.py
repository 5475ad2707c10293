"""One example of each change type. The tests that use them take the types and target kinds from the registry."""

from dataclasses import dataclass

import pytest

from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.models import CHANGE_TYPES, ProposalType
from countersign.proposals.targets import TargetKind, build_ad_set_target, build_campaign_target
from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.proposal_requests import build_proposal_body


@dataclass(frozen=True)
class ChangeCase:
    # The target's fields in the fake Graph API before the change.
    graph_fields: dict
    before: dict
    after: dict
    write_parameters: dict
    revert_type: ProposalType
    audit_text: str
    tool_name: str
    tool_arguments: dict
    # The effect on the daily budgets that can spend.
    net_minor: int


CHANGE_CASES = {
    ProposalType.PAUSE: ChangeCase(
        graph_fields={"daily_budget": 5000},
        before={"status": "ACTIVE"},
        after={"status": "PAUSED"},
        write_parameters={"status": "PAUSED"},
        revert_type=ProposalType.RESUME,
        audit_text="the pause of",
        tool_name="draft_status_change",
        tool_arguments={"type": "pause"},
        net_minor=-5000,
    ),
    ProposalType.RESUME: ChangeCase(
        graph_fields={"daily_budget": 5000, "status": "PAUSED"},
        before={"status": "PAUSED"},
        after={"status": "ACTIVE"},
        write_parameters={"status": "ACTIVE"},
        revert_type=ProposalType.PAUSE,
        audit_text="the resumption of",
        tool_name="draft_status_change",
        tool_arguments={"type": "resume"},
        net_minor=5000,
    ),
    ProposalType.SET_DAILY_BUDGET: ChangeCase(
        graph_fields={"daily_budget": 5000},
        before={"dailyBudgetMinor": 5000},
        after={"dailyBudgetMinor": 7000},
        write_parameters={"daily_budget": "7000"},
        revert_type=ProposalType.SET_DAILY_BUDGET,
        audit_text="the daily budget change from $50.00 to $70.00 for",
        tool_name="draft_budget_change",
        tool_arguments={"daily_budget": 70},
        net_minor=2000,
    ),
}

parametrize_changes = pytest.mark.parametrize(
    ("change_type", "target_kind"),
    [(change_type, kind) for change_type in CHANGE_TYPES for kind in get_change_definition(change_type).target_kinds],
)


def create_campaign_target(graph, account, graph_fields):
    return build_campaign_target(create_campaign(graph, account, **graph_fields))


def create_ad_set_target(graph, account, graph_fields):
    campaign = create_campaign(graph, account)
    return build_ad_set_target(campaign, create_ad_set(graph, campaign, **graph_fields))


TARGET_FACTORIES = {TargetKind.CAMPAIGN: create_campaign_target, TargetKind.AD_SET: create_ad_set_target}


def create_target(graph, account, change_type, target_kind):
    return TARGET_FACTORIES[target_kind](graph, account, CHANGE_CASES[change_type].graph_fields)


def build_change_body(change_type, target):
    case = CHANGE_CASES[change_type]
    ad_set = target.ad_object if target.kind is TargetKind.AD_SET else None
    return build_proposal_body(target.campaign, change_type, case.before, case.after, ad_set)
