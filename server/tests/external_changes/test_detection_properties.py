"""Seeded interleavings of applies, external edits, reads and syncs, compared with a model of what was read."""

from random import Random

import pytest

from countersign.proposals.apply.recovery import recover_proposal
from tests.support.ad_factories import create_campaign
from tests.support.oversight import approve_and_apply, edit_externally, fetch_external_changes
from tests.support.proposal_requests import build_proposal_body, submit_proposal
from tests.support.syncs import block_sync, run_due_sync

STEP_COUNT = 30
# Few values, so that external edits often repeat the values of applied proposals.
VALUES = {"status": ("ACTIVE", "PAUSED"), "daily_budget": (5000, 6000, 7000)}
JSON_NAMES = {"status": "status", "daily_budget": "dailyBudgetMinor"}


class Simulation:
    def __init__(self, graph, clock, account, owner, seed):
        self.graph, self.clock, self.account, self.owner, self.random = graph, clock, account, owner, Random(seed)
        self.campaigns = [create_campaign(graph, account, name, daily_budget=5000) for name in ("First", "Second")]
        self.known_values = {(campaign, name): VALUES[name][0] for campaign in self.campaigns for name in VALUES}
        self.expected_changes = []

    def get_meta_value(self, campaign, name):
        return getattr(self.graph.campaigns[campaign.external_id], name)

    def choose_change(self):
        campaign, name = self.random.choice(self.campaigns), self.random.choice(list(VALUES))
        current = self.get_meta_value(campaign, name)
        return campaign, name, self.random.choice([value for value in VALUES[name] if value != current])

    def record_read(self, campaign):
        """Only an external edit can make Meta's value differ from the known one."""
        for name in VALUES:
            known, current = self.known_values[campaign, name], self.get_meta_value(campaign, name)
            if known != current:
                self.expected_changes.append((campaign.name, {JSON_NAMES[name]: known}, {JSON_NAMES[name]: current}))
            self.known_values[campaign, name] = current

    def build_body(self, campaign, name, value):
        proposal_type = {"ACTIVE": "resume", "PAUSED": "pause"}.get(value, "set_daily_budget")
        before, after = ({JSON_NAMES[name]: item} for item in (self.get_meta_value(campaign, name), value))
        return build_proposal_body(campaign, proposal_type, before, after)

    def edit_campaign(self):
        campaign, name, value = self.choose_change()
        edit_externally(self.graph, campaign, **{name: value})

    def propose_change(self):
        campaign, name, value = self.choose_change()
        self.record_read(campaign)
        submit_proposal(self.owner, self.build_body(campaign, name, value))

    def apply_proposal(self, *, is_verified=True):
        campaign, name, value = self.choose_change()
        self.record_read(campaign)
        proposal_id = submit_proposal(self.owner, self.build_body(campaign, name, value))
        self.clock.advance(seconds=30)
        if not is_verified:
            # The read before the write succeeds.
            self.graph.add_fault(method="GET", path=campaign.external_id, error="server_error", skip_count=1)
        proposal = approve_and_apply(self.owner, proposal_id)
        assert proposal["state"] == ("applied" if is_verified else "applying")
        self.known_values[campaign, name] = value
        return proposal["id"]

    def sync_account(self):
        for campaign in self.campaigns:
            self.record_read(campaign)
        run_due_sync(self.account)

    def apply_during_sync(self):
        with block_sync(self.graph, self.account, self.random.choice(["*/ads", "*/campaigns"])):
            self.apply_proposal()
            for campaign in self.campaigns:
                self.record_read(campaign)

    def sync_before_verification(self):
        proposal_id = self.apply_proposal(is_verified=False)
        self.sync_account()
        self.clock.advance(minutes=1)
        recover_proposal(proposal_id)


@pytest.mark.parametrize("seed", range(8))
def test_reported_changes_are_exactly_the_external_edits_that_a_read_showed(graph, clock, account, owner, seed):
    simulation = Simulation(graph, clock, account, owner, seed)
    simulation.sync_account()
    steps = [
        *[simulation.edit_campaign] * 3,
        simulation.propose_change,
        simulation.apply_proposal,
        simulation.sync_account,
        simulation.apply_during_sync,
        simulation.sync_before_verification,
    ]

    for run_step in simulation.random.choices(steps, k=STEP_COUNT):
        run_step()
    simulation.sync_account()

    reported = [(row["campaign"]["name"], row["before"], row["after"]) for row in fetch_external_changes(owner)]
    assert simulation.expected_changes
    assert sorted(reported, key=str) == sorted(simulation.expected_changes, key=str)
