from uuid import UUID

from flask import Response, request
from flask_smorest.fields import Upload
from marshmallow import fields
from werkzeug.datastructures import FileStorage

from countersign.api.authentication import create_blueprint, get_request_membership, get_request_user
from countersign.api.rate_limits import get_request_user_key, limiter
from countersign.api.schemas.base import OrgQuerySchema, RequestSchema, ResponseSchema
from countersign.core.database import commit_before_request
from countersign.images.encoding import MAX_FILE_BYTES, build_file_size_error
from countersign.images.models import IMAGE_MEDIA_TYPE, Image
from countersign.images.storage import commit_new_image
from countersign.proposals.plans.image_access import get_visible_image

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = create_blueprint("images")


class ImageUploadSchema(RequestSchema):
    file = Upload(required=True)


class ImageSchema(ResponseSchema):
    id = fields.UUID()
    width = fields.Integer()
    height = fields.Integer()


@blueprint.before_request
def prepare_upload() -> None:
    """Replace the limit for JSON bodies, and refuse an oversized upload before it is read.

    A slow client then sends its file while the request holds no connection.
    """
    if request.method != "POST":
        return
    commit_before_request()
    request.max_content_length = max_bytes = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    if request.content_length and request.content_length > max_bytes:
        raise build_file_size_error(request.content_length)


@blueprint.post("/images")
@limiter.limit("100 per hour", key_func=get_request_user_key)
@blueprint.arguments(OrgQuerySchema, location="query", as_kwargs=True)
@blueprint.arguments(ImageUploadSchema, location="files", as_kwargs=True)
@blueprint.response(201, ImageSchema)
def post_image(org_id: UUID, file: FileStorage) -> Image:
    """Store a photo of up to 10 MB and 50 megapixels as an upright JPEG without metadata."""
    return commit_new_image(get_request_membership(org_id), file.read())


@blueprint.get("/images/<uuid:image_id>")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=IMAGE_MEDIA_TYPE)
def get_image(image_id: UUID) -> Response:
    """Return an image to its uploader, or to a member who may see a proposal that uses it."""
    image = get_visible_image(get_request_user().id, image_id)
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(image.content, mimetype=IMAGE_MEDIA_TYPE, headers=headers)
