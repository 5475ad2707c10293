from flask import render_template
from flask_limiter import RateLimitExceeded
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException
from wtforms import Form

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.web_console.refusals import describe_rate_limit

RenderedPage = tuple[str, int]

ERROR_PAGES = {
    403: ("You don’t have access", "Your role doesn’t allow this. Ask an owner or admin of the organization."),
    404: ("Page not found", "It may have been removed, or it belongs to an organization that you aren’t in."),
    413: ("That was too much to send", "Go back, shorten the text and try again."),
    500: ("Something went wrong", "The server couldn’t finish this request. Try again in a moment."),
    503: ("Countersign is unavailable", "The server can’t reach its database. Try again in a few minutes."),
}
DEFAULT_ERROR_PAGE = ("This request didn’t work", "Go back, reload the page and try again.")


def render_page(template_name: str, **context: object) -> RenderedPage:
    """Render templates/console/<template_name>.html, with status 422 if a form in context has errors."""
    has_errors = any(value.errors for value in context.values() if isinstance(value, Form))
    return render_template(f"console/{template_name}.html", **context), 422 if has_errors else 200


def render_error(error: ApiError | HTTPException) -> RenderedPage:
    db.session.rollback()
    status_code = error.status_code if isinstance(error, ApiError) else error.code or 500
    title, message = ERROR_PAGES.get(status_code, DEFAULT_ERROR_PAGE)
    if isinstance(error, CSRFError):
        title = "This page is out of date"
    elif isinstance(error, RateLimitExceeded):
        message = describe_rate_limit()
    return render_template("console/error.html", title=title, message=message), status_code
