from collections import Counter
from itertools import combinations

import pytest

from cueline.rules.brackets.layout import (
    BracketSection,
    SourceType,
    TournamentFormat,
    build_layout,
)


def list_round_pairs(nodes, section, round_number):
    return [
        (node.source_a.number, node.source_b.number)
        for node in nodes
        if node.section is section and node.round == round_number
    ]


@pytest.mark.parametrize("entrant_count", [0, 1, 129])
def test_entrant_count_outside_limits_is_rejected(entrant_count):
    with pytest.raises(ValueError, match=f"got {entrant_count}"):
        build_layout(TournamentFormat.SINGLE_ELIM, entrant_count)


def test_first_round_uses_standard_placement():
    nodes = build_layout(TournamentFormat.SINGLE_ELIM, 8)

    assert list_round_pairs(nodes, BracketSection.WINNERS, 1) == [(1, 8), (4, 5), (2, 7), (3, 6)]


@pytest.mark.parametrize(("entrant_count", "bye_count"), [(6, 2), (23, 9), (65, 63), (128, 0)])
def test_top_seeds_get_byes(entrant_count, bye_count):
    nodes = build_layout(TournamentFormat.DOUBLE_ELIM, entrant_count)

    bye_seeds = {node.source_a.number for node in nodes if node.source_b.type is SourceType.BYE}

    assert bye_seeds == set(range(1, bye_count + 1))


@pytest.mark.parametrize(
    ("size", "expected_masks"),
    [
        (8, [1, 0]),
        (16, [3, 0, 0]),
        (32, [3, 3, 0, 0]),
        (64, [7, 7, 2, 0, 0]),
        (128, [25, 2, 3, 2, 0, 0]),
    ],
)
def test_loser_enters_losers_round_at_index_xor_mask(size, expected_masks):
    nodes = build_layout(TournamentFormat.DOUBLE_ELIM, size)

    drops = [
        (nodes[node.source_a.number - 1], node)
        for node in nodes
        if node.section is BracketSection.LOSERS and node.round % 2 == 0
    ]

    assert {(source.round, source.slot ^ target.slot) for source, target in drops} == set(
        enumerate(expected_masks, start=2)
    )


def test_round_robin_of_five_has_five_rounds_of_two_matches():
    nodes = build_layout(TournamentFormat.ROUND_ROBIN, 5)

    assert Counter(node.round for node in nodes) == dict.fromkeys(range(1, 6), 2)


@pytest.mark.parametrize("entrant_count", [*range(2, 20), 127, 128])
def test_round_robin_pairs_every_two_seeds_once(entrant_count):
    nodes = build_layout(TournamentFormat.ROUND_ROBIN, entrant_count)

    pairs = sorted((node.source_a.number, node.source_b.number) for node in nodes)

    assert pairs == list(combinations(range(1, entrant_count + 1), 2))


@pytest.mark.parametrize("entrant_count", [*range(2, 20), 127, 128])
def test_round_robin_seed_plays_at_most_once_per_round(entrant_count):
    nodes = build_layout(TournamentFormat.ROUND_ROBIN, entrant_count)

    appearances = [(node.round, side) for node in nodes for side in (node.source_a, node.source_b)]

    assert len(appearances) == len(set(appearances))


def test_round_robin_top_seeds_meet_in_last_round():
    nodes = build_layout(TournamentFormat.ROUND_ROBIN, 8)

    assert (1, 2) in list_round_pairs(nodes, BracketSection.ROUND_ROBIN, 7)
