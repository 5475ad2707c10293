"""The requests of an agency's members."""

import time
from itertools import count
from uuid import uuid4

from PIL import Image

from tests.faults.agency import INITIAL_BUDGET_MINOR
from tests.support.batch_requests import build_selection_body
from tests.support.image_requests import encode_file
from tests.support.plan_requests import build_ad
from tests.support.proposal_requests import build_pause_body, build_proposal_body, build_resume_body

MAX_APPLY_COUNT = 4
APPLY_RETRY_DELAY_SECONDS = 0.7
TEMPORARY_REFUSALS = ("writes_stopped", "campaign_busy", "meta_rate_limited", "meta_unavailable")


class Team:
    def __init__(self, agency, graph, client, journal):
        self.agency = agency
        self._graph = graph
        self._client = client
        self._journal = journal
        # No budget, plan name or image is used twice, so a write identifies its proposal.
        self._unique_numbers = count(1)

    def propose_change(self, target, random):
        """Return the id of the new proposal, or None if it was refused."""
        graph_object = self._graph.find_ad_object(target.external_id)
        if graph_object.daily_budget and random.random() < 0.7:
            values = ({"dailyBudgetMinor": graph_object.daily_budget}, {"dailyBudgetMinor": self._generate_budget()})
            body = build_proposal_body(target.campaign, "set_daily_budget", *values, target.ad_set)
        else:
            build_body = build_pause_body if graph_object.status == "ACTIVE" else build_resume_body
            body = build_body(target.campaign, ad_set=target.ad_set)
        return self._post_proposal(body, random)

    def propose_plan(self, random):
        number = next(self._unique_numbers)
        plan = {
            "name": f"Plan {number}",
            "objective": "OUTCOME_TRAFFIC",
            "specialAdCategories": [],
            "dailyBudgetMinor": self._generate_budget(),
            "countries": ["US"],
            "ageMin": 25,
            "ageMax": 54,
            "pageId": self.agency.page_id,
            "ads": [build_ad(self._upload_image(number))],
        } | dict.fromkeys(("instagramUserId", "pixelId", "dsaBeneficiary", "dsaPayor"))
        body = {"type": "campaign_plan", "adAccountId": str(self.agency.plan_account.id), "reason": "New season"}
        return self._post_proposal(body | {"id": str(uuid4()), "after": plan}, random)

    def approve_proposal(self, proposal_id, web_index=0):
        self._post_action(self.agency.approver, proposal_id, "approve", web_index)

    def reject_proposal(self, proposal_id, web_index=0):
        self._post_action(self.agency.approver, proposal_id, "reject", web_index, json={"note": "Not this week"})

    def withdraw_proposal(self, proposal_id, web_index=0):
        self._post_action(self.agency.proposer, proposal_id, "withdraw", web_index)

    def apply_proposal(self, proposal_id, web_index=0):
        for _ in range(MAX_APPLY_COUNT):
            exchange = self._post_action(self.agency.applier, proposal_id, "apply", web_index)
            if exchange.response_body.get("code") not in TEMPORARY_REFUSALS:
                return
            time.sleep(APPLY_RETRY_DELAY_SECONDS)

    def start_batch(self, action, proposal_ids, web_index):
        actor = self.agency.approver if action == "approve" else self.agency.batch_applier
        body = build_selection_body(self.agency.organization.id, action, proposal_ids) | {"id": str(uuid4())}
        self._client.post_until_answered(actor, "batch", body["id"], "/batches", web_index, json=body)

    def set_stop(self):
        """Return the stoppedAt of the stop."""
        return self._post_to_organization("stop", "stop", {"writeStopped": True}).response_body["stoppedAt"]

    def lift_stop(self, stopped_at):
        self._post_to_organization("lift", "stop", {"writeStopped": False, "stoppedAt": stopped_at})

    def request_sync(self):
        self._post_to_organization("sync", "sync", None)

    def edit_in_ads_manager(self, target):
        graph_object = self._graph.find_ad_object(target.external_id)
        if graph_object.daily_budget:
            self._graph.edit_object(graph_object.id, daily_budget=self._generate_budget())
        else:
            self._graph.edit_object(graph_object.id, status="PAUSED" if graph_object.status == "ACTIVE" else "ACTIVE")

    def _generate_budget(self):
        return INITIAL_BUDGET_MINOR + next(self._unique_numbers)

    def _post_proposal(self, body, random):
        request = (self.agency.proposer, "propose", body["id"], "/proposals", random.randrange(2))
        if not self._client.post_until_answered(*request, json=body).is_acknowledged:
            return None
        self._journal.created_ids.append(body["id"])
        return body["id"]

    def _upload_image(self, number):
        org_id = self.agency.organization.id
        file = ("photo", encode_file(Image.new("RGB", (600 + number % 100, 400 + number // 100), "teal")))
        request = (self.agency.proposer, "upload", org_id, f"/images?orgId={org_id}")
        return self._client.post_until_answered(*request, files={"file": file}).response_body.get("id")

    def _post_action(self, actor, proposal_id, action, web_index, **options):
        path = f"/proposals/{proposal_id}/{action}"
        return self._client.post_until_answered(actor, action, proposal_id, path, web_index, **options)

    def _post_to_organization(self, action, path_suffix, body):
        org_id = self.agency.organization.id
        path = f"/orgs/{org_id}/{path_suffix}"
        return self._client.post_until_answered(self.agency.admin, action, org_id, path, json=body)
