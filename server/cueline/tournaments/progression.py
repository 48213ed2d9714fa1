"""The one path by which results, walkovers, withdrawals and corrections change a bracket.

The caller holds the tournament's lock.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import ColumnElement, true

from cueline.core.database import db
from cueline.core.transaction import Transaction
from cueline.rules.brackets.resolution import (
    MatchState,
    Outcome,
    find_dependent_numbers,
    resolve_bracket,
)
from cueline.tournaments import notifications
from cueline.tournaments.bracket_models import DECIDED_STATES, TournamentMatch
from cueline.tournaments.models import Tournament, TournamentEntry
from cueline.tournaments.rows import (
    build_entry_condition,
    build_row_values,
    get_withdrawn_seeds,
    load_outcomes,
    load_rows,
)
from cueline.tournaments.tables import fill_tables_and_publish


def apply_outcome(transaction: Transaction, row: TournamentMatch, outcome: Outcome | None) -> None:
    """Give `row` the `outcome`, or none, and update every row that follows from it."""
    tournament = row.tournament
    changed_rows = _resolve_rows(
        transaction, tournament, TournamentMatch.id == row.id, {row.number: outcome}
    )
    fill_tables_and_publish(transaction, tournament, [row, *changed_rows])


def apply_withdrawal(transaction: Transaction, entry: TournamentEntry) -> None:
    """Forfeit the open matches of `entry`, and each later one once its opponent is known."""
    entry.is_withdrawn = True
    entry_condition = build_entry_condition(entry.id)
    changed_rows = _resolve_rows(transaction, entry.tournament, entry_condition, {})
    fill_tables_and_publish(transaction, entry.tournament, changed_rows)


def list_dependent_rows(row: TournamentMatch, outcome: Outcome | None) -> list[TournamentMatch]:
    """Return the started or decided rows that `apply_outcome(row, outcome)` would reset."""
    tournament = row.tournament
    if tournament.is_round_robin or row.state not in DECIDED_STATES:
        return []
    rows = load_rows(tournament)
    numbers = find_dependent_numbers(
        tournament.layout,
        load_outcomes(tournament),
        get_withdrawn_seeds(tournament),
        row.number,
        outcome,
    )
    return [rows[number - 1] for number in numbers if _has_progress(rows[number - 1])]


def _resolve_rows(
    transaction: Transaction,
    tournament: Tournament,
    round_robin_condition: ColumnElement[bool],
    new_outcomes: Mapping[int, Outcome | None],
) -> list[TournamentMatch]:
    """Store the rows that differ from the engine's result, and return them.

    Round-robin matches are independent, so only those of `round_robin_condition` are loaded.
    """
    condition = round_robin_condition if tournament.is_round_robin else true()
    rows = load_rows(tournament, condition)
    layout = tournament.layout
    matches = resolve_bracket(
        [layout[row.number - 1] for row in rows],
        {**load_outcomes(tournament, condition), **new_outcomes},
        get_withdrawn_seeds(tournament),
    )
    changes = [
        (row, values)
        for row, values in zip(rows, build_row_values(tournament, matches), strict=True)
        if any(getattr(row, name) != value for name, value in values.items())
    ]
    _notify_changes(transaction, tournament, changes)
    for row, values in changes:
        _update_row(row, values)
    return [row for row, _ in changes]


def _update_row(row: TournamentMatch, values: Mapping[str, Any]) -> None:
    if _has_other_entries(row, values) or values["state"] is MatchState.WALKOVER:
        row.detach_match()
    row.clear_table_and_score()
    for name, value in values.items():
        setattr(row, name, value)
    db.session.expire(row, ["entry_a", "entry_b"])


def _notify_changes(
    transaction: Transaction,
    tournament: Tournament,
    changes: Sequence[tuple[TournamentMatch, Mapping[str, Any]]],
) -> None:
    reset_entry_ids = set()
    walkover_entry_ids = set()
    for row, values in changes:
        if _has_other_entries(row, values) and _has_progress(row):
            reset_entry_ids |= {row.entry_a_id, row.entry_b_id}
        if values["state"] is MatchState.WALKOVER:
            walkover_entry_ids |= {values["entry_a_id"], values["entry_b_id"]}
    for entry_ids, template in (
        (reset_entry_ids, notifications.MATCH_RESET),
        (walkover_entry_ids, notifications.WALKOVER_RECORDED),
    ):
        entries = [
            entry
            for entry in tournament.entries
            if entry.id in entry_ids and not entry.is_withdrawn
        ]
        notifications.notify_entrants(transaction, tournament, entries, template)


def _has_other_entries(row: TournamentMatch, values: Mapping[str, Any]) -> bool:
    return (row.entry_a_id, row.entry_b_id) != (values["entry_a_id"], values["entry_b_id"])


def _has_progress(row: TournamentMatch) -> bool:
    return (
        row.state in DECIDED_STATES
        or row.table_number is not None
        or row.provisional_frames_a is not None
    )
