"""The database's rows and Meta's request log after a run, with each write attributed to a proposal."""

import base64
from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.core.database import db
from countersign.proposals.batches.models import Batch
from countersign.proposals.models import Proposal
from countersign.proposals.plans.models import PlanStep
from tests.fakes.graph_api.records import RecordedRequest


@dataclass(frozen=True)
class Write:
    """proposal is None if no proposal with these values had started a write. step is None for a change."""

    request: RecordedRequest
    proposal: Proposal | None
    step: PlanStep | None = None

    @property
    def is_accepted(self):
        return self.request.response is not None and "error" not in self.request.response

    def __str__(self):
        request, proposal_id = self.request, self.proposal and self.proposal.id
        return f"POST {request.path} at {request.received_at:%H:%M:%S.%f} (proposal_id={proposal_id})"


class RunRecords:
    def __init__(self, graph, journal, postgresql_log):
        self.journal = journal
        self.postgresql_log = postgresql_log
        self.proposals_by_id = {str(proposal.id): proposal for proposal in db.session.scalars(select(Proposal))}
        self.batches_by_id = {str(batch.id): batch for batch in db.session.scalars(select(Batch))}
        self.steps = db.session.scalars(select(PlanStep)).all()
        self._events_by_subject_id = defaultdict(list)
        for event in db.session.scalars(select(AuditEvent).order_by(AuditEvent.id)):
            self._events_by_subject_id[str(event.subject_id)].append(event)
        self._reads_by_path = defaultdict(list)
        for request in graph.requests:
            if request.method == "GET" and request.response and "error" not in request.response:
                self._reads_by_path[request.path].append(request)
        self.writes = [
            self._attribute_create(request) if "/" in request.path else self._attribute_update(request)
            for request in graph.writes
        ]

    @property
    def proposals(self):
        return self.proposals_by_id.values()

    def list_events(self, subject_id, *kinds):
        """List the subject's audit events of kinds, or all of them, in the order of their insertion."""
        return [event for event in self._events_by_subject_id[str(subject_id)] if not kinds or event.kind in kinds]

    def list_read_responses(self, path, start, end):
        return [read.response for read in self._reads_by_path[path] if start <= read.handled_at <= end]

    def _attribute_update(self, request):
        candidates = [
            proposal
            for proposal in self.proposals
            if proposal.campaign_id
            and proposal.write_started_at
            and proposal.write_started_at <= request.received_at
            and (get_target_id(proposal), build_update_parameters(proposal)) == (request.path, request.parameters)
        ]
        return Write(request, max(candidates, key=lambda proposal: proposal.write_started_at, default=None))

    def _attribute_create(self, request):
        for step in self.steps:
            if (
                step.write_started_at
                and step.write_started_at <= request.received_at
                and is_step_request(step, request)
            ):
                return Write(request, step.proposal, step)
        return Write(request, None)


def is_step_request(step, request):
    if step.image:
        return request.parameters.get("bytes") == base64.b64encode(step.image.content).decode()
    return request.idempotency_key == f"{step.proposal_id}-{step.position}"


def get_target_id(proposal):
    return (proposal.ad_set or proposal.campaign).external_id


def build_update_parameters(proposal):
    return {name.removesuffix("_minor"): str(value) for name, value in proposal.after.items()}
