import pytest

from tests.support.proposal_requests import build_budget_body, submit_approved_proposal, submit_proposal


@pytest.fixture
def team(owner, admin, approver, applier, member):
    return {"owner": owner, "admin": admin, "approver": approver, "applier": applier, "member": member}


@pytest.fixture
def list_notified_roles(team, push_sender):
    """Return the sorted role of each push of a kind, so that a duplicate appears twice."""
    roles = {person.user.id: role for role, person in team.items()}
    return lambda kind: sorted(roles[push.user_id] for push in push_sender.pushes if push.kind == kind)


@pytest.fixture
def waiting_id(team, member, campaign):
    return submit_proposal(member, build_budget_body(campaign))


@pytest.fixture
def approved_id(team, member, approver, campaign):
    return submit_approved_proposal(member, approver, build_budget_body(campaign))
