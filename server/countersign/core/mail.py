"""Mail in the recipient's language, rendered from templates/mail and sent through the Mailer adapter."""

import logging
from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path
from smtplib import SMTPRecipientsRefused

from babel import Locale
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from flask_mail import Message
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from countersign.core.errors import ApiError
from countersign.core.runtime import get_adapters, get_settings

TRANSLATIONS_DIRECTORY = Path(__file__).parent.parent / "translations"
MIN_PERMANENT_SMTP_CODE = 500

logger = logging.getLogger(__name__)


class MailUnavailableError(ApiError):
    status_code, code = 503, "mail_unavailable"


class EmailUndeliverableError(ApiError):
    status_code, code = 422, "email_undeliverable"


def send_mail(template_name: str, recipient: str, locale: str, **context: object) -> None:
    """Render subject.txt, body.txt and body.html in the directory template_name, and send them to recipient."""
    environment = get_template_environment(locale)
    subject, text_body, html_body = (
        environment.get_template(f"{template_name}/{file_name}").render(context)
        for file_name in ("subject.txt", "body.txt", "body.html")
    )
    message = Message(
        subject=" ".join(subject.split()),
        sender=get_settings().mail_sender,
        recipients=[recipient],
        body=text_body,
        html=html_body,
    )
    try:
        get_adapters().mailer.send(message)
    except OSError as error:
        # The text of an SMTP error can contain the recipient's address, so only its type is logged.
        logger.error("Mail was not sent: template=%s error=%s", template_name, type(error).__name__)
        if is_recipient_rejected(error):
            raise EmailUndeliverableError("The SMTP server rejected the recipient's address") from None
        raise MailUnavailableError("The SMTP server did not accept the message") from None


def is_recipient_rejected(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        smtp_code >= MIN_PERMANENT_SMTP_CODE for smtp_code, _text in error.recipients.values()
    )


@cache
def get_template_environment(locale: str) -> Environment:
    """Return the environment for locale."""
    babel_locale = Locale.parse(locale, sep="-")
    environment = Environment(
        loader=PackageLoader("countersign", "templates/mail"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        extensions=["jinja2.ext.i18n"],
        trim_blocks=True,
    )
    environment.install_gettext_translations(load_translations(locale), newstyle=True)  # type: ignore[attr-defined]
    environment.globals.update(language=locale, text_direction=babel_locale.text_direction)
    return environment


def load_translations(locale: str) -> NullTranslations:
    """Compile the .po catalog of locale in memory. A message that it does not translate is rendered in English."""
    catalog_path = TRANSLATIONS_DIRECTORY / locale.replace("-", "_") / "LC_MESSAGES" / "messages.po"
    if not catalog_path.exists():
        return NullTranslations()
    compiled_catalog = BytesIO()
    with catalog_path.open("rb") as catalog_file:
        write_mo(compiled_catalog, read_po(catalog_file))
    compiled_catalog.seek(0)
    return GNUTranslations(compiled_catalog)
