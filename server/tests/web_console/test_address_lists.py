import pytest

from countersign.web_console.forms.email_list import split_address_list
from tests.support.console import get_text, sign_in


@pytest.mark.parametrize(
    "text",
    [
        "ana@example.com, o'brien@example.com",
        " ana@example.com\r\n\r\no'brien@example.com\n",
        "ana@example.com o'brien@example.com.",
        '"Cole, Ana" <ana@example.com>; P.Obrien <o\'brien@example.com>',
        "Cole, Ana <ana@example.com>; O'Brien, Pat (Finance) <o'brien@example.com>;",
        "Ana Cole<ana@example.com>\tPat O'Brien Jr. [mailto:o'brien@example.com]",
        "To: Ana Cole <ana@example.com>\nCc: <o'brien@example.com>",
        "Name\tEmail\nAna Cole\tana@example.com\nPat\to'brien@example.com",
        "Ana\tCole\tana@example.com\tBuyer\nPat\tO'Brien\to'brien@example.com\t",
        "Email address\nana@example.com\no'brien@example.com",
        "Name,E-mail\nAna Cole,ana@example.com\n\"O'Brien, Pat\",o'brien@example.com",
        "| Ana Cole | ana@example.com |\n| Pat | o'brien@example.com |",
        '"ana@example.com","o\'brien@example.com"',
        '["ana@example.com", "o\'brien@example.com"]',
        "mailto:ana@example.com\u200e、Pat (o'brien@example.com)",
        "ana@example.com (Cole, Ana), o'brien@example.com (Pat)",
        "- ana\uff20example.com\n- 'o'brien@example.com'",
        "1. ana@example.com\n2) o'brien@example.com",
    ],
)
def test_pasted_list_gives_its_addresses(text):
    assert split_address_list(text) == ["ana@example.com", "o'brien@example.com"]


def post_address_list(actor, text):
    return sign_in(actor).post("/members/invitations", emails=text, role="admin", account_access="all")


@pytest.mark.parametrize(
    "text",
    [
        "jane. doe@example.com",
        "Jane.\u00a0Doe@example.com",
        "jane .doe@example.com",
        "jane doe@example.com",
        "jane - doe@example.com",
        "jane,doe@example.com",
        "jane;doe@example.com",
        "jane:doe@example.com",
        "jane|doe@example.com",
        "jane.\ndoe@example.com",
        "jane.\tdoe@example.com",
        'o"brien@example.com',
        "jane(work)doe@example.com",
        "jane.doe @example.com",
        "jane@example.co m",
        "jane@example.co. uk",
        "jane@example.co,uk",
        "jane@example.co\nm",
        "jane@example.co, uk, Bo <bo@example.com>",
        "Jane Doe <jane. doe@example.com>",
        "Jane Doe <jane,doe@example.com>",
        "Jane Doe\tjane. doe@example.com",
        "Name,Email\nJane Doe,jane. doe@example.com",
        "Name\tEmail\nAna\tana@example.com\nBo\t",
        "bo.example.com Ana <ana@example.com>",
        "bo.email.com\nana@example.com",
        "ana@example.com, jane at example dot com",
    ],
)
def test_list_with_a_fragment_that_is_not_an_address_invites_nobody(admin, mailer, text):
    assert post_address_list(admin, text).status_code == 422
    assert mailer.messages == []


def test_refusal_quotes_the_whole_mistyped_address(admin):
    response = post_address_list(admin, "ana@example.com, jane. doe@example.com")

    assert "Correct or remove: “jane. doe@example.com”." in get_text(response)
