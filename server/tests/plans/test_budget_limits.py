from tests.support.ad_factories import create_account, create_ad_set, create_campaign
from tests.support.plan_requests import build_plan_body


def post_budget(proposer, body, daily_budget_minor):
    plan = body["after"] | {"dailyBudgetMinor": daily_budget_minor}
    return proposer.client.post("/proposals", json=body | {"after": plan})


def fetch_limits(proposer, account):
    return proposer.client.get(f"/accounts/{account.id}/plan-options").json["budgetLimits"]


def test_member_can_propose_ten_times_the_largest_budget(member, body, campaign):
    assert post_budget(member, body, 50_000).status_code == 201


def test_member_cannot_exceed_ten_times_the_largest_budget(member, body, campaign):
    issues = post_budget(member, body, 50_001).json["details"]["issues"]

    assert issues == [{"field": "dailyBudgetMinor", "code": "budget_too_high", "limit": 50_000}]


def test_admin_has_no_upper_limit(admin, graph, account, campaign):
    assert post_budget(admin, build_plan_body(graph, account, admin), 50_001).status_code == 201


def test_limits_follow_an_ad_set_with_the_largest_budget(member, graph, account, campaign):
    create_ad_set(graph, create_campaign(graph, account), daily_budget=8000)

    assert fetch_limits(member, account) == {"largestMinor": 8000, "maxMinor": 80_000, "confirmAtOrAboveMinor": 16_000}


def test_archived_campaign_does_not_raise_the_limit(member, graph, account, campaign):
    create_campaign(graph, account, daily_budget=900_000, status="ARCHIVED")

    assert fetch_limits(member, account)["largestMinor"] == 5000


def test_account_without_a_budget_always_needs_a_confirmation(member, graph, organization, campaign):
    new_account = create_account(graph, organization, "New client")

    assert fetch_limits(member, new_account) == {"largestMinor": None, "maxMinor": None, "confirmAtOrAboveMinor": 0}
