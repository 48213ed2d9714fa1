from collections.abc import Callable, Iterator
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
    events: list[tuple[timedelta, Callable[[Transaction], object]]] = field(default_factory=list)
    """The age and action of each scheduled event that has not run yet, oldest first."""

    def schedule_event(self, age: timedelta, action: Callable[[Transaction], object]) -> None:
        """Run `action` between the friendly matches, so that ratings change in time order."""
        self.events.append((age, action))
        self.events.sort(key=lambda event: -event[0])

    def run_events(self, minimum_age: timedelta) -> None:
        while self.events and self.events[0][0] >= minimum_age:
            age, action = self.events.pop(0)
            with self.open_past_transaction(age) as transaction:
                action(transaction)

    @contextmanager
    def open_past_transaction(self, age: timedelta) -> Iterator[Transaction]:
        """Open a transaction while the clock reads `age` before the start of the seed."""
        with time_machine.travel(self.current_time - age), open_transaction() as transaction:
            yield transaction
