from decimal import Decimal
from uuid import UUID

import pytest

from countersign.assistant.tools import external_changes, monthly_budgets
from countersign.assistant.tools.performance import FindingArguments, get_findings
from countersign.core.errors import NotFoundError
from countersign.findings.budget_overruns import commit_monthly_budget
from tests.support.ad_factories import create_account
from tests.support.factories import create_member
from tests.support.oversight import edit_externally
from tests.support.proposal_requests import build_pause_body, submit_proposal
from tests.support.syncs import run_due_sync


@pytest.fixture(autouse=True)
def edited_account(graph, account, campaign, owner):
    commit_monthly_budget(owner.membership, account.id, Decimal(100))
    edit_externally(graph, campaign, daily_budget=9000)
    run_due_sync(account)


def test_external_changes_are_in_major_units(owner):
    [change] = external_changes.get_external_changes(owner.membership, external_changes.ExternalChangeArguments())[
        "changes"
    ]

    assert change["before"] == {"daily_budget": 50}
    assert change["after"] == {"daily_budget": 90}


def test_projection_of_a_pause_starts_from_the_listed_projection(campaign, owner):
    arguments = monthly_budgets.ProjectionArguments(
        proposal_id=UUID(submit_proposal(owner, build_pause_body(campaign)))
    )

    [budget] = monthly_budgets.get_monthly_budgets(owner.membership, monthly_budgets.MonthlyBudgetArguments())[
        "budgets"
    ]
    [projection] = monthly_budgets.get_budget_projection(owner.membership, arguments)["projections"]

    assert projection["before"] == budget["projected_spend"]
    assert projection["after"] == 0


def test_overrun_finding_names_its_account(account, owner):
    [finding] = get_findings(owner.membership, FindingArguments())["findings"]

    assert finding["account"] == account.name
    assert finding["campaign"] is None


def test_report_gives_the_share_approved_first(account, owner):
    report = external_changes.get_change_report(
        owner.membership, external_changes.ReportArguments(account_id=account.id, year=2027, month=1)
    )

    assert report["external_count"] == 1
    assert report["approved_first_percent"] == 0


def test_report_of_an_inaccessible_account_is_not_found(graph, organization, account):
    viewer = create_member(organization, "member", account_ids=[create_account(graph, organization, "Other").id])

    with pytest.raises(NotFoundError):
        external_changes.get_change_report(
            viewer.membership, external_changes.ReportArguments(account_id=account.id, year=2027, month=1)
        )
