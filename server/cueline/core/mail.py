import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail, Message

from cueline.core.services import MailMessage

SMTP_TIMEOUT_SECONDS = 10


class BoundedConnection(Connection):
    """Flask-Mail's connection, which by default has no timeout and verifies no certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        tls_context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
            if config.get("MAIL_USE_SSL")
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if config.get("MAIL_USE_TLS"):
            host.starttls(context=tls_context)
        if config.get("MAIL_USERNAME"):
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


class SmtpMailSender:
    """`MailSender` that uses the `MAIL_*` settings of the current app."""

    def send(self, message: MailMessage) -> None:
        mail: Mail = current_app.extensions["mail"]
        # A header is one line, and a subject may contain a player's name.
        subject = " ".join(message.subject.split())
        with BoundedConnection(mail) as connection:
            connection.send(Message(subject, recipients=[message.recipient], body=message.body))
