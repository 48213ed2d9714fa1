from datetime import timedelta

import pytest
import time_machine

from cueline.accounts.users import PURGE_DELAY
from cueline.core.clock import get_current_time
from cueline.privacy.tasks import purge_deleted_accounts


@pytest.fixture
def delete_account(client):
    """Request the deletion, then run the purge job after `delay`."""

    def request_and_purge(user, delay=PURGE_DELAY + timedelta(minutes=1)):
        assert client.post("/me/deletion", user=user).status_code == 200
        with time_machine.travel(get_current_time() + delay):
            purge_deleted_accounts.run()

    return request_and_purge
