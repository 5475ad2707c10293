"""Extraction of addresses from a list pasted from a mail client, a spreadsheet or a chat."""

import re
import unicodedata

ENTRY_SEPARATOR = re.compile(r"[\r\n,;、،؛]")
WORD_SEPARATOR = re.compile(r"""[\s<>()\[\]"“”|:]+""")
NAMED_ADDRESS = re.compile(r"[^<>@]*<([^<>]*)>")
# A word such as "dana.example.com" is a mistyped address. Other words without "@" are names or column headings.
DOMAIN_ENDING = re.compile(r"\w\.[a-z]{2,}$")


def extract_addresses(text: str) -> list[str]:
    """Return each word of text that is meant as an address, valid or not."""
    text = "".join(
        character for character in unicodedata.normalize("NFKC", text) if unicodedata.category(character) != "Cf"
    )
    addresses = []
    for entry in ENTRY_SEPARATOR.split(text):
        words = (word.strip("'‘’.•") for word in WORD_SEPARATOR.split(NAMED_ADDRESS.sub(r" \1 ", entry)))
        addresses += [word for word in words if "@" in word or DOMAIN_ENDING.search(word)]
    return addresses
