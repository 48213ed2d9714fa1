"""Final places of an elimination bracket."""

from collections import Counter
from collections.abc import Iterable, Sequence

from cueline.rules.brackets.layout import BracketNode, BracketSection, TournamentFormat
from cueline.rules.brackets.resolution import MatchState, ResolvedMatch


def compute_elimination_places(
    tournament_format: TournamentFormat, matches: Sequence[ResolvedMatch]
) -> dict[int, int]:
    """Map each seed of a complete bracket to its place. Seeds out in one round share a place.

    No seed gets place 1 if both finalists were absent.
    """
    contested = [match for match in matches if match.state is not MatchState.SKIPPED]
    champion = contested[-1].winner
    last_stages = {
        seed: _get_stage(tournament_format, match.node)
        for match in contested
        for seed in match.seeds
    }
    places = {}
    for seed, stage in last_stages.items():
        ahead_count = sum(
            other_seed == champion or other_stage > stage
            for other_seed, other_stage in last_stages.items()
        )
        places[seed] = 1 if seed == champion else max(ahead_count + 1, 2)
    return places


def find_winning_place(prize_place: int, final_places: Iterable[int]) -> int | None:
    """Return the final place that takes a prize: players who share 5th share prizes 5 and 6."""
    for place, entrant_count in Counter(final_places).items():
        if place <= prize_place < place + entrant_count:
            return place
    return None


def _get_stage(tournament_format: TournamentFormat, node: BracketNode) -> tuple[bool, int]:
    """Return a sort key that grows with how late an elimination in `node` comes."""
    if tournament_format is TournamentFormat.DOUBLE_ELIM and node.section is BracketSection.WINNERS:
        # Only a double absence ends here. It ranks with the losers round that this match feeds.
        return False, max(2 * node.round - 2, 1)
    return node.section is BracketSection.FINAL, node.round
