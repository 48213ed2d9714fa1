from random import Random
from uuid import UUID

import pytest

from cueline.rules.elo import INITIAL_STATE
from cueline.rules.replay import (
    Divergence,
    RatedMatch,
    replay_all_ratings,
    replay_ratings,
)


def create_history(random, player_count, match_count, first_sequence=0, first_player_index=0):
    player_ids = [UUID(int=first_player_index + index) for index in range(player_count)]
    matches = []
    for sequence in range(first_sequence, first_sequence + match_count):
        player_a_id, player_b_id = random.sample(player_ids, 2)
        states = (INITIAL_STATE, INITIAL_STATE)
        matches.append(
            RatedMatch(sequence, player_a_id, player_b_id, random.random() < 0.5, *states, 0, 0)
        )
    return rate_history(matches)


def rate_history(matches):
    return apply_changes(matches, replay_all_ratings(matches))


def apply_changes(matches, result):
    changed_matches = {match.sequence: match for match in result.changed_matches}
    return [changed_matches.get(match.sequence, match) for match in matches]


def create_source(matches):
    def iterate_matches(player_id, after_sequence):
        return (
            match
            for match in matches
            if match.sequence > after_sequence and player_id in match.get_states_before()
        )

    return iterate_matches


def remove_matches(history, removed):
    remaining = [match for match in history if match not in removed]
    divergences = [Divergence(match.sequence, match.get_states_before()) for match in removed]
    return remaining, replay_ratings(divergences, create_source(remaining))


@pytest.mark.parametrize("seed", range(25))
def test_removal_corrects_the_same_matches_as_full_replay(seed):
    random = Random(seed)
    history = create_history(random, player_count=random.randint(2, 12), match_count=300)

    remaining, result = remove_matches(history, random.sample(history, random.randint(1, 6)))

    assert result.changed_matches == replay_all_ratings(remaining).changed_matches


@pytest.mark.parametrize("seed", range(25))
def test_removal_gives_the_same_final_states_as_full_replay(seed):
    random = Random(seed)
    history = create_history(random, player_count=12, match_count=random.randint(6, 300))
    stored_states = replay_all_ratings(history).final_states

    remaining, result = remove_matches(history, random.sample(history, random.randint(1, 6)))

    initial_states = dict.fromkeys(stored_states, INITIAL_STATE)
    expected_states = initial_states | replay_all_ratings(remaining).final_states
    assert stored_states | result.final_states == expected_states


@pytest.mark.parametrize("seed", range(10))
def test_insertion_reverses_removal(seed):
    random = Random(seed)
    history = create_history(random, player_count=8, match_count=300)
    inserted = random.choice(history)
    remaining = rate_history([match for match in history if match != inserted])

    divergence = Divergence(inserted.sequence, inserted.get_states_after())
    result = replay_ratings([divergence], create_source(remaining))

    assert sorted([*apply_changes(remaining, result), inserted]) == history


def test_replay_reads_no_matches_of_unaffected_players():
    random = Random(1)
    affected = create_history(random, player_count=4, match_count=50)
    unaffected = create_history(random, 4, 50, first_sequence=50, first_player_index=4)
    iterate_matches = create_source(affected[1:] + unaffected)
    read_player_ids = set()

    def record_read(player_id, after_sequence):
        read_player_ids.add(player_id)
        return iterate_matches(player_id, after_sequence)

    replay_ratings([Divergence(0, affected[0].get_states_before())], record_read)

    assert read_player_ids <= {UUID(int=index) for index in range(4)}
