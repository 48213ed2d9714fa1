"""Which ready matches can start at the same time."""

from collections.abc import Hashable, Mapping
from typing import TypeVar

MatchKey = TypeVar("MatchKey", bound=Hashable)
PlayerKey = TypeVar("PlayerKey", bound=Hashable)


def select_concurrent_matches(
    players_by_match: Mapping[MatchKey, tuple[PlayerKey, PlayerKey]],
) -> list[MatchKey]:
    """Select matches in the mapping's order so that no player is in two of them."""
    selected_players: set[PlayerKey] = set()
    selected_matches = []
    for match, players in players_by_match.items():
        if selected_players.isdisjoint(players):
            selected_players.update(players)
            selected_matches.append(match)
    return selected_matches
