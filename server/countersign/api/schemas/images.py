from flask_smorest.fields import Upload
from marshmallow import fields

from countersign.api.schemas.base import RequestSchema, ResponseSchema


class ImageUploadSchema(RequestSchema):
    file = Upload(required=True)


class ImageSchema(ResponseSchema):
    id = fields.UUID()
    width = fields.Integer()
    height = fields.Integer()
