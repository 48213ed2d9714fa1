"""A copy of everything stored about a user. Other players appear by public name or id only."""

from base64 import b64encode
from typing import Any

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from cueline.accounts.models import AuthSession, Block, User
from cueline.accounts.schemas import AccountSchema, PlayerSummarySchema
from cueline.achievements.models import UserAchievement
from cueline.clubs.models import Club
from cueline.core.clock import get_current_time
from cueline.core.database import Base, db
from cueline.core.schemas import convert_to_camel_case
from cueline.core.services import get_services
from cueline.invites.models import Invite
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.matches.models import Match
from cueline.matches.queries import HISTORY_SORT_KEYS, build_player_condition
from cueline.matches.records import select_match_records
from cueline.matches.schemas import MatchSchema
from cueline.moderation.models import AuditEntry
from cueline.moderation.notifications import TITLE_BY_ACTION
from cueline.notifications.models import Notification
from cueline.notifications.preferences import get_enabled_by_category
from cueline.notifications.schemas import NotificationSchema
from cueline.players.models import Follow
from cueline.ratings.models import Rating, ReputationEntry
from cueline.reports.models import Report
from cueline.tournaments.models import Prize, Tournament, TournamentEntry

Records = list[dict[str, Any]]


def export_user_data(user: User) -> dict[str, Any]:
    statement_by_section = build_record_statements(user)
    return {
        "exportedAt": get_current_time(),
        "account": AccountSchema().dump(user),
        "photoJpegBase64": export_photo(user),
        "notificationSettings": {
            str(category): is_enabled
            for category, is_enabled in get_enabled_by_category(user).items()
        },
        "matches": export_matches(user),
        "following": export_players(Follow.followee_id, Follow.follower_id == user.id),
        "blockedPlayers": export_players(Block.blocked_id, Block.blocker_id == user.id),
        "notifications": export_notifications(user),
        **{
            section: fetch_records(statement) for section, statement in statement_by_section.items()
        },
    }


def build_record_statements(user: User) -> dict[str, Select[Any]]:
    """Return the query of each section that is a plain copy of rows.

    Reports about the user are left out, because their text could identify the reporter.
    """
    return {
        "sessions": select(AuthSession.expires_at).filter_by(user_id=user.id),
        "ratings": select(
            Rating.user_id,
            Rating.game_type,
            Rating.value,
            Rating.rated_matches,
            Rating.rated_opponent_count,
            Rating.updated_at,
        ).filter_by(user_id=user.id),
        "reputationEntries": select(
            ReputationEntry.reason, ReputationEntry.points, ReputationEntry.created_at
        ).filter_by(user_id=user.id),
        "achievements": select_columns(UserAchievement, UserAchievement.user_id == user.id),
        "invites": select_columns(Invite, (Invite.from_id == user.id) | (Invite.to_id == user.id)),
        "disputes": select(Match.id.label("match_id"), Match.dispute_reason).where(
            build_player_condition(user.id),
            Match.confirmer_id == user.id,
            Match.dispute_reason.is_not(None),
        ),
        "reports": select(
            Report.target_type, Report.target_id, Report.reason, Report.created_at
        ).filter_by(reporter_id=user.id),
        "moderationDecisions": select(
            AuditEntry.action, AuditEntry.reason, AuditEntry.match_id, AuditEntry.created_at
        ).where(AuditEntry.player_id == user.id, AuditEntry.action.in_(TITLE_BY_ACTION)),
        "suggestedClubs": select_columns(Club, Club.suggested_by_id == user.id),
        "leagueEntries": select_columns(SeasonEntry, SeasonEntry.user_id == user.id)
        .add_columns(LeagueGroup.name, League.division, Season.number.label("season_number"))
        .join(SeasonEntry.season)
        .join(Season.league)
        .join(League.group),
        "tournamentEntries": select_columns(TournamentEntry, TournamentEntry.user_id == user.id)
        .add_columns(Tournament.name)
        .join(TournamentEntry.tournament),
        "organizedLeagues": select_columns(LeagueGroup, LeagueGroup.organizer_id == user.id),
        "organizedTournaments": select_columns(Tournament, Tournament.organizer_id == user.id),
        "offeredPrizes": select_columns(Prize, Prize.tournament.has(organizer_id=user.id)),
    }


def select_columns(model: type[Base], condition: ColumnElement[bool]) -> Select[Any]:
    return select(model.__table__).where(condition)


def fetch_records(statement: Select[Any]) -> Records:
    return [
        {convert_to_camel_case(name): value for name, value in row.items()}
        for row in db.session.execute(statement).mappings()
    ]


def export_photo(user: User) -> str | None:
    content = get_services().photo_storage.load(user.photo_key) if user.photo_key else None
    return None if content is None else b64encode(content).decode()


def export_matches(user: User) -> Any:
    statement = select_match_records().where(build_player_condition(user.id))
    return MatchSchema(many=True).dump(db.session.scalars(statement.order_by(*HISTORY_SORT_KEYS)))


def export_players(id_column: InstrumentedAttribute[Any], condition: ColumnElement[bool]) -> Any:
    statement = select(User).where(User.id.in_(select(id_column).where(condition)))
    return PlayerSummarySchema(many=True).dump(db.session.scalars(statement))


def export_notifications(user: User) -> Any:
    statement = select(Notification).filter_by(user_id=user.id).order_by(Notification.sequence)
    notifications = db.session.scalars(statement.options(joinedload(Notification.actor)))
    return NotificationSchema(many=True).dump(notifications)
