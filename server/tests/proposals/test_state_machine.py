"""Random sequences of actions on one campaign. A model predicts each refusal, each state and every write to Meta."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule, run_state_machine_as_test
from sqlalchemy import select

from countersign.core.database import db
from countersign.proposals.apply.attempts import commit_attempt_start
from countersign.proposals.models import Proposal
from countersign.proposals.tasks import expire_proposals, recover_applies
from tests.support.ad_factories import create_account, create_campaign
from tests.support.factories import create_member, create_organization, update_row
from tests.support.proposal_requests import build_proposal_body, post_action, set_write_stop, submit_proposal

OPEN_STATES = ("waiting", "approved")
OPPOSITE_STATUSES = {"ACTIVE": "PAUSED", "PAUSED": "ACTIVE"}
REFUSALS_BY_STATE = {"expired": "proposal_expired", "out_of_date": "proposal_out_of_date"}
FAULTS = {
    "none": None,
    "read_fails": {"method": "GET", "error": "server_error"},
    "write_refused": {"method": "POST", "error": "budget_too_low"},
    "write_lost": {"method": "POST", "error": "server_error"},
    "write_ignored": {"method": "POST", "is_ignored": True},
    "response_lost": {"method": "POST", "drops_connection": True, "takes_effect": True},
    "verification_fails": {"method": "GET", "error": "server_error", "skip_count": 1},
}
# Counted from the newest proposal, which is the most likely to be open.
PROPOSAL_OFFSETS = st.sampled_from([0, 0, 0, 1, 1, 2])


@dataclass
class ModelProposal:
    id: str
    parameters: dict[str, str]
    baseline: tuple
    expires_at: datetime
    state: str = "waiting"
    attempt_started_at: datetime | None = None
    is_written: bool = False


class ProposalMachine(RuleBasedStateMachine):
    def __init__(self, graph, clock):
        super().__init__()
        self.graph, self.clock = graph, clock
        organization = create_organization()
        roles = ("member", "approver", "applier", "admin")
        self.member, self.approver, self.applier, self.admin = (create_member(organization, role) for role in roles)
        self.campaign = create_campaign(graph, create_account(graph, organization), daily_budget=5000)
        self.meta_campaign = graph.campaigns[self.campaign.external_id]
        self.proposals = []
        self.expected_writes = []
        self.stopped_at = None
        self.can_approve = True

    @initialize(is_budget_change=st.booleans())
    def start_with_approved_proposal(self, is_budget_change):
        self.propose_change(is_budget_change, is_approved=True)

    @rule(is_budget_change=st.booleans(), is_approved=st.sampled_from([True, True, False]))
    def propose_change(self, is_budget_change, is_approved):
        status, budget, _ = baseline = self.get_meta_values()
        if is_budget_change:
            values = ("set_daily_budget", {"dailyBudgetMinor": budget}, {"dailyBudgetMinor": budget + 100})
            parameters = {"daily_budget": str(budget + 100)}
        else:
            parameters = {"status": OPPOSITE_STATUSES[status]}
            values = ("pause" if status == "ACTIVE" else "resume", {"status": status}, parameters)
        proposal_id = submit_proposal(self.member, build_proposal_body(self.campaign, *values, expiresInHours=1))
        self.mark_changed_proposals()
        self.proposals.append(ModelProposal(proposal_id, parameters, baseline, self.clock() + timedelta(hours=1)))
        if is_approved:
            self.decide_proposal(0, "approve")

    @rule(offset=PROPOSAL_OFFSETS, action=st.sampled_from(["approve", "reject", "withdraw"]))
    def decide_proposal(self, offset, action):
        proposal = self.get_proposal(offset)
        if action != "withdraw" and not self.can_approve:
            refusal = "permission_denied"
        else:
            refusal = find_state_refusal(proposal, ["waiting"] if action == "approve" else OPEN_STATES)
        response = post_action(self.member if action == "withdraw" else self.approver, proposal.id, action)
        assert response.json.get("code") == refusal
        if refusal is None:
            proposal.state = {"approve": "approved", "reject": "rejected", "withdraw": "withdrawn"}[action]

    @rule(offset=PROPOSAL_OFFSETS)
    def apply_proposal(self, offset):
        self.apply_with_fault(offset, "none")

    @rule(offset=PROPOSAL_OFFSETS, fault=st.sampled_from(list(FAULTS)))
    def apply_with_fault(self, offset, fault):
        proposal = self.get_proposal(offset)
        refusal = self.find_apply_refusal(proposal)
        if refusal is None and fault == "read_fails":
            refusal = "meta_unavailable"
        elif refusal is None and proposal.baseline != self.get_meta_values():
            refusal = "proposal_out_of_date"
            self.mark_changed_proposals()
        if FAULTS[fault]:
            self.graph.add_fault(path=self.campaign.external_id, **FAULTS[fault])

        response = post_action(self.applier, proposal.id, "apply")

        self.graph.clear_faults()
        assert response.json.get("code") == refusal
        if refusal is None:
            self.expected_writes.append(proposal.parameters)
            proposal.state = "failed" if fault == "write_refused" else "applying"
            proposal.attempt_started_at, proposal.is_written = self.clock(), True
            if fault not in ("write_refused", "verification_fails"):
                self.verify_write(proposal)

    @rule(offset=PROPOSAL_OFFSETS)
    def crash_before_write(self, offset):
        proposal = self.get_proposal(offset)
        if self.find_apply_refusal(proposal) is None:
            commit_attempt_start(UUID(proposal.id), self.applier.user.id)
            proposal.state, proposal.attempt_started_at = "applying", self.clock()

    @rule(field=st.sampled_from(["status", "daily_budget"]), budget_step=st.sampled_from([-100, 100]))
    def edit_in_ads_manager(self, field, budget_step):
        status, budget, _ = self.get_meta_values()
        new_value = OPPOSITE_STATUSES[status] if field == "status" else budget + budget_step
        self.graph.edit_object(self.campaign.external_id, **{field: new_value})

    @rule(is_stopped=st.sampled_from([False, False, True]))
    def set_stop(self, is_stopped):
        if is_stopped:
            self.stopped_at = set_write_stop(self.admin).json["stoppedAt"]
        elif self.stopped_at:
            body = {"writeStopped": False, "stoppedAt": self.stopped_at}
            self.stopped_at = self.admin.client.post(f"/orgs/{self.campaign.org_id}/stop", json=body).json["stoppedAt"]

    @rule(can_approve=st.sampled_from([True, True, False]))
    def set_approver_permission(self, can_approve):
        self.can_approve = can_approve
        update_row(self.approver.membership, perms=["approve"] if can_approve else [])

    @rule(seconds=st.sampled_from([7, 61, 1000, 3700]))
    def run_periodic_tasks_after(self, seconds):
        now = self.clock.advance(seconds=seconds)
        recover_applies()
        expire_proposals()
        for proposal in self.proposals:
            if proposal.state == "applying" and now - proposal.attempt_started_at > timedelta(seconds=30):
                self.recover_attempt(proposal, now)
        for proposal in self.proposals:
            if proposal.state in OPEN_STATES and now > proposal.expires_at:
                proposal.state = "expired"

    @invariant()
    def check_states(self):
        statement = select(Proposal.state).filter_by(campaign_id=self.campaign.id).order_by(Proposal.created_at)
        assert db.session.scalars(statement).all() == [proposal.state for proposal in self.proposals]

    @invariant()
    def check_writes(self):
        writes = [write.parameters for write in self.graph.writes if write.path == self.campaign.external_id]
        assert writes == self.expected_writes

    def get_proposal(self, offset):
        return self.proposals[-1 - offset % len(self.proposals)]

    def get_meta_values(self):
        return self.meta_campaign.status, self.meta_campaign.daily_budget, self.meta_campaign.updated_time

    def find_apply_refusal(self, proposal):
        if refusal := find_state_refusal(proposal, ["approved"]):
            return refusal
        if self.stopped_at:
            return "writes_stopped"
        if not self.can_approve:
            return "approval_revoked"
        return "campaign_busy" if any(other.state == "applying" for other in self.proposals) else None

    def mark_changed_proposals(self):
        for proposal in self.proposals:
            if proposal.state in OPEN_STATES and proposal.baseline != self.get_meta_values():
                proposal.state = "out_of_date"

    def verify_write(self, proposal):
        if all(str(getattr(self.meta_campaign, name)) == value for name, value in proposal.parameters.items()):
            proposal.state = "applied"
        self.mark_changed_proposals()

    def recover_attempt(self, proposal, now):
        if not proposal.is_written:
            proposal.state = "approved"
            return
        self.verify_write(proposal)
        if proposal.state == "applying" and now - proposal.attempt_started_at > timedelta(minutes=15):
            proposal.state = "failed"


def find_state_refusal(proposal, allowed_states):
    if proposal.state in allowed_states:
        return None
    return REFUSALS_BY_STATE.get(proposal.state, "proposal_state_changed")


def test_random_action_sequences_follow_the_model(graph, clock):
    run_state_machine_as_test(
        lambda: ProposalMachine(graph, clock),
        settings=settings(
            max_examples=20,
            stateful_step_count=20,
            derandomize=True,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
