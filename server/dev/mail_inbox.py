"""A local SMTP server that logs each mail and keeps it for GET /dev/mail."""

import json
import logging
from email import message_from_bytes, policy
from ipaddress import ip_address
from pathlib import Path
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, abort, request

from dev.processes import LOOPBACK_ADDRESS, find_free_port

logger = logging.getLogger(__name__)


class MailInbox:
    """A context manager that serves SMTP on a free loopback port, and appends each mail to path as a JSON line."""

    def __init__(self, path: Path) -> None:
        self.path = path
        path.touch()
        self.smtp_port = find_free_port()
        self._controller = Controller(self, hostname=LOOPBACK_ADDRESS, port=self.smtp_port, server_hostname="localhost")

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._controller.stop()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = message.get_body(preferencelist=["plain"])
        subject, body = str(message["Subject"]), text_part.get_content() if text_part else ""
        for recipient in envelope.rcpt_tos:
            with self.path.open("a") as inbox_file:
                print(json.dumps({"recipient": recipient, "subject": subject, "body": body}), file=inbox_file)
            logger.info("Mail to %s: %s\n%s", recipient, subject, body)
        return "250 OK"


def register_mail_route(app: Flask, inbox_path: Path) -> None:
    @app.get("/dev/mail")
    def list_mail() -> list[dict[str, str]]:
        # The API is open to the local network, and mail contains sign-in codes.
        if not ip_address(request.remote_addr or "").is_loopback:
            abort(404)
        # The text after the last newline is empty, or a mail that is still being written.
        return [json.loads(line) for line in inbox_path.read_text().split("\n")[:-1]]
