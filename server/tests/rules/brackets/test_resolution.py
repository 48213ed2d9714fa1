import pytest

from cueline.rules.brackets.layout import BracketSection, TournamentFormat
from cueline.rules.brackets.places import find_winning_place
from cueline.rules.brackets.resolution import MatchState, Outcome, Vacancy
from tests.rules.brackets.simulation import SimulatedTournament, build_win

SINGLE, DOUBLE = TournamentFormat.SINGLE_ELIM, TournamentFormat.DOUBLE_ELIM
WINNERS, LOSERS, FINAL = BracketSection.WINNERS, BracketSection.LOSERS, BracketSection.FINAL


def play_to_first_final(entrant_count):
    """Return a double elimination in which seed 1 is about to meet seed 2 in the first final."""
    tournament = SimulatedTournament(DOUBLE, entrant_count)
    tournament.play_to_end()
    del tournament.outcomes[tournament.get_match(FINAL, 1).node.number]
    tournament.resolve_matches()
    return tournament


def test_first_round_loser_facing_bye_reaches_losers_round_two():
    tournament = SimulatedTournament(DOUBLE, 7)

    tournament.record_win(4, 5)

    assert tournament.get_match(LOSERS, 1).seeds == [5]
    assert tournament.get_match(LOSERS, 2).seeds == [5]


@pytest.mark.parametrize(("entrant_count", "expected_count"), [(2, 2), (4, 6), (23, 44)])
def test_double_elimination_match_count_without_reset(entrant_count, expected_count):
    tournament = play_to_first_final(entrant_count)

    tournament.play_to_end(min)

    assert len(tournament.list_matches(MatchState.PLAYED)) == expected_count
    assert tournament.get_match(FINAL, 2).state is MatchState.SKIPPED


@pytest.mark.parametrize(("entrant_count", "expected_count"), [(2, 3), (4, 7), (23, 45)])
def test_double_elimination_match_count_with_reset(entrant_count, expected_count):
    tournament = play_to_first_final(entrant_count)

    tournament.play_to_end(max)

    assert len(tournament.list_matches(MatchState.PLAYED)) == expected_count


def test_seeds_one_and_two_meet_in_final():
    tournament = SimulatedTournament(SINGLE, 23)

    tournament.play_to_end()

    assert tournament.matches[-1].seeds == [1, 2]


def test_corrected_winner_swaps_players_in_both_brackets():
    tournament = SimulatedTournament(DOUBLE, 4)
    tournament.record_win(1, 4)

    tournament.record_win(4, 1)

    assert tournament.get_match(WINNERS, 2).seeds == [4]
    assert tournament.get_match(LOSERS, 1).seeds == [1]


def test_only_later_matches_on_the_path_depend_on_a_changed_winner():
    tournament = SimulatedTournament(SINGLE, 8)
    tournament.play_to_end()
    match = tournament.get_match(WINNERS, 1)

    assert tournament.find_dependent_numbers(match, build_win(match, 8)) == [5, 7]


def test_nothing_depends_on_changed_frames():
    tournament = SimulatedTournament(DOUBLE, 8)
    tournament.play_to_end()
    match = tournament.get_match(WINNERS, 1)

    assert tournament.find_dependent_numbers(match, Outcome.from_frames(1, 8, 5, 0)) == []


def test_withdrawal_gives_walkovers_in_both_brackets():
    tournament = SimulatedTournament(DOUBLE, 8)
    tournament.record_win(3, 6)

    tournament.withdraw_seed(3)
    tournament.play_to_end()

    walkovers = tournament.list_matches(MatchState.WALKOVER)
    assert [(match.node.section, match.loser) for match in walkovers] == [(WINNERS, 3), (LOSERS, 3)]


def test_walkover_survives_later_withdrawal_of_its_winner():
    tournament = SimulatedTournament(SINGLE, 4)
    tournament.withdraw_seed(4)

    tournament.withdraw_seed(1)

    assert tournament.get_match(WINNERS, 1).winner == 1


def test_double_absence_advances_neither_player():
    tournament = SimulatedTournament(DOUBLE, 4)

    tournament.record_outcomes({1: Outcome(1, 4, winner_seed=None)})

    assert tournament.get_match(WINNERS, 2).side_a is Vacancy.BYE
    assert tournament.get_match(LOSERS, 1).side_a is Vacancy.BYE


@pytest.mark.parametrize(
    ("tournament_format", "expected_places"),
    [(SINGLE, [1, 2, 3, 3, 5, 5, 5, 5]), (DOUBLE, [1, 2, 3, 4, 5, 5, 7, 7])],
)
def test_players_eliminated_in_one_round_share_a_place(tournament_format, expected_places):
    tournament = SimulatedTournament(tournament_format, 8)

    tournament.play_to_end()

    assert tournament.compute_places() == dict(enumerate(expected_places, start=1))


def test_winner_of_bracket_reset_is_champion():
    tournament = play_to_first_final(4)

    tournament.play_to_end(max)

    assert tournament.compute_places() == {2: 1, 1: 2, 3: 3, 4: 4}


def test_double_absence_in_final_leaves_no_champion():
    tournament = SimulatedTournament(SINGLE, 2)

    tournament.record_outcomes({1: Outcome(1, 2, winner_seed=None)})

    assert tournament.compute_places() == {1: 2, 2: 2}


@pytest.mark.parametrize(("prize_place", "expected_place"), [(1, 1), (3, 3), (4, 3), (5, None)])
def test_shared_place_takes_each_prize_that_it_spans(prize_place, expected_place):
    assert find_winning_place(prize_place, [1, 2, 3, 3]) == expected_place
