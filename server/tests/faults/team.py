"""The requests of an agency's members."""

import time
from collections import Counter
from itertools import count
from uuid import uuid4

from PIL import Image

from tests.faults.agency import INITIAL_BUDGET_MINOR
from tests.support.batch_requests import build_selection_body
from tests.support.image_requests import encode_file
from tests.support.plan_requests import build_ad
from tests.support.proposal_requests import build_pause_body, build_proposal_body, build_resume_body

MAX_APPLY_COUNT = 4
# Per object. Meta allows an ad set four budget edits an hour, and a batch would wait that long for a fifth.
MAX_BUDGET_COUNT = 3
APPLY_RETRY_DELAY_SECONDS = 0.7
TEMPORARY_REFUSALS = ("writes_stopped", "campaign_busy", "meta_rate_limited", "meta_unavailable")


class Team:
    def __init__(self, agency, graph, client):
        self.agency = agency
        self._graph = graph
        self._client = client
        self.created_ids = []
        self._budget_counts = Counter()
        # No budget, plan name or image is used twice, so a write identifies its proposal.
        self._unique_numbers = count(1)

    def propose_change(self, target, random):
        """Return the id of the new proposal, or None if it was refused."""
        graph_object = self._graph.find_ad_object(target.external_id)
        is_budget_change = graph_object.daily_budget and random.random() < 0.7
        is_budget_change = is_budget_change and self._budget_counts[target.external_id] < MAX_BUDGET_COUNT
        return (self.propose_budget if is_budget_change else self.propose_status)(target, random)

    def propose_budget(self, target, random):
        self._budget_counts[target.external_id] += 1
        budgets = (self._graph.find_ad_object(target.external_id).daily_budget, self._generate_budget())
        values = [{"dailyBudgetMinor": budget} for budget in budgets]
        return self._post_proposal(
            build_proposal_body(target.campaign, "set_daily_budget", *values, target.ad_set), random
        )

    def propose_status(self, target, random):
        is_active = self._graph.find_ad_object(target.external_id).status == "ACTIVE"
        build_body = build_pause_body if is_active else build_resume_body
        return self._post_proposal(build_body(target.campaign, ad_set=target.ad_set), random)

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
                break
            time.sleep(APPLY_RETRY_DELAY_SECONDS)
        return exchange

    def start_batch(self, action, proposal_ids, web_index):
        actor = self.agency.approver if action == "approve" else self.agency.batch_applier
        body = build_selection_body(self.agency.organization.id, action, proposal_ids) | {"id": str(uuid4())}
        return self._client.post_until_answered(actor, "batch", body["id"], "/batches", web_index, json=body)

    def set_stop(self):
        return self._post_to_organization("stop", "stop", {"writeStopped": True})

    def lift_stop(self, stop_exchange):
        stopped_at = stop_exchange.response_body["stoppedAt"]
        self._post_to_organization("lift", "stop", {"writeStopped": False, "stoppedAt": stopped_at})

    def request_sync(self):
        return self._post_to_organization("sync", "sync", None)

    def post_image(self, content, web_index=0):
        org_id = self.agency.organization.id
        request = (self.agency.proposer, "upload", org_id, f"/images?orgId={org_id}", web_index)
        return self._client.post_until_answered(*request, files={"file": ("photo", content)})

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
        self.created_ids.append(body["id"])
        return body["id"]

    def _upload_image(self, number):
        image = Image.new("RGB", (600 + number % 100, 400 + number // 100), "teal")
        return self.post_image(encode_file(image)).response_body.get("id")

    def _post_action(self, actor, proposal_id, action, web_index, **options):
        path = f"/proposals/{proposal_id}/{action}"
        return self._client.post_until_answered(actor, action, proposal_id, path, web_index, **options)

    def _post_to_organization(self, action, path_suffix, body):
        org_id = self.agency.organization.id
        path = f"/orgs/{org_id}/{path_suffix}"
        return self._client.post_until_answered(self.agency.admin, action, org_id, path, json=body)
