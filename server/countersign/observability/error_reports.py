"""Optional reports to Sentry. Flask and Celery log each unhandled exception, so log records are the only source."""

import logging

import sentry_sdk
from sentry_sdk.integrations.atexit import AtexitIntegration
from sentry_sdk.integrations.logging import LoggingIntegration
from sentry_sdk.types import Event, Hint

from countersign.core.runtime import current_request_id
from countersign.core.settings import Settings

# Sentry takes the address of a report that has none, and its location, from the connection.
UNSPECIFIED_IP_ADDRESS = "0.0.0.0"


def init_error_reports(settings: Settings) -> None:
    if settings.sentry_dsn is None:
        return
    sentry_sdk.init(
        dsn=settings.sentry_dsn.get_secret_value(),
        # The default integrations record incoming requests, queries, prompts and outgoing URLs.
        # Meta takes secrets in query strings.
        default_integrations=False,
        auto_enabling_integrations=False,
        integrations=[
            LoggingIntegration(level=None, event_level=logging.ERROR, breadcrumb_level=None),
            AtexitIntegration(callback=lambda _pending_count, _timeout: None),
        ],
        data_collection={"stack_frame_variables": False, "user_info": False, "http_bodies": []},
        auto_session_tracking=False,
        before_send=remove_runtime_values,
    )


def remove_runtime_values(event: Event, _hint: Hint) -> Event:
    """Remove exception messages and log arguments, which can quote input. The request id finds them in the log."""
    for exception in event.get("exception", {}).get("values", []):
        exception.pop("value", None)
    if "logentry" in event:
        event["logentry"] = {"message": event["logentry"]["message"]}
    event.pop("extra", None)
    event["user"] = {"ip_address": UNSPECIFIED_IP_ADDRESS}
    if request_id := current_request_id.get():
        event["tags"] = {"request_id": request_id}
    return event
