"""A proposal's notifications name the object that it changes."""

import pytest
from sqlalchemy import update

from countersign.core.database import db
from countersign.notifications.models import Notification
from countersign.notifications.tasks import enqueue_digests
from countersign.proposals.models import ProposalType
from countersign.proposals.targets import TargetKind
from tests.support.change_cases import CHANGE_CASES, TARGET_FACTORIES, build_change_body, parametrize_changes
from tests.support.notifications import list_inbox
from tests.support.proposal_requests import submit_proposal


@pytest.fixture
def propose_change(graph, account, member):
    def submit_change(change_type, target_kind, target_name="Named target"):
        target = TARGET_FACTORIES[target_kind](
            graph, account, CHANGE_CASES[change_type].graph_fields | {"name": target_name}
        )
        submit_proposal(member, build_change_body(change_type, target))

    return submit_change


@pytest.fixture
def deliver_digest(approver, clock, mailer):
    def run_digest_task():
        clock.advance(minutes=5)
        enqueue_digests()
        return next(message for message in mailer.messages if message.recipients == [approver.user.email])

    return run_digest_task


@parametrize_changes
def test_notification_names_the_target(approver, propose_change, change_type, target_kind):
    propose_change(change_type, target_kind)

    [notification] = list_inbox(approver)

    assert notification["parameters"]["targetKind"] == target_kind
    assert notification["parameters"]["targetName"] == "Named target"


@parametrize_changes
def test_digest_names_the_target(propose_change, deliver_digest, change_type, target_kind):
    propose_change(change_type, target_kind)

    assert "Named target" in deliver_digest().body


def test_digest_names_an_ad_set_before_its_campaign(propose_change, deliver_digest):
    propose_change(ProposalType.PAUSE, TargetKind.AD_SET)

    assert "\nAd set: Named target · Test campaign · Test account · Test Agency\n" in deliver_digest().body


def test_html_digest_escapes_the_target_name_once(propose_change, deliver_digest):
    propose_change(ProposalType.PAUSE, TargetKind.AD_SET, "<b>Q&A</b>")

    assert "Ad set: &lt;b&gt;Q&amp;A&lt;/b&gt; · " in deliver_digest().html


def test_digest_lists_a_notification_without_target_parameters(propose_change, deliver_digest):
    propose_change(ProposalType.PAUSE, TargetKind.AD_SET)
    parameters = {"accountName": "Test account", "campaignName": "Test campaign", "proposalType": "pause"}
    db.session.execute(update(Notification).values(parameters=parameters))
    db.session.commit()

    assert "\nTest campaign · Test account · Test Agency\n" in deliver_digest().body
