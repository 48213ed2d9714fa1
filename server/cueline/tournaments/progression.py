"""The one path by which results, walkovers, withdrawals and corrections change a bracket.

The caller holds the tournament's lock.
"""

from collections.abc import Mapping, Sequence

from cueline.core.database import db
from cueline.core.transaction import Transaction
from cueline.rules.brackets.layout import Source, SourceType
from cueline.rules.brackets.resolution import (
    MatchState,
    Outcome,
    find_dependent_numbers,
    resolve_bracket,
)
from cueline.tournaments import notifications
from cueline.tournaments.bracket_models import DECIDED_STATES, TournamentMatch
from cueline.tournaments.models import Tournament, TournamentEntry
from cueline.tournaments.row_values import (
    RowValues,
    build_outcomes,
    build_row_values,
    load_row_values,
    load_seeding,
)
from cueline.tournaments.rows import HAS_NUMBER, IS_DECIDED, load_rows_by_number
from cueline.tournaments.tables import fill_tables_and_publish


def apply_outcome(transaction: Transaction, row: TournamentMatch, outcome: Outcome | None) -> None:
    """Give `row` the `outcome`, or none, and update every row that follows from it."""
    tournament = row.tournament
    changed_rows = []
    # A row that stays open, as it does after a player's report, changes no other row.
    if outcome is not None or row.state is not MatchState.READY:
        changed_rows = _resolve_rows(transaction, tournament, [row.number], {row.number: outcome})
    fill_tables_and_publish(transaction, tournament, [row, *changed_rows])


def apply_withdrawal(transaction: Transaction, entry: TournamentEntry) -> None:
    """Forfeit the open matches of `entry`, and each later one once its opponent is known."""
    entry.is_withdrawn = True
    tournament = entry.tournament
    source = Source(SourceType.SEED, entry.seed)
    numbers = [
        node.number for node in tournament.layout if source in (node.source_a, node.source_b)
    ]
    changed_rows = _resolve_rows(transaction, tournament, numbers, {})
    fill_tables_and_publish(transaction, tournament, changed_rows)


def list_dependent_rows(row: TournamentMatch, outcome: Outcome | None) -> list[TournamentMatch]:
    """Return the started or decided rows that `apply_outcome(row, outcome)` would reset."""
    tournament = row.tournament
    if tournament.is_round_robin or row.state not in DECIDED_STATES:
        return []
    seeding = load_seeding(tournament)
    outcomes = build_outcomes(load_row_values(tournament, IS_DECIDED), seeding)
    numbers = find_dependent_numbers(
        tournament.layout, outcomes, seeding.withdrawn_seeds, row.number, outcome
    )
    return list(filter(_has_progress, load_rows_by_number(tournament, numbers)))


def _resolve_rows(
    transaction: Transaction,
    tournament: Tournament,
    round_robin_numbers: list[int],
    new_outcomes: Mapping[int, Outcome | None],
) -> list[TournamentMatch]:
    """Store the rows that differ from the engine's result, and return them.

    Round-robin matches are independent, so only those of `round_robin_numbers` are resolved.
    """
    if tournament.is_round_robin:
        stored_values = load_row_values(tournament, HAS_NUMBER, numbers=round_robin_numbers)
    else:
        stored_values = load_row_values(tournament)
    seeding = load_seeding(tournament)
    layout = tournament.layout
    matches = resolve_bracket(
        [layout[number - 1] for number in stored_values],
        {**build_outcomes(stored_values, seeding), **new_outcomes},
        seeding.withdrawn_seeds,
    )
    new_values = {match.node.number: build_row_values(match, seeding) for match in matches}
    numbers = [number for number, values in new_values.items() if values != stored_values[number]]
    changes = [(row, new_values[row.number]) for row in load_rows_by_number(tournament, numbers)]
    _notify_changes(transaction, tournament, changes)
    for row, values in changes:
        _update_row(row, values)
    return [row for row, _ in changes]


def _update_row(row: TournamentMatch, values: RowValues) -> None:
    if _has_other_entries(row, values) or values.state is MatchState.WALKOVER:
        row.detach_match()
    row.clear_table_and_score()
    for name, value in values._asdict().items():
        setattr(row, name, value)
    db.session.expire(row, ["entry_a", "entry_b"])


def _notify_changes(
    transaction: Transaction,
    tournament: Tournament,
    changes: Sequence[tuple[TournamentMatch, RowValues]],
) -> None:
    reset_entry_ids = set()
    walkover_entry_ids = set()
    for row, values in changes:
        if _has_other_entries(row, values) and _has_progress(row):
            reset_entry_ids |= {row.entry_a_id, row.entry_b_id}
        if values.state is MatchState.WALKOVER:
            walkover_entry_ids |= {values.entry_a_id, values.entry_b_id}
    for entry_ids, template in (
        (reset_entry_ids, notifications.MATCH_RESET),
        (walkover_entry_ids, notifications.WALKOVER_RECORDED),
    ):
        if not entry_ids:
            continue
        entries = [
            entry
            for entry in tournament.entries
            if entry.id in entry_ids and not entry.is_withdrawn
        ]
        notifications.notify_entrants(transaction, tournament, entries, template)


def _has_other_entries(row: TournamentMatch, values: RowValues) -> bool:
    return (row.entry_a_id, row.entry_b_id) != (values.entry_a_id, values.entry_b_id)


def _has_progress(row: TournamentMatch) -> bool:
    return (
        row.state in DECIDED_STATES
        or row.table_number is not None
        or row.provisional_frames_a is not None
    )
