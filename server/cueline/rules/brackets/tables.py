"""Which ready matches can start at the same time."""

from collections.abc import Hashable, Iterable, Mapping
from typing import TypeVar

MatchKey = TypeVar("MatchKey", bound=Hashable)
PlayerKey = TypeVar("PlayerKey", bound=Hashable)


def select_concurrent_matches(
    players_by_match: Mapping[MatchKey, tuple[PlayerKey, PlayerKey]],
    busy_players: Iterable[PlayerKey],
) -> list[MatchKey]:
    """Select matches in the mapping's order so that none has a busy or already selected player."""
    unavailable_players = set(busy_players)
    selected_matches = []
    for match, players in players_by_match.items():
        if unavailable_players.isdisjoint(players):
            unavailable_players.update(players)
            selected_matches.append(match)
    return selected_matches
