"""CSV downloads for spreadsheets."""

import csv
import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime
from io import StringIO

from flask import Response, stream_with_context

Cell = str | int | datetime | None

# Excel reads a file without it in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# Text that a spreadsheet would evaluate as a formula, or convert to a number or date.
CONVERTIBLE_TEXT = re.compile(r"\s*[=+\-@]|[\t\r\n]|[\d.,][\d\s.,:/%eE+-]*$")
# Where the list separator is a semicolon, Excel ignores our quotes and starts a cell after a semicolon or line break.
EMBEDDED_FORMULA_START = re.compile(r'(?<=[;\r\n])(?="*[=+\-@])')


def create_csv_response(file_name: str, header: Sequence[str], batches: Iterable[Iterable[Sequence[Cell]]]) -> Response:
    """Stream one chunk per batch of rows, so that memory use does not depend on the row count."""

    def generate_chunks() -> Iterator[str]:
        yield BYTE_ORDER_MARK + format_rows([header])
        yield from map(format_rows, batches)

    response = Response(stream_with_context(generate_chunks()), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response


def format_rows(rows: Iterable[Sequence[Cell]]) -> str:
    buffer = StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(map(format_cell, row) for row in rows)
    return buffer.getvalue()


def format_cell(value: Cell) -> Cell:
    if isinstance(value, datetime):
        return f"{value.astimezone(UTC):%Y-%m-%d %H:%M:%S}"
    if not isinstance(value, str):
        return value
    text = EMBEDDED_FORMULA_START.sub("'", value)
    return f"'{text}" if CONVERTIBLE_TEXT.match(unicodedata.normalize("NFKC", value)) else text
