from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random

import time_machine

from cueline.accounts.models import User
from cueline.core.transaction import Transaction, open_transaction


@dataclass
class SeedContext:
    current_time: datetime
    random: Random
    users: dict[str, User] = field(default_factory=dict)
    """Every seeded user, by first name in lower case."""
    regular_players: list[User] = field(default_factory=list)
    """The users of Leeds who have played all year."""

    @contextmanager
    def open_past_transaction(self, age: timedelta) -> Iterator[Transaction]:
        """Open a transaction while the clock reads `age` before the start of the seed."""
        with time_machine.travel(self.current_time - age), open_transaction() as transaction:
            yield transaction
