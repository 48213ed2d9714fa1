"""One match as a particular user may see it."""

from dataclasses import dataclass

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import get_row
from cueline.leagues.models import League, Season
from cueline.matches.models import Match, MatchStatus
from cueline.matches.visibility import is_moderating, is_party
from cueline.ratings.updates import RatingProjection, project_ratings
from cueline.tournaments.match_sync import find_match_tournament
from cueline.tournaments.models import Tournament


@dataclass(frozen=True)
class MatchDetail:
    match: Match
    dispute_reason: str | None
    void_reason: str | None
    projection: RatingProjection | None
    tournament: Tournament | None
    league: League | None


def mark_match_opened(user: User, match: Match) -> None:
    """Record that the confirmer has seen the report, which makes the e-mail unnecessary."""
    if match.is_pending and match.confirmer_id == user.id and match.opened_at is None:
        match.opened_at = get_current_time()


def build_match_detail(user: User, match: Match) -> MatchDetail:
    can_read_reasons = is_party(user, match) or is_moderating(user)
    is_undecided = match.is_pending or match.status is MatchStatus.DISPUTED
    season_id = match.league_season_id
    return MatchDetail(
        match=match,
        dispute_reason=match.dispute_reason if can_read_reasons else None,
        void_reason=match.void_reason if can_read_reasons else None,
        projection=project_ratings(match) if is_undecided else None,
        tournament=find_match_tournament(match),
        league=get_row(Season, season_id).league if season_id else None,
    )
