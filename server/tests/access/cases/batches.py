from uuid import uuid4

from tests.access.route_case import APPLIER_ROLES, APPROVER_ROLES, Ownership, RouteCase
from tests.support.batch_requests import build_selection_body, post_batch
from tests.support.factories import update_row


def build_summary_request(tenant, _member):
    return {"json": build_selection_body(tenant.organization.id, "approve", [tenant.create_waiting_proposal()])}


def build_apply_request(tenant, _member):
    body = build_selection_body(tenant.organization.id, "apply", [tenant.create_approved_proposal()])
    return {"json": body | {"id": uuid4()}}


def build_read_request(tenant, member):
    """A batch stays readable after its requester has lost the permission."""
    permissions = member.membership.perms
    update_row(member.membership, perms=["approve"])
    batch = post_batch(member, "approve", [tenant.create_waiting_proposal()]).json
    update_row(member.membership, perms=permissions)
    return {"batch_id": batch["id"]}


def build_list_request(tenant, member):
    build_read_request(tenant, member)
    return {"query_string": {"orgId": tenant.organization.id}}


CASES = [
    RouteCase("POST /batches/summary", Ownership.ACCOUNT, build_summary_request, APPROVER_ROLES),
    RouteCase("POST /batches", Ownership.ACCOUNT, build_apply_request, APPLIER_ROLES),
    RouteCase("GET /batches", Ownership.ORGANIZATION, build_list_request),
    RouteCase("GET /batches/{batch_id}", Ownership.ORGANIZATION, build_read_request),
]
