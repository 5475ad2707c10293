"""Reading and writing of JSON bodies, before and after the schemas."""

from typing import Any

import orjson
from flask import Request, request
from flask.json.provider import JSONProvider
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest


class OrjsonProvider(JSONProvider):
    def dumps(self, obj: Any, **_options: Any) -> str:
        # Marshmallow keys the errors of a list by integer index.
        return orjson.dumps(obj, option=orjson.OPT_NON_STR_KEYS).decode()

    def loads(self, s: str | bytes, **_options: Any) -> Any:
        return orjson.loads(s)


class OrjsonParser(FlaskParser):
    """The standard decoder accepts unpaired surrogates, and raises other errors for deep nesting and long numbers."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        if not (req.is_json and req.get_data()):
            return missing
        try:
            return orjson.loads(req.get_data())
        except orjson.JSONDecodeError as error:
            raise BadRequest(f"The body is not valid JSON: {error}") from None


def refuse_oversized_chunked_body() -> None:
    """Werkzeug truncates a body without Content-Length at the limit, and raises 413 only on the following read.

    Its multipart parser does make that read, under the limit that the route has set.
    """
    if "Transfer-Encoding" in request.headers and request.mimetype != "multipart/form-data":
        request.get_data()
        request.stream.read(1)
