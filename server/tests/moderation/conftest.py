import pytest

from tests.factories import create_moderator
from tests.moderation.factories import MODERATOR_REASON


class ModerationClient:
    """Calls the moderation routes as one moderator, with a valid reason."""

    def __init__(self, client, moderator):
        self._client = client
        self._moderator = moderator

    def get(self, path, **query):
        return self._client.get(path, user=self._moderator, query_string=query)

    def send(self, path, method="POST", **body):
        body = {"reason": MODERATOR_REASON} | body
        return self._client.open(path, method=method, user=self._moderator, json=body)

    def list_cases(self, **query):
        return self.get("/moderation/cases", **query).json["items"]

    def get_case(self, kind, case_id):
        return self.get(f"/moderation/cases/{case_id}", kind=kind).json

    def decide_case(self, kind, case_id, action, **body):
        return self.send(f"/moderation/cases/{case_id}/decision", kind=kind, action=action, **body)

    def apply_action(self, player, action):
        return self.send(f"/moderation/players/{player.id}/actions", action=action)

    def list_audit_entries(self):
        return self.get("/moderation/audit-log").json["items"]


@pytest.fixture
def moderator(services):
    return create_moderator()


@pytest.fixture
def moderation(client, moderator):
    return ModerationClient(client, moderator)
