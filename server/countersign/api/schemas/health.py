from marshmallow import fields

from countersign.api.schemas.base import ResponseSchema


class HealthSchema(ResponseSchema):
    status = fields.String()


class ServerInfoSchema(ResponseSchema):
    console_url = fields.String()
