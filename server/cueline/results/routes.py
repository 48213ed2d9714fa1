from datetime import datetime
from typing import Any
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.matches import queries
from cueline.matches.models import Match, MatchStatus
from cueline.matches.records import MatchRecord
from cueline.matches.schemas import MatchSchema
from cueline.matches.visibility import get_visible_match
from cueline.results import reporting, responses, schemas
from cueline.results.details import MatchDetail, build_match_detail, mark_match_opened
from cueline.results.stakes import MatchStakes, calculate_stakes
from cueline.rules.game_types import GameType

blueprint = Blueprint("matches", __name__, url_prefix="/matches")


@blueprint.get("")
@blueprint.query(schemas.MatchQuerySchema)
@blueprint.response(200, build_page_schema(MatchSchema))
def list_matches(
    game_type: GameType | None, status: MatchStatus | None, cursor: str | None, limit: int
) -> Page[MatchRecord]:
    """List the caller's matches, newest first. Cancelled ones appear only under their status."""
    conditions = [Match.status == status if status else Match.status != MatchStatus.CANCELLED]
    if game_type is not None:
        conditions.append(Match.game_type == game_type)
    user = get_current_user()
    return queries.fetch_player_matches(user.id, *conditions, cursor=cursor, limit=limit)


@blueprint.post("")
@blueprint.body(schemas.MatchReportRequestSchema)
@blueprint.response(201, schemas.MatchDetailSchema)
def report_match(**report_fields: Any) -> MatchDetail:
    """Report a result. Resending the same `id` returns the stored match.

    A `possible_duplicate` refusal names the existing match in `details.matchId`.
    """
    user = get_current_user()
    with open_transaction() as transaction:
        match = reporting.report_match(transaction, user, reporting.ResultReport(**report_fields))
    return build_match_detail(user, match)


@blueprint.get("/stakes")
@blueprint.query(schemas.StakesQuerySchema)
@blueprint.response(200, schemas.MatchStakesSchema)
def get_match_stakes(
    opponent_id: UUID, game_type: GameType, played_at: datetime | None
) -> MatchStakes:
    """Return the rating points at stake against an opponent, or why a match would be unrated."""
    return calculate_stakes(get_current_user(), opponent_id, game_type, played_at)


@blueprint.get("/<uuid:match_id>")
@blueprint.response(200, schemas.MatchDetailSchema)
def get_match(match_id: UUID) -> MatchDetail:
    """Return a match. The confirmer's first request marks a pending result as opened."""
    user = get_current_user()
    with open_transaction():
        match = get_visible_match(user, match_id)
        mark_match_opened(user, match)
        return build_match_detail(user, match)


@blueprint.post("/<uuid:match_id>/confirm")
@blueprint.response(200, schemas.MatchDetailSchema)
def confirm_match(match_id: UUID) -> MatchDetail:
    """Confirm a pending result, which applies it to both ratings."""
    user = get_current_user()
    with open_transaction() as transaction:
        match = responses.confirm_match(transaction, user, match_id)
    return build_match_detail(user, match)


@blueprint.post("/<uuid:match_id>/dispute")
@blueprint.body(schemas.DisputeRequestSchema)
@blueprint.response(200, schemas.MatchDetailSchema)
def dispute_match(match_id: UUID, reason: str) -> MatchDetail:
    """Send a pending result to the moderators."""
    user = get_current_user()
    with open_transaction() as transaction:
        match = responses.dispute_match(transaction, user, match_id, reason)
    return build_match_detail(user, match)


@blueprint.post("/<uuid:match_id>/withdraw")
@blueprint.response(200, schemas.MatchDetailSchema)
def withdraw_match(match_id: UUID) -> MatchDetail:
    """Take back the caller's pending report."""
    user = get_current_user()
    with open_transaction() as transaction:
        match = responses.withdraw_match(transaction, user, match_id)
    return build_match_detail(user, match)


@blueprint.post("/<uuid:match_id>/cancel")
@blueprint.response(200, schemas.MatchDetailSchema)
def cancel_match(match_id: UUID) -> MatchDetail:
    """Cancel the caller's scheduled match."""
    user = get_current_user()
    with open_transaction() as transaction:
        match = responses.cancel_scheduled_match(transaction, user, match_id)
    return build_match_detail(user, match)
