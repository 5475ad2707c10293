"""HTTP test client that checks every JSON response against the OpenAPI description."""

import json
import re
from contextvars import Context
from functools import cache, partialmethod

from jsonschema import Draft202012Validator


class ApiClient:
    def __init__(self, app, access_token=None):
        self.app = app
        self.headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}

    def send_request(self, method, path, *, headers=None, **options):
        if (body := options.pop("json", None)) is not None:
            # The server's own encoder refuses values that a client can send, such as integers above 64 bits.
            options |= {"data": json.dumps(body, default=str), "content_type": "application/json"}
        # An empty context gives the request its own application context and database session, as in production.
        open_request = self.app.test_client().open
        response = Context().run(open_request, path, method=method, headers=self.headers | (headers or {}), **options)
        if response.is_json and response.status_code != 204:
            validate_response(self.app, response)
        return response

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


def validate_response(app, response):
    description = get_description(app)
    schema = {"$ref": "#/components/schemas/Error"}
    if response.status_code < 400:
        request = response.request
        rule, _ = app.url_map.bind("").match(request.path, request.method, return_rule=True)
        path_template = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        responses = description["paths"][path_template][request.method.lower()]["responses"]
        schema = responses[str(response.status_code)]["content"]["application/json"]["schema"]
    Draft202012Validator({**schema, "components": description["components"]}).validate(response.json)


@cache
def get_description(app):
    return app.extensions["api"].spec.to_dict()
