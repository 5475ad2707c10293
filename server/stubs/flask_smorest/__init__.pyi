"""Types for the part of flask-smorest that the server uses; the package ships none."""

from collections.abc import Callable
from typing import Any, TypeVar

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_View = TypeVar("_View", bound=Callable[..., Any])

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: FlaskParser
    def arguments(
        self, schema: Schema | type[Schema], *, location: str = ..., **options: Any
    ) -> Callable[[_View], _View]: ...
    def response(
        self, status_code: int, schema: Any = ..., **options: Any
    ) -> Callable[[Callable[..., Any]], Callable[..., flask.Response]]: ...
    def alt_response(self, status_code: int, response: Any = ..., **options: Any) -> Callable[[_View], _View]: ...
    def doc(self, **description: Any) -> Callable[[_View], _View]: ...

class Api:
    ERROR_SCHEMA: type[Schema]
    spec: APISpec
    def __init__(self, app: flask.Flask, *, spec_kwargs: dict[str, Any]) -> None: ...
    def register_blueprint(self, blueprint: Blueprint) -> None: ...
