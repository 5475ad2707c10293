import re

import pytest
from babel.messages.plurals import get_plural
from babel.messages.pofile import read_po

from countersign.core.mail import TRANSLATIONS_DIRECTORY
from countersign.core.settings import DEFAULT_LOCALE, SUPPORTED_LOCALES

TRANSLATED_LOCALES = [locale.replace("-", "_") for locale in SUPPORTED_LOCALES if locale != DEFAULT_LOCALE]
COUNT_PLACEHOLDER = "%(num)d"

pytestmark = pytest.mark.parametrize("locale", TRANSLATED_LOCALES)


def read_messages(path):
    with (TRANSLATIONS_DIRECTORY / path).open("rb") as catalog_file:
        return [message for message in read_po(catalog_file) if message.id]


def read_translations(locale):
    return read_messages(f"{locale}/LC_MESSAGES/messages.po")


def list_forms(text):
    return [text] if isinstance(text, str) else list(text)


def find_placeholders(text):
    """Return the placeholders of text, and any other percent sign, which would break its formatting."""
    return set(re.findall(r"%\(\w+\)[sd]|%", text))


def test_catalog_has_the_messages_of_the_source_catalog(locale):
    expected_ids = {message.id for message in read_messages("messages.pot")}

    assert {message.id for message in read_translations(locale)} == expected_ids


def test_every_message_is_translated(locale):
    messages = read_translations(locale)

    assert [message.id for message in messages if message.fuzzy or not all(list_forms(message.string))] == []


def test_plural_messages_have_every_form_of_the_locale(locale):
    form_counts = {len(message.string) for message in read_translations(locale) if message.pluralizable}

    assert form_counts == {get_plural(locale).num_plurals}


def test_translations_have_the_placeholders_of_their_source(locale):
    for message in read_translations(locale):
        expected_placeholders = find_placeholders(list_forms(message.id)[-1])
        *specific_forms, general_form = list_forms(message.string)

        assert find_placeholders(general_form) == expected_placeholders, message.id
        # A singular or dual form can express the count in words.
        for form in specific_forms:
            assert find_placeholders(form) | {COUNT_PLACEHOLDER} == expected_placeholders, message.id
