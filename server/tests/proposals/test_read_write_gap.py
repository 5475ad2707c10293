"""An edit in Meta between the last read and the write is overwritten, so nothing may wait in that gap."""

from sqlalchemy import select

from countersign.ad_accounts.quota import QuotaUsage
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.proposals.states import lock_proposal
from tests.support.concurrency import suspend_at_request, wait_for_lock_waiters
from tests.support.proposal_requests import (
    build_pause_body,
    fetch_proposal,
    get_refusal,
    post_action,
    submit_approved_proposal,
)


def test_write_is_sent_while_a_sync_holds_the_campaign_row(applier, approved_id, graph):
    db.session.execute(select(Campaign).with_for_update(key_share=True))

    with suspend_at_request(graph, lambda: post_action(applier, approved_id, "apply"), method="POST") as pending_apply:
        db.session.rollback()

    assert pending_apply.result().json["state"] == "applied"


def test_pause_is_sent_while_another_process_holds_the_quota_row(member, approver, applier, campaign, graph):
    pause_id = submit_approved_proposal(member, approver, build_pause_body(campaign))
    db.session.execute(select(QuotaUsage).with_for_update()).one()

    with suspend_at_request(graph, lambda: post_action(applier, pause_id, "apply"), method="POST") as pending_apply:
        db.session.rollback()

    assert pending_apply.result().json["state"] == "applied"


def test_write_is_not_sent_after_a_long_wait_for_a_lock(applier, approved_id, suspend_apply, graph, clock):
    with suspend_apply(approved_id, "GET") as pending_apply:
        lock_proposal(approved_id)
        try:
            graph.faults[-1].release.set()
            wait_for_lock_waiters(1)
            clock.advance(seconds=5)
        finally:
            db.session.rollback()

    assert get_refusal(pending_apply.result()) == (409, "campaign_busy")
    assert fetch_proposal(applier, approved_id)["state"] == "approved"
    assert graph.writes == []
