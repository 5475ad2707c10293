"""One JSON object per log line, on standard error."""

import logging
import re
import traceback
from datetime import UTC, datetime

import orjson

from countersign.core.runtime import current_request_id

# These parts of a PostgreSQL error quote the values of a row, such as an email or a password hash.
ROW_VALUES = re.compile(r"(DETAIL|CONTEXT):  .*", re.DOTALL)


class JsonFormatter(logging.Formatter):
    """A record adds its own keys with extra={"fields": {...}}."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": clean_text(record.getMessage()),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = "".join(map(clean_text, traceback.format_exception(*record.exc_info)))
        return orjson.dumps(entry).decode()


def clean_text(text: str) -> str:
    """Remove row values, and escape unpaired surrogates, which UTF-8 cannot encode."""
    return ROW_VALUES.sub(r"\1: [removed]\n", text).encode(errors="backslashreplace").decode()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.captureWarnings(True)
