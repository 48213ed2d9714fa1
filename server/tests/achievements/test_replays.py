from uuid import uuid4

from cueline.achievements.definitions import ACHIEVEMENTS, Metric
from cueline.achievements.replays import find_user_ids_to_measure
from cueline.rules.elo import RatingState
from cueline.rules.replay import RatedMatch, ReplayResult

WINNER_ID, LOSER_ID = uuid4(), uuid4()


def build_match(winner_rating, loser_rating):
    states = (RatingState(winner_rating, 30), RatingState(loser_rating, 30))
    return RatedMatch(1, WINNER_ID, LOSER_ID, True, *states, 10, -10)


def find_user_ids(stored, changed):
    return find_user_ids_to_measure(ReplayResult([changed], [stored]))


def test_shift_that_crosses_no_threshold_needs_no_measurement():
    assert find_user_ids(build_match(1510, 1200), build_match(1508, 1203)) == set()


def test_player_whose_rating_falls_below_a_target_is_measured():
    assert find_user_ids(build_match(1490, 1200), build_match(1489, 1200)) == {WINNER_ID}


def test_winner_whose_rating_gap_reaches_the_target_is_measured():
    assert find_user_ids(build_match(1100, 1249), build_match(1100, 1250)) == {WINNER_ID}


def test_player_who_still_reaches_the_target_in_another_match_needs_no_measurement():
    stored_matches = [build_match(1490, 1200), build_match(1500, 1200)]
    changed_matches = [build_match(1489, 1200), build_match(1499, 1200)]

    assert find_user_ids_to_measure(ReplayResult(changed_matches, stored_matches)) == set()


def test_one_match_reaches_every_giant_kill_target():
    """A higher target would depend on matches that `find_reached_targets` does not read."""
    targets = {item.target for item in ACHIEVEMENTS if item.metric is Metric.GIANT_KILL_COUNT}

    assert targets == {1}
