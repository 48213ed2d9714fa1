"""Who may read a match."""

from uuid import UUID

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import MATCH_LOAD_OPTIONS


def is_party(user: User, match: Match) -> bool:
    return user.id in (*match.player_ids, match.reporter_id)


def is_match_visible(user: User, match: Match) -> bool:
    """An arrangement to play is private; an undecided result is open to moderators only."""
    if match.reported_at is None:
        return user.id in match.player_ids
    if is_party(user, match) or match.tournament_match_id is not None:
        return True
    return match.status in (MatchStatus.CONFIRMED, MatchStatus.VOIDED) or is_moderating(user)


def is_moderating(user: User) -> bool:
    return user.is_moderator and user.is_active


def get_visible_match(user: User, match_id: UUID) -> Match:
    match = db.session.get(Match, match_id, options=MATCH_LOAD_OPTIONS)
    if match is None or not is_match_visible(user, match):
        raise RefusalError(NOT_FOUND)
    return match
