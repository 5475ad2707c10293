import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

from countersign.core import mail
from countersign.core.settings import SUPPORTED_LOCALES
from tests.support.sign_up import get_last_code, post_sign_up

GERMAN_CATALOG = """
msgid "Confirm your email"
msgstr "E-Mail-Adresse bestätigen"
"""


@pytest.fixture
def german_catalog(tmp_path, monkeypatch):
    catalog_path = tmp_path / "de" / "LC_MESSAGES" / "messages.po"
    catalog_path.parent.mkdir(parents=True)
    catalog_path.write_text(GERMAN_CATALOG, encoding="utf-8")
    monkeypatch.setattr(mail, "TRANSLATIONS_DIRECTORY", tmp_path)
    mail.get_template_environment.cache_clear()
    yield
    mail.get_template_environment.cache_clear()


@pytest.mark.parametrize("locale", SUPPORTED_LOCALES)
def test_every_part_of_the_mail_has_the_same_code(anonymous_client, mailer, locale):
    post_sign_up(anonymous_client, locale=locale)

    [message] = mailer.messages
    assert get_last_code(mailer) in message.subject
    assert get_last_code(mailer) in message.html


def test_arabic_mail_is_right_to_left(anonymous_client, mailer):
    post_sign_up(anonymous_client, locale="ar")

    assert '<html lang="ar" dir="rtl">' in mailer.messages[0].html


def test_mail_uses_the_catalog_of_the_locale(anonymous_client, mailer, german_catalog):
    post_sign_up(anonymous_client, locale="de")

    assert "E-Mail-Adresse bestätigen" in mailer.messages[0].html


def test_untranslated_message_is_in_english(anonymous_client, mailer, german_catalog):
    post_sign_up(anonymous_client, locale="de")

    assert "The code is valid for 10 minutes." in mailer.messages[0].body


def test_source_catalog_has_the_messages_of_the_templates():
    extracted = extract_from_dir(mail.TRANSLATIONS_DIRECTORY.parent / "templates" / "mail", [("**", "jinja2")])
    with (mail.TRANSLATIONS_DIRECTORY / "messages.pot").open("rb") as catalog_file:
        catalog = read_po(catalog_file)

    assert {message.id for message in catalog if message.id} == {message for _path, _line, message, *_ in extracted}
