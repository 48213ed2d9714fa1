"""A case: one row that needs a decision, with the people it concerns."""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from cueline.accounts.models import User
from cueline.accounts.users import load_users
from cueline.clubs.models import Club
from cueline.core.database import build_id_condition, db
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.leagues.models import LeagueGroup
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import MATCH_LOAD_OPTIONS
from cueline.moderation.models import CaseKind
from cueline.reports.models import Report, ReportStatus, ReportTargetType
from cueline.tournaments.models import ACTIVE_STATUSES, Tournament


@dataclass
class Case:
    kind: CaseKind
    id: UUID
    opened_at: datetime
    is_open: bool
    party_ids: list[UUID]
    match: Match | None = None
    reports: list[Report] = field(default_factory=list)
    club: Club | None = None
    event: LeagueGroup | Tournament | None = None
    parties: list[User] = field(default_factory=list)
    is_own: bool = False
    """Whether the viewing moderator is a party or a reporter, and so cannot decide the case."""

    @property
    def visible_reports(self) -> list[Report]:
        """Empty for an involved moderator, to whom the text could reveal a reporter."""
        return [] if self.is_own else self.reports

    @property
    def dispute_reason(self) -> str | None:
        return self.match.dispute_reason if self.match else None


def get_case(moderator: User, kind: CaseKind, case_id: UUID) -> Case:
    cases = load_cases(moderator, [(kind, case_id)])
    if not cases:
        raise RefusalError(NOT_FOUND)
    return cases[0]


def load_cases(moderator: User, keys: Sequence[tuple[CaseKind, UUID]]) -> list[Case]:
    """Load the cases that exist among `keys`, in that order, with a bounded number of queries."""
    ids_by_kind = defaultdict(list)
    for kind, case_id in keys:
        ids_by_kind[kind].append(case_id)
    case_by_key = {
        (kind, case.id): case
        for kind, case_ids in ids_by_kind.items()
        for case in LOADER_BY_KIND[kind](kind, case_ids)
    }
    cases = [case_by_key[key] for key in keys if key in case_by_key]
    users = {player.id: player for case in cases if case.match for player in case.match.players}
    if missing_ids := {party_id for case in cases for party_id in case.party_ids} - users.keys():
        users |= load_users(missing_ids)
    for case in cases:
        case.parties = [users[party_id] for party_id in case.party_ids]
        reporter_ids = [report.reporter_id for report in case.reports]
        case.is_own = moderator.id in (*case.party_ids, *reporter_ids)
    return cases


@cache
def select_matches() -> Select[Match]:
    return select(Match).where(build_id_condition(Match.id, "ids")).options(*MATCH_LOAD_OPTIONS)


def load_matches(match_ids: Sequence[UUID]) -> dict[UUID, Match]:
    if not match_ids:
        return {}
    return {match.id: match for match in db.session.scalars(select_matches(), {"ids": match_ids})}


def list_match_party_ids(match: Match) -> list[UUID]:
    """Return player A, player B, and an organizer who entered the result."""
    return list(dict.fromkeys([*match.player_ids, match.reporter_id or match.player_a_id]))


def load_match_cases(kind: CaseKind, match_ids: Sequence[UUID]) -> Iterator[Case]:
    for match in load_matches(match_ids).values():
        if kind is CaseKind.DISPUTE:
            opened_at, is_open = match.disputed_at, match.status is MatchStatus.DISPUTED
        else:
            opened_at, is_open = match.reported_at, match.is_under_review
        if opened_at is not None:
            yield Case(kind, match.id, opened_at, is_open, list_match_party_ids(match), match=match)


@cache
def select_reports(kind: CaseKind) -> Select[Report]:
    is_of_kind = (
        Report.trigger.is_(None) if kind is CaseKind.REPORT else Report.trigger.is_not(None)
    )
    return select(Report).where(build_id_condition(Report.id, "ids"), is_of_kind)


def load_report_cases(kind: CaseKind, report_ids: Sequence[UUID]) -> Iterator[Case]:
    reports = db.session.scalars(select_reports(kind), {"ids": report_ids}).all()
    target_ids = [report.target_id for report in reports]
    matches = load_matches(
        [report.target_id for report in reports if report.target_type is ReportTargetType.MATCH]
    )
    open_reports = load_open_player_reports(target_ids) if kind is CaseKind.REPORT else {}
    for report in reports:
        is_open = report.status is ReportStatus.OPEN
        case = Case(kind, report.id, report.created_at, is_open, party_ids=[], reports=[report])
        if is_open:
            case.reports = open_reports.get(report.target_id, case.reports)
        if report.target_type is ReportTargetType.MATCH:
            case.match = matches[report.target_id]
            case.party_ids = list_match_party_ids(case.match)
        else:
            case.party_ids = [*filter(None, (report.target_id, report.counterpart_id))]
        yield case


@cache
def select_open_player_reports() -> Select[Report]:
    return (
        select(Report)
        .where(
            build_id_condition(Report.target_id, "target_ids"),
            Report.status == ReportStatus.OPEN,
            Report.trigger.is_(None),
        )
        .order_by(Report.created_at, Report.id)
    )


def load_open_player_reports(target_ids: Sequence[UUID]) -> dict[UUID, list[Report]]:
    reports_by_target = defaultdict(list)
    for report in db.session.scalars(select_open_player_reports(), {"target_ids": target_ids}):
        reports_by_target[report.target_id].append(report)
    return reports_by_target


def load_club_cases(kind: CaseKind, club_ids: Sequence[UUID]) -> Iterator[Case]:
    statement = select(Club).where(Club.id.in_(club_ids)).options(joinedload(Club.city))
    for club in db.session.scalars(statement):
        party_ids = [club.suggested_by_id] if club.suggested_by_id else []
        yield Case(kind, club.id, club.created_at, not club.approved, party_ids, club=club)


def load_league_cases(kind: CaseKind, group_ids: Sequence[UUID]) -> Iterator[Case]:
    for group in db.session.scalars(
        select(LeagueGroup)
        .where(LeagueGroup.id.in_(group_ids))
        .options(joinedload(LeagueGroup.city), joinedload(LeagueGroup.organizer))
    ):
        yield build_event_case(kind, group, is_active=not group.is_cancelled)


def load_tournament_cases(kind: CaseKind, tournament_ids: Sequence[UUID]) -> Iterator[Case]:
    for tournament in db.session.scalars(
        select(Tournament)
        .where(Tournament.id.in_(tournament_ids))
        .options(joinedload(Tournament.city), joinedload(Tournament.organizer))
    ):
        yield build_event_case(kind, tournament, is_active=tournament.status in ACTIVE_STATUSES)


def build_event_case(kind: CaseKind, event: LeagueGroup | Tournament, *, is_active: bool) -> Case:
    is_open = is_active and not event.organizer.is_active
    opened_at = event.organizer.status_changed_at
    return Case(kind, event.id, opened_at, is_open, [event.organizer_id], event=event)


LOADER_BY_KIND: dict[CaseKind, Callable[[CaseKind, Sequence[UUID]], Iterator[Case]]] = {
    CaseKind.DISPUTE: load_match_cases,
    CaseKind.HELD_MATCH: load_match_cases,
    CaseKind.REPORT: load_report_cases,
    CaseKind.SYSTEM_REPORT: load_report_cases,
    CaseKind.CLUB: load_club_cases,
    CaseKind.LEAGUE: load_league_cases,
    CaseKind.TOURNAMENT: load_tournament_cases,
}
