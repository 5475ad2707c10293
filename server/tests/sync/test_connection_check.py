import time
from datetime import timedelta

import pytest

from countersign.meta_api.client import GraphClient
from countersign.sync.connection_check import probes
from countersign.sync.connection_check.reports import list_check_reports
from countersign.sync.connection_check.runs import commit_check_request
from countersign.sync.connection_check.tasks import enqueue_due_checks
from tests.fakes.graph_api import ACCESS_TOKEN
from tests.support.ad_factories import create_campaign
from tests.support.console import get_text, sign_in
from tests.support.proposal_requests import build_pause_body, post_action, submit_approved_proposal
from tests.support.syncs import run_due_sync

FIELD_ERROR = {"code": 100, "message": "Invalid field"}


@pytest.fixture(autouse=True)
def ad_set(graph, campaign):
    graph.report_duration = timedelta(0)
    ad_set = graph.add_ad_set(campaign.external_id)
    graph.add_ad(ad_set.id)
    graph.requests.clear()
    return ad_set


@pytest.fixture
def run_check(account, clock):
    def run_until_finished():
        """Return the account's report."""
        commit_check_request(account.business_manager)
        for _ in range(200):
            enqueue_due_checks()
            reports = list_check_reports(account.bm_id)
            if all(report.check.is_finished for report in reports):
                return reports[1]
            clock.advance(seconds=15)
        raise AssertionError("The check did not finish")

    return run_until_finished


@pytest.fixture
def run_command(app, account, clock, monkeypatch):
    monkeypatch.setattr(time, "sleep", lambda seconds: clock.advance(seconds=seconds))
    arguments = ["check-connection", "--org", str(account.org_id)]
    return lambda: app.test_cli_runner().invoke(args=arguments)


def map_problems(report):
    return {result.label: result.detail for result in report.problems}


def list_request_kinds(graph):
    """A request's kind is its edge, its fields and its insights level."""
    return {
        (request.path.partition("/")[2], request.parameters.get("fields"), request.parameters.get("level"))
        for request in graph.requests
    }


def test_every_probe_works_on_a_healthy_account(run_check):
    assert [result.outcome for result in run_check().results] == ["works"] * len(probes.ACCOUNT_PROBES)


def test_check_sends_no_write(graph, run_check):
    run_check()

    assert graph.writes == []


def test_check_sends_every_kind_of_request_of_a_sync(graph, account, run_check):
    run_due_sync(account)
    sync_kinds = list_request_kinds(graph)
    graph.requests.clear()

    run_check()

    assert sync_kinds - list_request_kinds(graph) == set()


def test_refused_read_has_the_message_of_meta(graph, account, run_check):
    graph.add_fault(path="*/promote_pages", error=FIELD_ERROR)

    assert map_problems(run_check()) == {"Facebook Pages": "Invalid field (error 100)"}


def test_refused_account_gets_one_request(graph, account, run_check):
    graph.accounts[account.external_id].error = "permission_missing"

    run_check()

    assert [request.path for request in graph.requests if request.path.startswith("act_")] == [account.external_id]


def test_account_without_ads_skips_the_read_of_one_ad(ad_set, run_check):
    ad_set.ads.clear()

    assert [result.label for result in run_check().filter_results("skipped")] == ["One ad"]


def test_unreadable_row_is_a_warning(graph, campaign, run_check):
    graph.add_fault(path=f"{campaign.external_id}/adsets", body={"data": [{"id": "1"}]})

    assert [result.label for result in run_check().filter_results("warning")] == ["Ad sets of one campaign"]


def test_read_only_assignment_is_a_warning(graph, account, run_check):
    graph.accounts[account.external_id].user_tasks = ["ANALYZE"]

    assert "can’t make changes" in map_problems(run_check())["Ad account"]


def test_insights_that_need_a_report_are_no_failure(graph, account, run_check):
    graph.add_fault(method="GET", path=f"{account.external_id}/insights", error="too_much_data", count=None)

    assert run_check().outcome == "warning"


def test_slow_report_is_polled_until_its_rows_are_read(graph, run_check):
    graph.report_duration = timedelta(minutes=1)

    assert run_check().outcome == "works"


def test_report_that_never_finishes_is_a_warning(graph, run_check):
    graph.report_duration = timedelta(hours=1)

    assert list(map_problems(run_check())) == ["Rows of a background report"]


def test_unexpected_exception_fails_only_its_probe(run_check, monkeypatch):
    monkeypatch.setattr(GraphClient, "create_insights_report", None)

    assert list(map_problems(run_check())) == ["Request for a background report"]


@pytest.mark.parametrize(("tier", "expected_name"), [("development_access", "Limited"), ("standard_access", "Full")])
def test_tier_has_its_current_name(graph, run_check, tier, expected_name):
    graph.quotas.access_tier = tier

    assert run_check().describe_tier().startswith(f"Fits the {expected_name} tier")


@pytest.fixture
def large_account(graph, ad_set):
    graph.quotas.access_tier = "development_access"
    graph.max_page_size = 125
    for _ in range(6000):
        graph.add_ad(ad_set.id)


def test_large_account_does_not_fit_the_limited_tier(large_account, run_check):
    assert run_check().describe_tier().startswith("Too large for the Limited tier")


def test_only_the_first_page_of_a_list_is_read(graph, large_account, run_check):
    run_check()

    assert [request for request in graph.requests if "after" in request.parameters] == []


def test_check_leaves_the_quota_for_two_pauses(graph, account, campaign, member, approver, applier, clock):
    campaigns = [campaign, create_campaign(graph, account)]
    proposal_ids = [submit_approved_proposal(member, approver, build_pause_body(row)) for row in campaigns]
    graph.quotas.access_tier = "development_access"
    graph.quotas.set_usage(account.external_id, 60, clock.now)
    commit_check_request(account.business_manager)

    enqueue_due_checks()

    assert [post_action(applier, proposal_id, "apply").json["state"] for proposal_id in proposal_ids] == ["applied"] * 2


def test_check_continues_after_a_stop_for_quota(graph, account, clock, run_check):
    graph.quotas.access_tier = "development_access"
    graph.quotas.set_usage(account.external_id, 60, clock.now)

    assert run_check().outcome == "works"


def test_check_that_stays_rate_limited_ends_as_failed(graph, run_check):
    graph.add_fault(path="act_*", error="rate_limited", count=None)

    assert "ran out of time" in map_problems(run_check())["Ad account"]


def test_second_request_keeps_an_unfinished_check(account):
    commit_check_request(account.business_manager)
    check_ids = [report.check.id for report in list_check_reports(account.bm_id)]

    commit_check_request(account.business_manager)

    assert [report.check.id for report in list_check_reports(account.bm_id)] == check_ids


def test_new_check_replaces_the_last_results(graph, run_check):
    graph.add_fault(path="*/promote_pages", error=FIELD_ERROR)
    run_check()

    assert run_check().problems == []


def test_console_request_sends_nothing_to_meta(graph, admin, account, monkeypatch):
    monkeypatch.setattr(enqueue_due_checks, "delay", lambda: None)

    page = sign_in(admin).post(f"/connections/{account.bm_id}/check", follow_redirects=True)

    assert "0 of 1 ad account checked" in get_text(page)
    assert graph.requests == []


def test_console_shows_a_refusal(graph, admin, account):
    graph.add_fault(path="*/promote_pages", error=FIELD_ERROR)

    page = sign_in(admin).post(f"/connections/{account.bm_id}/check", follow_redirects=True)

    assert "Facebook Pages: Invalid field (error 100)" in get_text(page)


def test_command_waits_for_the_report(graph, run_command):
    graph.report_duration = timedelta(minutes=1)

    result = run_command()

    assert "  works    Rows of a background report" in result.output.splitlines()
    assert result.exit_code == 0


def test_command_fails_for_a_revoked_token(graph, run_command):
    graph.tokens[ACCESS_TOKEN].error = "token_invalid"

    result = run_command()

    assert "failed   Access token: Meta does not accept the access token" in result.output
    assert result.exit_code == 1
