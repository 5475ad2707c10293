"""What one client does with one or more proposals. Each scenario takes the team, the journal and a seeded Random."""

from functools import partial

from tests.faults.agency import BATCH_ID_PREFIX, WEB_ID_PREFIXES
from tests.support.concurrency import run_concurrently

BATCH_SIZE = 6
OUTSIDE_EDIT = "edit in Ads Manager"


def apply_once(team, _journal, random):
    web_index, target = choose_web_target(team, random)
    if proposal_id := submit_approved_change(team, target, random):
        team.apply_proposal(proposal_id, web_index)


def apply_from_both_processes(team, _journal, random):
    _, target = choose_web_target(team, random)
    if proposal_id := submit_approved_change(team, target, random):
        run_concurrently(*(partial(team.apply_proposal, proposal_id, web_index) for web_index in (0, 1, 0, 1)))


def apply_competing_proposals(team, _journal, random):
    _, target = choose_web_target(team, random)
    proposal_ids = [submit_approved_change(team, target, random) for _ in range(2)]
    if all(proposal_ids):
        run_concurrently(
            *(partial(team.apply_proposal, proposal_id, index) for index, proposal_id in enumerate(proposal_ids))
        )


def revoke_during_apply(team, _journal, random):
    web_index, target = choose_web_target(team, random)
    revoke_proposal = random.choice([team.reject_proposal, team.withdraw_proposal])
    if proposal_id := submit_approved_change(team, target, random):
        run_concurrently(
            partial(team.apply_proposal, proposal_id, web_index), partial(revoke_proposal, proposal_id, 1 - web_index)
        )


def apply_without_approval(team, _journal, random):
    web_index, target = choose_web_target(team, random)
    if proposal_id := team.propose_change(target, random):
        for send_request in (team.apply_proposal, team.approve_proposal, team.reject_proposal, team.apply_proposal):
            send_request(proposal_id, web_index)


def apply_after_outside_edit(team, journal, random):
    web_index, target = choose_web_target(team, random)
    proposal_id = submit_approved_change(team, target, random)
    team.edit_in_ads_manager(target)
    journal.fault_names.append(OUTSIDE_EDIT)
    if proposal_id:
        team.apply_proposal(proposal_id, web_index)


def apply_in_batch(team, _journal, random):
    """A single apply competes with the batch for one of its items."""
    targets = random.sample(team.agency.targets_by_prefix[BATCH_ID_PREFIX], BATCH_SIZE)
    if proposal_ids := [proposal_id for target in targets if (proposal_id := team.propose_change(target, random))]:
        team.start_batch("approve", proposal_ids, random.randrange(2))
        team.start_batch("apply", proposal_ids, random.randrange(2))
        team.apply_proposal(random.choice(proposal_ids), random.randrange(2))


def apply_plan(team, _journal, random):
    if proposal_id := team.propose_plan(random):
        team.approve_proposal(proposal_id)
        run_concurrently(partial(team.apply_proposal, proposal_id, 0), partial(team.apply_proposal, proposal_id, 1))


def request_sync(team, _journal, _random):
    team.request_sync()


def choose_web_target(team, random):
    web_index = random.randrange(2)
    return web_index, random.choice(team.agency.targets_by_prefix[WEB_ID_PREFIXES[web_index]])


def submit_approved_change(team, target, random):
    if proposal_id := team.propose_change(target, random):
        team.approve_proposal(proposal_id, random.randrange(2))
    return proposal_id


SCENARIO_COUNTS = {
    apply_once: 10,
    apply_from_both_processes: 3,
    apply_competing_proposals: 2,
    revoke_during_apply: 2,
    apply_without_approval: 1,
    apply_after_outside_edit: 2,
    apply_in_batch: 2,
    apply_plan: 2,
    request_sync: 1,
}
