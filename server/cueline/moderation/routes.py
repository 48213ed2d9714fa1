from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.accounts.cities import CityChoice
from cueline.accounts.models import City
from cueline.accounts.schemas import CitySchema
from cueline.core.access import require_moderator
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, PageQuerySchema, build_page_schema
from cueline.core.realtime import publish_moderation_change
from cueline.core.transaction import open_transaction
from cueline.moderation import (
    cities,
    decisions,
    match_actions,
    records,
    request_schemas,
    sanctions,
    schemas,
)
from cueline.moderation.audit import ActionContext, fetch_audit_entries
from cueline.moderation.cases import get_case
from cueline.moderation.models import AuditEntry, CaseKind, ModerationAction
from cueline.moderation.queue import QueuePage, fetch_queue
from cueline.results.details import MatchDetail, build_match_detail
from cueline.results.schemas import MatchDetailSchema

moderation_blueprint = Blueprint("moderation", __name__)
reputation_blueprint = Blueprint("reputation", __name__)


@contextmanager
def open_action(reason: str) -> Iterator[ActionContext]:
    with open_transaction() as transaction:
        yield ActionContext(transaction, get_current_user(), reason)
        publish_moderation_change(transaction)


@reputation_blueprint.get("/me/reputation")
@reputation_blueprint.response(200, schemas.ReputationSchema)
def get_reputation() -> records.Reputation:
    """Return the breakdown of the caller's reputation, and moderators' decisions about them."""
    return records.load_reputation(get_current_user())


@moderation_blueprint.get("/moderation/cases")
@moderation_blueprint.query(request_schemas.QueueQuerySchema)
@moderation_blueprint.response(200, schemas.ModerationQueueSchema)
@require_moderator
def list_moderation_cases(kind: CaseKind | None, cursor: str | None, limit: int) -> QueuePage:
    """List open cases, oldest first, with the count of every kind."""
    return fetch_queue(get_current_user(), kind, cursor, limit)


@moderation_blueprint.get("/moderation/cases/<uuid:case_id>")
@moderation_blueprint.query(request_schemas.CaseQuerySchema)
@moderation_blueprint.response(200, schemas.CaseDetailSchema)
@require_moderator
def get_moderation_case(case_id: UUID, kind: CaseKind) -> records.CaseDetail:
    """Return a case with its parties' records and the actions that can close it."""
    moderator = get_current_user()
    return records.load_case_detail(moderator, get_case(moderator, kind, case_id))


@moderation_blueprint.post("/moderation/cases/<uuid:case_id>/decision")
@moderation_blueprint.body(request_schemas.DecisionRequestSchema)
@moderation_blueprint.response(204)
@require_moderator
def decide_moderation_case(case_id: UUID, kind: CaseKind, reason: str, **decision: Any) -> None:
    """Close a case with one of its actions.

    For a report, `playerId` is the party who loses reputation, `matchIds` are the matches to void,
    and `reportIds` limits which of the case's other reports close with it. For an event,
    `playerId` is the new organizer.
    """
    with open_action(reason) as context:
        decisions.decide_case(context, kind, case_id, decisions.Decision(**decision))


@moderation_blueprint.post("/matches/<uuid:match_id>/void")
@moderation_blueprint.body(request_schemas.ModerationReasonSchema)
@moderation_blueprint.response(200, MatchDetailSchema)
@require_moderator
def void_match(match_id: UUID, reason: str) -> MatchDetail:
    """Void a result with no fault, and replay later ratings."""
    with open_action(reason) as context:
        matches = match_actions.lock_moderated_matches(context, [match_id])
        match_actions.void_matches(context, matches)
    return build_match_detail(context.moderator, matches[0])


@moderation_blueprint.post("/matches/<uuid:match_id>/restore")
@moderation_blueprint.body(request_schemas.ModerationReasonSchema)
@moderation_blueprint.response(200, MatchDetailSchema)
@require_moderator
def restore_match(match_id: UUID, reason: str) -> MatchDetail:
    """Reverse a void, and replay later ratings."""
    with open_action(reason) as context:
        match = match_actions.restore_match(context, match_id)
    return build_match_detail(context.moderator, match)


@moderation_blueprint.post("/moderation/voids/preview")
@moderation_blueprint.body(request_schemas.VoidPreviewRequestSchema)
@moderation_blueprint.response(200, schemas.VoidPreviewSchema)
@require_moderator
def preview_void(match_ids: list[UUID]) -> match_actions.VoidPreview:
    """Return whose ratings a void of the matches would change. Nothing is stored."""
    with open_transaction():
        return match_actions.preview_void(match_ids)


@moderation_blueprint.post("/moderation/voids")
@moderation_blueprint.body(request_schemas.VoidRequestSchema)
@moderation_blueprint.response(204)
@require_moderator
def void_matches(match_ids: list[UUID], reason: str) -> None:
    """Void all of the matches, or none, with one replay."""
    with open_action(reason) as context:
        matches = match_actions.lock_moderated_matches(context, match_ids)
        match_actions.void_matches(context, matches)


@moderation_blueprint.get("/moderation/players/<uuid:player_id>")
@moderation_blueprint.query(PageQuerySchema)
@moderation_blueprint.response(200, schemas.PlayerReviewSchema)
@require_moderator
def get_player_review(player_id: UUID, cursor: str | None, limit: int) -> records.PlayerReview:
    """Return a player's moderation record and their results, newest first."""
    return records.load_player_review(get_current_user(), player_id, cursor, limit)


@moderation_blueprint.post("/moderation/players/<uuid:player_id>/actions")
@moderation_blueprint.body(request_schemas.PlayerActionRequestSchema)
@moderation_blueprint.response(204)
@require_moderator
def apply_player_action(player_id: UUID, action: ModerationAction, reason: str) -> None:
    """Warn, suspend or unsuspend a player, or remove their photo or name, outside a case."""
    with open_action(reason) as context:
        sanctions.apply_player_action(context, action, player_id)


@moderation_blueprint.post("/moderation/penalties/<int(max=9007199254740991):penalty_id>/reversal")
@moderation_blueprint.body(request_schemas.ModerationReasonSchema)
@moderation_blueprint.response(204)
@require_moderator
def reverse_penalty(penalty_id: int, reason: str) -> None:
    """Give back the reputation that a penalty cost."""
    with open_action(reason) as context:
        sanctions.reverse_penalty(context, penalty_id)


@moderation_blueprint.get("/moderation/cities")
@moderation_blueprint.query(request_schemas.CityUsageQuerySchema)
@moderation_blueprint.response(200, build_page_schema(schemas.CityUsageSchema))
@require_moderator
def list_city_usage(query: str, cursor: str | None, limit: int) -> Page[cities.CityUsage]:
    """List cities by name, with their numbers of players and clubs."""
    return cities.fetch_cities(query, cursor, limit)


@moderation_blueprint.put("/moderation/cities/<uuid:city_id>")
@moderation_blueprint.body(request_schemas.CityEditRequestSchema)
@moderation_blueprint.response(200, CitySchema)
@require_moderator
def edit_city(city_id: UUID, reason: str, **details: Any) -> City:
    """Correct a city. A `city_exists` refusal names the namesake in `details.cityId`."""
    with open_action(reason) as context:
        return cities.edit_city(context, city_id, CityChoice(**details))


@moderation_blueprint.post("/moderation/cities/<uuid:city_id>/merge")
@moderation_blueprint.body(request_schemas.CityMergeRequestSchema)
@moderation_blueprint.response(200, CitySchema)
@require_moderator
def merge_city(city_id: UUID, target_city_id: UUID, reason: str) -> City:
    """Move a city's players, clubs and events to the target, which is returned, and delete it."""
    with open_action(reason) as context:
        return cities.merge_city(context, city_id, target_city_id)


@moderation_blueprint.get("/moderation/audit-log")
@moderation_blueprint.query(request_schemas.AuditQuerySchema)
@moderation_blueprint.response(200, build_page_schema(schemas.AuditEntrySchema))
@require_moderator
def list_audit_entries(
    action: ModerationAction | None, cursor: str | None, limit: int
) -> Page[AuditEntry]:
    """List every moderator action, newest first."""
    return fetch_audit_entries(action, cursor, limit)
