"""A moderator's void and restore."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from cueline.accounts.models import User
from cueline.accounts.users import load_users
from cueline.core.database import db
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.realtime import publish_change
from cueline.core.results_lock import lock_results
from cueline.matches.changes import RESULT_TAGS
from cueline.matches.models import Match
from cueline.moderation.audit import ActionContext, check_not_involved, record_action
from cueline.moderation.models import ModerationAction
from cueline.ratings.replay import plan_removal
from cueline.results import voiding
from cueline.results.locks import lock_matches
from cueline.rules.game_types import GameType


@dataclass(frozen=True)
class PlayerRatingChange:
    player: User
    game_type: GameType
    rating_before: int
    rating_after: int


@dataclass(frozen=True)
class VoidPreview:
    rating_changes: list[PlayerRatingChange]
    replayed_match_count: int


def preview_void(match_ids: Collection[UUID]) -> VoidPreview:
    """Return what voiding the matches would do to current ratings, largest change first."""
    # The shared lock keeps another replay from changing the history while it is read.
    lock_results()
    matches = db.session.scalars(select(Match).where(Match.id.in_(match_ids))).all()
    if len(matches) != len(set(match_ids)):
        raise RefusalError(NOT_FOUND)
    voiding.check_voidable(matches)
    plans = plan_removal(matches)
    changes = [change for plan in plans for change in plan.rating_changes]
    changes.sort(key=lambda change: abs(change.rating_after - change.rating_before), reverse=True)
    users = load_users({change.user_id for change in changes})
    return VoidPreview(
        [
            PlayerRatingChange(
                users[change.user_id], change.game_type, change.rating_before, change.rating_after
            )
            for change in changes
        ],
        replayed_match_count=sum(len(plan.result.changed_matches) for plan in plans),
    )


def lock_moderated_matches(context: ActionContext, match_ids: Collection[UUID]) -> list[Match]:
    matches = lock_matches(match_ids, is_replay=True)
    party_ids = {user_id for match in matches for user_id in (*match.player_ids, match.reporter_id)}
    check_not_involved(context.moderator, party_ids, match_ids)
    publish_change(context.transaction, [context.moderator.id], *RESULT_TAGS)
    return matches


def void_matches(
    context: ActionContext,
    matches: Sequence[Match],
    action: ModerationAction = ModerationAction.VOID_MATCH,
    faulty_player_id: UUID | None = None,
) -> None:
    """Void the locked `matches`, with one audit entry each. The first names the player at fault."""
    voiding.void_matches(context.transaction, matches, context.reason)
    for index, match in enumerate(matches):
        player_id = faulty_player_id if index == 0 else None
        record_action(context, action, player_id=player_id, match_id=match.id)


def restore_match(context: ActionContext, match_id: UUID) -> Match:
    (match,) = lock_moderated_matches(context, [match_id])
    voiding.restore_match(context.transaction, match)
    record_action(context, ModerationAction.RESTORE_MATCH, match_id=match.id)
    return match
