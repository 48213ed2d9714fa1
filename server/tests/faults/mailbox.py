import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST
from tests.waiting import wait_until

TIMEOUT_SECONDS = 90


class Mailbox:
    """An SMTP server on loopback that keeps what it receives."""

    def __init__(self):
        self.messages = []
        self.is_refusing = False
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            self.address = listener.getsockname()
        self.controller = Controller(self, *self.address, ready_timeout=TIMEOUT_SECONDS)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.messages.append(message)
        if self.is_refusing:
            return f"451 Message '{message['Subject']}' to <{message['To']}> was deferred"
        return "250 OK"

    def list_codes(self, email):
        subjects = [message["Subject"] for message in self.messages if message["To"] == email]
        return [re.search(r"\d{6}", subject).group() for subject in subjects]

    def wait_for_code(self, email):
        return wait_until(lambda: self.list_codes(email), TIMEOUT_SECONDS)[-1]
