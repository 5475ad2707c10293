from PIL import Image

from tests.access.route_case import Ownership, RouteCase
from tests.support.image_requests import build_upload_request, encode_file
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import submit_proposal


def build_image_upload_request(tenant, _member):
    return build_upload_request(tenant.organization.id, encode_file(Image.new("RGB", (4, 4))))


def build_plan_image_request(tenant, _member):
    body = build_plan_body(tenant.graph, tenant.account, tenant.author)
    submit_proposal(tenant.author, body)
    return {"image_id": body["after"]["ads"][0]["imageId"]}


CASES = [
    RouteCase("POST /images", Ownership.ORGANIZATION, build_image_upload_request),
    RouteCase("GET /images/{image_id}", Ownership.ACCOUNT, build_plan_image_request),
    RouteCase(
        "GET /accounts/{account_id}/plan-options",
        Ownership.ACCOUNT,
        lambda tenant, _: {"account_id": tenant.account.id},
    ),
    RouteCase("GET /countries", Ownership.USER),
]
