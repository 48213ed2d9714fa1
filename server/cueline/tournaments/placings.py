"""Final places, prizes and the champion's title."""

from collections.abc import Iterable, Mapping
from typing import Any

from cueline.achievements.definitions import AchievementCode
from cueline.achievements.service import grant_achievement, revoke_achievement
from cueline.core.transaction import Transaction
from cueline.rules.brackets.places import compute_elimination_places, find_winning_place
from cueline.rules.brackets.resolution import MatchState, resolve_bracket
from cueline.rules.brackets.round_robin import compute_standings
from cueline.tournaments.access import require_status
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.changes import publish_tournament_change
from cueline.tournaments.models import (
    ACTIVE_STATUSES,
    Prize,
    Tournament,
    TournamentEntry,
    TournamentStatus,
)
from cueline.tournaments.row_values import load_outcomes
from cueline.tournaments.rows import load_rows


def replace_prizes(
    transaction: Transaction, tournament: Tournament, prizes: Iterable[Mapping[str, Any]]
) -> None:
    """Replace the prize list. Each item of `prizes` has a `place` and a `description`."""
    require_status(tournament, *ACTIVE_STATUSES, TournamentStatus.FINISHED)
    tournament.prizes = sorted((Prize(**prize) for prize in prizes), key=lambda prize: prize.place)
    if tournament.status is TournamentStatus.FINISHED:
        _assign_prizes(tournament, _compute_places(tournament))
    publish_tournament_change(transaction, tournament)


def assign_final_places(transaction: Transaction, tournament: Tournament) -> None:
    """Set the places and prize winners of a complete bracket, and grant the title."""
    places = _compute_places(tournament)
    _assign_prizes(tournament, places)
    for entry in tournament.entries:
        entry.final_place = places[entry.seed]
        if entry.final_place == 1:
            _update_title(transaction, entry)


def set_title_validity(transaction: Transaction, row: TournamentMatch, is_valid: bool) -> None:
    """If `row` decided a finished tournament, revoke or return its winner's title and prize."""
    tournament = row.tournament
    if tournament.is_round_robin or load_rows(
        tournament, TournamentMatch.number > row.number, TournamentMatch.state != MatchState.SKIPPED
    ):
        return
    champion = next(entry for entry in row.entries if entry.id == row.winner_entry_id)
    champion.final_place = 1 if is_valid else None
    _update_title(transaction, champion)
    publish_tournament_change(transaction, tournament, [champion.user_id])


def _compute_places(tournament: Tournament) -> dict[int, int]:
    outcomes = load_outcomes(tournament)
    if tournament.is_round_robin:
        standings = compute_standings(tournament.entrant_count, list(outcomes.values()))
        return {standing.seed: place for place, standing in enumerate(standings, start=1)}
    nodes = tournament.layout
    return compute_elimination_places(tournament.format, resolve_bracket(nodes, outcomes, set()))


def _assign_prizes(tournament: Tournament, places: Mapping[int, int]) -> None:
    for prize in tournament.prizes:
        prize.winning_place = find_winning_place(prize.place, places.values())


def _update_title(transaction: Transaction, entry: TournamentEntry) -> None:
    if entry.user is None or entry.user.is_deleted:
        return
    code = AchievementCode.TOURNAMENT_CHAMPION
    if entry.final_place == 1:
        grant_achievement(transaction, entry.user, code, entry.tournament_id)
    else:
        revoke_achievement(entry.user, code, entry.tournament_id)
