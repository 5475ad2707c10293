"""Mail in the recipient's language, rendered from templates/mail and sent through the Mailer adapter."""

import logging
from functools import cache
from pathlib import Path
from smtplib import SMTPRecipientsRefused

from babel import Locale
from babel.support import Translations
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
    """Return the environment for locale. A message without a translation is rendered in English."""
    babel_locale = Locale.parse(locale, sep="-")
    environment = Environment(
        loader=PackageLoader("countersign", "templates/mail"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        extensions=["jinja2.ext.i18n"],
        trim_blocks=True,
    )
    translations = Translations.load(TRANSLATIONS_DIRECTORY, [locale.replace("-", "_")])
    environment.install_gettext_translations(translations, newstyle=True)  # type: ignore[attr-defined]
    environment.globals.update(language=locale, text_direction=babel_locale.text_direction)
    return environment
