"""Splitting of an address list pasted from a mail client, a spreadsheet or a chat.

Text is discarded only where the syntax marks it as a name or a heading. Any other text can be part of a mistyped
address, as "jane." is in "jane. doe@example.com", whose remainder is somebody else's mailbox.
"""

import re
import unicodedata

SEPARATORS = ",;、،؛"
ENTRY_SEPARATOR = re.compile(f"[{SEPARATORS}|]")
COLUMN_SEPARATOR = re.compile(r"\t|(?:^| )\|(?: |$)")
HEADING = re.compile(r"[^@]*\be-?mails?\b[^@]*", re.IGNORECASE)
# A bullet, a list number, or a label such as "To:".
LINE_PREFIX = re.compile(r"^ *(?:[-\u2013*•]|\d+[.)] |[^@:\t]+: )")
NAMED_ADDRESS = re.compile(
    rf"""(?:^|(?<=[{SEPARATORS}>]))\ *
    (?: "[^"]{{0,100}}"
      | (?P<name> (?:[^\W\d_a-z][\w'’-]{{0,50}},)? [^@<>{SEPARATORS}]{{0,100}}? )  # Can be "Cole, Ana".
    )
    \ *[<(\[] (?P<address> [^<>()\[\]@]{{0,100}}@[^<>()\[\]]{{0,254}} ) [>)\]]""",
    re.VERBOSE,
)
# As in "ana@example.com (Ana Cole)".
TRAILING_NAME = re.compile(rf"(?<=\w) \([^()@]*\)(?= *(?:[{SEPARATORS}]|$))")
# As in "dana.example.com", "jane." or "jane_".
ADDRESS_PART = re.compile(r"\w\.[a-z]{2,}\b|^[a-z0-9]+[._+-]$")
ENCLOSING_CHARACTERS = "<>()[]\"'“”‘’«»"


def split_address_list(text: str) -> list[str]:
    """Return each fragment of text that must be an address, valid or not."""
    text = "".join(
        character for character in unicodedata.normalize("NFKC", text) if unicodedata.category(character) != "Cf"
    )
    lines = [line for line in text.splitlines() if line.strip()]
    column_separator = COLUMN_SEPARATOR
    if lines and HEADING.fullmatch(lines[0]) and not ADDRESS_PART.search(lines[0]):
        heading = lines.pop(0)
        # Only a heading distinguishes the CSV row "Jane,doe@example.com" from a mistyped address.
        if ENTRY_SEPARATOR.search(heading):
            column_separator = ENTRY_SEPARATOR
    return [
        fragment
        for line in lines
        for cell in list_address_cells(LINE_PREFIX.sub("", line), column_separator)
        for entry in ENTRY_SEPARATOR.split(remove_names(cell))
        for fragment in split_entry(entry)
    ]


def list_address_cells(line: str, column_separator: re.Pattern[str]) -> list[str]:
    """Omit the cells of a table row that hold other data. A line without an address is returned whole."""
    cells = column_separator.split(line)
    return [cell for cell in cells if "@" in cell or ADDRESS_PART.search(cell)] or [line]


def remove_names(cell: str) -> str:
    def remove_name(match: re.Match[str]) -> str:
        return match[0] if ADDRESS_PART.search(match["name"] or "") else f",{match['address']},"

    return TRAILING_NAME.sub("", NAMED_ADDRESS.sub(remove_name, cell))


def split_entry(entry: str) -> list[str]:
    """Split at spaces only if every word is meant as an address."""
    words = [word.rstrip(".").strip(ENCLOSING_CHARACTERS).removeprefix("mailto:") for word in entry.split()]
    words = [word for word in words if word]
    return words if all("@" in word for word in words) else [" ".join(entry.split())]
