from typing import Any
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.results import tournament_results as results
from cueline.results import tournament_schemas as schemas
from cueline.tournaments.access import get_visible_row
from cueline.tournaments.bracket_schemas import TournamentMatchSchema
from cueline.tournaments.display_rows import DisplayRow, load_display_row, load_numbered_rows
from cueline.tournaments.progression import list_dependent_rows

blueprint = Blueprint(
    "bracketResults", __name__, url_prefix="/tournament-matches/<uuid:tournament_match_id>"
)


@blueprint.put("/result")
@blueprint.body(schemas.TournamentResultRequestSchema)
@blueprint.response(200, TournamentMatchSchema)
def record_tournament_result(tournament_match_id: UUID, **result: Any) -> DisplayRow:
    """Enter or correct a score, which is confirmed at once.

    A `correction_resets_matches` refusal lists the dependent matches in `details.resetMatchIds`.
    """
    with open_transaction() as transaction:
        row = results.lock_row_for_result(tournament_match_id, get_current_user())
        results.record_result(transaction, row, **result)
        return load_display_row(row)


@blueprint.put("/walkover")
@blueprint.body(schemas.WalkoverRequestSchema)
@blueprint.response(200, TournamentMatchSchema)
def record_walkover(tournament_match_id: UUID, **walkover: Any) -> DisplayRow:
    """Decide a match without play. A null `winnerEntryId` means that both players were absent."""
    with open_transaction() as transaction:
        row = results.lock_row_for_result(tournament_match_id, get_current_user())
        results.record_walkover(transaction, row, **walkover)
        return load_display_row(row)


@blueprint.post("/approve")
@blueprint.response(200, TournamentMatchSchema)
def approve_tournament_report(tournament_match_id: UUID) -> DisplayRow:
    """Accept the score that a player reported, even if it is disputed."""
    with open_transaction() as transaction:
        row = results.lock_row_for_result(tournament_match_id, get_current_user())
        results.approve_report(transaction, row)
        return load_display_row(row)


@blueprint.post("/reopen")
@blueprint.body(schemas.CorrectionRequestSchema)
@blueprint.response(200, TournamentMatchSchema)
def reopen_tournament_match(tournament_match_id: UUID, **correction: Any) -> DisplayRow:
    """Discard the result, walkover or report of a match, so that it can be played."""
    with open_transaction() as transaction:
        row = results.lock_row_for_result(tournament_match_id, get_current_user())
        results.reopen_row(transaction, row, **correction)
        return load_display_row(row)


@blueprint.get("/dependents")
@blueprint.query(schemas.CorrectionQuerySchema)
@blueprint.response(200, build_page_schema(TournamentMatchSchema))
def list_dependent_matches(
    tournament_match_id: UUID, winner_entry_id: UUID | None = None
) -> Page[DisplayRow]:
    """Preview a correction: the matches that reset if `winnerEntryId` wins, or if nobody does."""
    row = get_visible_row(tournament_match_id)
    results.check_decidable(row, get_current_user())
    outcome = results.build_walkover(row, winner_entry_id) if winner_entry_id else None
    numbers = [dependent.number for dependent in list_dependent_rows(row, outcome)]
    return Page(load_numbered_rows(row.tournament, numbers))
