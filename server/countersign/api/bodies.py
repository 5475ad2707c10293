"""Reading and writing of JSON bodies, before and after the schemas."""

from collections.abc import Iterator
from itertools import islice
from typing import Any

import orjson
from flask import Request, request
from flask.json.provider import JSONProvider
from marshmallow import Schema, ValidationError, missing
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

# Several times the largest valid body. A schema validates every value, without yielding to other requests.
MAX_VALUE_COUNT = 2000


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
            body = orjson.loads(req.get_data())
        except orjson.JSONDecodeError as error:
            raise BadRequest(f"The body is not valid JSON: {error}") from None
        require_value_count_within_limit(body)
        return body


def require_value_count_within_limit(body: Any) -> None:
    """The error names the field in which the count passes MAX_VALUE_COUNT."""
    remaining_count = MAX_VALUE_COUNT
    for name, value in body.items() if isinstance(body, dict) else []:
        remaining_count -= len(list(islice(iterate_values(value), remaining_count + 1)))
        if remaining_count < 0:
            raise ValidationError({name: [f"The body has more than {MAX_VALUE_COUNT} values."]})


def iterate_values(root: Any) -> Iterator[Any]:
    """Yield root and everything nested in it. Recursion would fail on deep nesting."""
    pending_values = [root]
    while pending_values:
        yield (value := pending_values.pop())
        if isinstance(value, dict | list):
            pending_values.extend(value.values() if isinstance(value, dict) else value)


def refuse_oversized_chunked_body() -> None:
    """Werkzeug truncates a body without Content-Length at the limit, and raises 413 only on the following read.

    Its multipart parser does make that read, under the limit that the route has set.
    """
    if "Transfer-Encoding" in request.headers and request.mimetype != "multipart/form-data":
        request.get_data()
        request.stream.read(1)
