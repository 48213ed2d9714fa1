"""The moderation queue. It is derived from the rows that need a decision, so it is never stale."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    exists,
    func,
    literal,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.orm import Bundle, QueryableAttribute, aliased

from cueline.accounts.models import User, UserStatus
from cueline.clubs.models import Club
from cueline.core.database import build_lookup_condition, db, inline_constant
from cueline.core.pagination import PageQuery
from cueline.leagues.models import LeagueGroup
from cueline.matches.models import Match, MatchStatus
from cueline.moderation.cases import Case, load_cases
from cueline.moderation.models import CaseKind
from cueline.reports.models import Report, ReportStatus
from cueline.tournaments.models import ACTIVE_STATUSES, Tournament


@dataclass(frozen=True)
class CaseCount:
    kind: CaseKind
    count: int


@dataclass(frozen=True)
class QueuePage:
    items: list[Case]
    next_cursor: str | None
    counts: list[CaseCount]


def select_case_keys(
    kind: CaseKind,
    case_id: QueryableAttribute[Any],
    opened_at: QueryableAttribute[Any],
    *conditions: ColumnElement[bool],
) -> Select[*tuple[Any, ...]]:
    return select(
        literal(kind.value).label("kind"), case_id.label("id"), opened_at.label("opened_at")
    ).where(*conditions)


def build_first_report_condition() -> ColumnElement[bool]:
    """Players' open reports about one target form one case, which the oldest represents."""
    older = aliased(Report)
    return ~exists().where(
        older.target_id == Report.target_id,
        older.status == inline_constant(ReportStatus.OPEN),
        older.trigger.is_(None),
        tuple_(older.created_at, older.id) < tuple_(Report.created_at, Report.id),
    )


@cache
def select_open_cases() -> Subquery:
    is_open_report = Report.status == inline_constant(ReportStatus.OPEN)
    suspended_ids = select(User.id).where(User.is_under_suspension)
    is_inactive = User.status != inline_constant(UserStatus.ACTIVE)
    return union_all(
        select_case_keys(
            CaseKind.DISPUTE,
            Match.id,
            Match.disputed_at,
            Match.status == inline_constant(MatchStatus.DISPUTED),
        ),
        select_case_keys(
            CaseKind.REPORT,
            Report.id,
            Report.created_at,
            is_open_report,
            Report.trigger.is_(None),
            build_first_report_condition(),
        ),
        select_case_keys(
            CaseKind.SYSTEM_REPORT,
            Report.id,
            Report.created_at,
            is_open_report,
            Report.trigger.is_not(None),
        ),
        select_case_keys(
            CaseKind.HELD_MATCH,
            Match.id,
            Match.reported_at,
            Match.status == inline_constant(MatchStatus.PENDING_CONFIRMATION),
            build_lookup_condition(Match.player_a_id, suspended_ids)
            | build_lookup_condition(Match.player_b_id, suspended_ids),
        ),
        select_case_keys(CaseKind.CLUB, Club.id, Club.created_at, ~Club.approved),
        select_case_keys(
            CaseKind.LEAGUE,
            LeagueGroup.id,
            User.status_changed_at,
            LeagueGroup.cancelled_at.is_(None),
            LeagueGroup.organizer_id == User.id,
            is_inactive,
        ),
        select_case_keys(
            CaseKind.TOURNAMENT,
            Tournament.id,
            User.status_changed_at,
            Tournament.status.in_(ACTIVE_STATUSES),
            Tournament.organizer_id == User.id,
            is_inactive,
        ),
    ).subquery()


@cache
def build_queue_query(kind: CaseKind | None) -> PageQuery[Any]:
    keys = select_open_cases().c
    statement = select(Bundle[Any]("case_key", keys.kind, keys.id))
    if kind is not None:
        statement = statement.where(keys.kind == kind.value)
    return PageQuery(statement.where, [keys.opened_at, keys.id])


@cache
def select_case_counts() -> Select[str, int]:
    kind = select_open_cases().c.kind
    return select(kind, func.count()).group_by(kind)


def fetch_queue(
    moderator: User, kind: CaseKind | None, cursor: str | None, limit: int
) -> QueuePage:
    """Fetch a page of open cases, oldest first, and the number of open cases of every kind."""
    page = build_queue_query(kind).fetch(cursor, limit)
    count_by_kind = dict(db.session.execute(select_case_counts()).all())
    return QueuePage(
        load_cases(moderator, [(CaseKind(key.kind), key.id) for key in page.items]),
        page.next_cursor,
        [CaseCount(case_kind, count_by_kind.get(case_kind, 0)) for case_kind in CaseKind],
    )
