from datetime import timedelta

from cueline.core.clock import get_current_time
from cueline.ratings.history import PLAYER_BATCH_SIZE, iterate_player_matches
from cueline.rules.game_types import GameType
from tests.results.factories import create_confirmed_match


def test_player_matches_continue_across_batches_and_sides(user, opponent, time_machine):
    sequences = []
    for index in range(PLAYER_BATCH_SIZE + 3):
        time_machine.move_to(get_current_time() + timedelta(days=3))
        players = (user, opponent) if index % 3 else (opponent, user)
        sequences.append(create_confirmed_match(*players).confirmation_sequence)

    matches = iterate_player_matches(GameType.POOL, user.id, sequences[0])

    assert [match.sequence for match in matches] == sequences[1:]
