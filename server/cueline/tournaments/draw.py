"""Seeding, and the draft bracket that is built from the seeds."""

import secrets
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete

from cueline.core.database import copy_records, db
from cueline.core.errors import RefusalError
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.ratings.service import get_rating_values
from cueline.rules.brackets.layout import MIN_ENTRANT_COUNT, Source, SourceType
from cueline.rules.brackets.resolution import resolve_bracket
from cueline.tournaments import errors
from cueline.tournaments.access import require_status
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.changes import DETAIL_TAGS, publish_tournament_change
from cueline.tournaments.models import Tournament, TournamentStatus
from cueline.tournaments.row_values import build_row_values, load_seeding


def refresh_seeds(tournament: Tournament) -> None:
    """Number the entries from 1: in the organizer's order, or by rating and registration time.

    Guests have no rating and come last.
    """
    entries = tournament.entries
    user_ids = [entry.user_id for entry in entries if entry.user_id is not None]
    ratings = get_rating_values(user_ids, tournament.game_type)
    for entry in entries:
        entry.seeding_rating = ratings[entry.user_id] if entry.user_id else None
    if not tournament.is_seeded_manually:
        entries.sort(key=lambda entry: (-(entry.seeding_rating or 0), entry.registered_at))
    for seed, entry in enumerate(entries, start=1):
        entry.seed = seed
    tournament.entrant_count = len(entries)


def reorder_seeds(
    transaction: Transaction, tournament: Tournament, entry_ids: Sequence[UUID]
) -> None:
    """Seed the entries in the order of `entry_ids`, which must name each entry once."""
    require_status(tournament, TournamentStatus.REGISTRATION)
    if sorted(entry_ids) != sorted(entry.id for entry in tournament.entries):
        raise RefusalError(errors.ENTRIES_CHANGED)
    tournament.entries.sort(key=lambda entry: entry_ids.index(entry.id))
    _apply_seeding(transaction, tournament, is_manual=True)


def shuffle_seeds(transaction: Transaction, tournament: Tournament) -> None:
    entry_ids = [entry.id for entry in tournament.entries]
    secrets.SystemRandom().shuffle(entry_ids)
    reorder_seeds(transaction, tournament, entry_ids)


def reset_seeds(transaction: Transaction, tournament: Tournament) -> None:
    """Return to seeding by rating."""
    require_status(tournament, TournamentStatus.REGISTRATION)
    _apply_seeding(transaction, tournament, is_manual=False)


def generate_draft(transaction: Transaction, tournament: Tournament) -> None:
    """Replace the draft with a bracket of the current entries."""
    require_status(tournament, TournamentStatus.REGISTRATION)
    if tournament.entrant_count < MIN_ENTRANT_COUNT:
        raise RefusalError(errors.NOT_ENOUGH_ENTRANTS)
    discard_draft(tournament)
    refresh_seeds(tournament)
    _insert_rows(tournament)
    tournament.has_bracket = True
    tournament.bracket_version += 1
    publish_change(transaction, [tournament.organizer_id], *DETAIL_TAGS)


def discard_draft(tournament: Tournament) -> None:
    """Delete the draft. Call this before the entries, the seeds or the format change."""
    if tournament.has_bracket:
        db.session.execute(
            delete(TournamentMatch).where(TournamentMatch.tournament_id == tournament.id)
        )
        tournament.has_bracket = False
        tournament.bracket_version += 1


def _apply_seeding(transaction: Transaction, tournament: Tournament, *, is_manual: bool) -> None:
    discard_draft(tournament)
    tournament.is_seeded_manually = is_manual
    refresh_seeds(tournament)
    publish_tournament_change(transaction, tournament)


def _insert_rows(tournament: Tournament) -> None:
    nodes = tournament.layout
    row_ids = [uuid4() for _ in nodes]
    # Nothing links to the bracket reset, which stays hidden unless it is needed.
    target_ids = {
        source: row_id
        for node, row_id in zip(nodes, row_ids, strict=True)
        for source in (node.source_a, node.source_b)
        if not node.is_bracket_reset
    }
    seeding = load_seeding(tournament)
    records = [
        {
            "id": row_id,
            "tournament_id": tournament.id,
            "number": node.number,
            "bracket": node.section,
            "round": node.round,
            "slot": node.slot,
            "next_match_id": target_ids.get(Source(SourceType.WINNER, node.number)),
            "loser_next_match_id": target_ids.get(Source(SourceType.LOSER, node.number)),
            **build_row_values(match, seeding)._asdict(),
        }
        for node, row_id, match in zip(
            nodes, row_ids, resolve_bracket(nodes, {}, set()), strict=True
        )
    ]
    # Binding parameters for the 8,128 rows of a round-robin would be several times slower.
    copy_records(TournamentMatch, records)
