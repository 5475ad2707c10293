"""The production Mailer."""

import ssl
from contextlib import ExitStack, suppress
from smtplib import SMTP, SMTP_SSL

from flask import current_app
from flask_mail import Connection, Message

from countersign.core.settings import Settings

IMPLICIT_TLS_PORT = 465


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send(self, message: Message) -> None:
        with SmtpConnection(self.settings) as connection:
            connection.send(message)


class SmtpConnection(Connection):
    """Adds a timeout and certificate verification, which Flask-Mail's own connection lacks."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> SMTP:
        settings = self.settings
        address, timeout = (settings.smtp_host, settings.smtp_port), settings.smtp_timeout_seconds
        is_implicit_tls = settings.smtp_use_tls and settings.smtp_port == IMPLICIT_TLS_PORT
        if is_implicit_tls:
            host: SMTP = SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = SMTP(*address, timeout=timeout)

        with ExitStack() as on_failure:
            on_failure.callback(host.close)
            if settings.smtp_use_tls and not is_implicit_tls:
                host.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            on_failure.pop_all()
        return host

    def __exit__(self, *_exception: object) -> None:
        """Ignore a failed QUIT, which does not change whether the server accepted the message."""
        if self.host:
            with suppress(OSError):
                self.host.quit()
            self.host.close()
