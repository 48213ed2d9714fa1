from collections import Counter
from datetime import timedelta
from random import Random

import pytest

from cueline.core.clock import get_current_time
from cueline.core.transaction import open_transaction
from cueline.matches.models import MatchStatus
from cueline.matches.snapshots import find_snapshot_differences
from cueline.moderation.audit import ActionContext
from cueline.moderation.decisions import Decision, decide_case
from cueline.moderation.models import CaseKind, ModerationAction
from cueline.ratings.verification import find_differences
from cueline.results import responses
from cueline.rules.elo import PROVISIONAL_MATCH_COUNT
from cueline.rules.game_types import GameType
from tests.factories import create_moderator, create_users
from tests.ratings.queries import get_rating
from tests.ratings.reference import assert_stored_values_equal_reference
from tests.results.factories import (
    DISPUTE_REASON,
    create_pending_match,
    create_snapshots,
    restore_match,
    void_matches,
)

ROUND_COUNT = 60
DISPUTE_ACTIONS = [
    ModerationAction.UPHOLD_DISPUTE,
    ModerationAction.VOID_MATCH,
    ModerationAction.DISMISS_DISPUTE,
]


class Simulation:
    """Applies random operations and keeps its own account of the penalties."""

    def __init__(self, seed):
        self.random = Random(seed)
        self.players = create_users(4)
        self.moderator = create_moderator()
        self.matches = []
        self.upheld_matches = set()

    def pick_matches(self, status, match_count=1):
        candidates = [match for match in self.matches if match.status is status]
        return self.random.sample(candidates, min(match_count, len(candidates)))

    def report_match(self):
        """The first player is in most matches, and so crosses the K factor boundary."""
        players = self.random.sample(self.players[1:], 2)
        if self.random.random() < 0.85:
            players[self.random.randrange(2)] = self.players[0]
        game_type = GameType.POOL if self.random.random() < 0.93 else GameType.SNOOKER
        frames_lost = self.random.choice([2, 7])
        self.matches.append(
            create_pending_match(*players, game_type=game_type, frames_lost=frames_lost)
        )

    def confirm_match(self):
        for match in self.pick_matches(MatchStatus.PENDING_CONFIRMATION):
            with open_transaction() as transaction:
                responses.confirm_match(transaction, match.player_b, match.id)

    def dispute_match(self):
        for match in self.pick_matches(MatchStatus.PENDING_CONFIRMATION):
            with open_transaction() as transaction:
                responses.dispute_match(transaction, match.player_b, match.id, DISPUTE_REASON)

    def decide_dispute(self):
        for match in self.pick_matches(MatchStatus.DISPUTED):
            action = self.random.choice(DISPUTE_ACTIONS)
            with open_transaction() as transaction:
                context = ActionContext(transaction, self.moderator, "Checked with the club.")
                decide_case(context, CaseKind.DISPUTE, match.id, Decision(action))
            if action is ModerationAction.UPHOLD_DISPUTE:
                self.upheld_matches.add(match)

    def void_matches(self):
        void_matches(*self.pick_matches(MatchStatus.CONFIRMED, self.random.choice([1, 1, 3])))

    def restore_matches(self):
        for match in self.pick_matches(MatchStatus.VOIDED, 2):
            restore_match(match)
            self.upheld_matches.discard(match)

    def apply_random_operation(self):
        operations = [self.report_match, self.dispute_match, self.decide_dispute]
        operations += [self.void_matches, self.restore_matches] * 2
        self.random.choice(operations)()

    def assert_consistent(self):
        penalty_by_user_id = Counter()
        for match in self.upheld_matches:
            penalty_by_user_id[match.reporter_id] += 5
        assert_stored_values_equal_reference(penalty_by_user_id)
        assert list(find_snapshot_differences()) == []


@pytest.mark.parametrize("seed", [1, 2])
def test_stored_values_always_equal_a_calculation_from_scratch(services, time_machine, seed):
    simulation = Simulation(seed)
    highest_rated_count = 0

    for _ in range(ROUND_COUNT):
        time_machine.move_to(get_current_time() + timedelta(hours=30))
        simulation.report_match()
        simulation.confirm_match()
        create_snapshots(*simulation.players)
        simulation.apply_random_operation()
        simulation.assert_consistent()
        rated_count = get_rating(simulation.players[0]).rated_matches
        highest_rated_count = max(highest_rated_count, rated_count)

    assert highest_rated_count > PROVISIONAL_MATCH_COUNT
    assert list(find_differences()) == []
