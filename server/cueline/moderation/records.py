"""The background that a moderator reads before deciding, and a player about themselves."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select

from cueline.accounts.models import User
from cueline.core.database import db, get_row
from cueline.core.pagination import PageQuery
from cueline.matches.models import Match
from cueline.matches.queries import (
    HeadToHead,
    build_history_query,
    build_pair_condition,
    get_head_to_head,
)
from cueline.matches.records import MatchRecord
from cueline.moderation.audit import build_audit_query
from cueline.moderation.cases import Case
from cueline.moderation.decisions import list_case_actions
from cueline.moderation.models import AuditEntry, CaseKind, ModerationAction
from cueline.moderation.notifications import TITLE_BY_ACTION
from cueline.moderation.sanctions import list_player_actions
from cueline.ratings.models import ReputationEntry
from cueline.ratings.reputation import ReputationTotal, list_penalties, list_reputation_totals

HISTORY_ENTRY_COUNT = 20
CASE_MATCH_COUNT = 30
NOTICE_COUNT = 50
KINDS_WITHOUT_MATCHES = (CaseKind.CLUB, CaseKind.LEAGUE, CaseKind.TOURNAMENT)

# Arrangements to play are private, also from moderators.
HAS_RESULT = Match.reported_at.is_not(None)
IS_ABOUT_PLAYER = AuditEntry.player_id == bindparam("player_id")


@dataclass(frozen=True)
class PlayerRecord:
    player: User
    warning_count: int
    upheld_dispute_count: int
    dismissed_dispute_count: int
    history: Sequence[AuditEntry]
    penalties: Sequence[ReputationEntry]
    actions: list[ModerationAction]


@dataclass(frozen=True)
class PlayerReview:
    record: PlayerRecord
    items: Sequence[MatchRecord]
    next_cursor: str | None


@dataclass(frozen=True)
class CaseDetail:
    summary: Case
    actions: list[ModerationAction]
    records: list[PlayerRecord]
    matches: Sequence[MatchRecord]
    head_to_head: HeadToHead | None


@dataclass(frozen=True)
class Reputation:
    value: int
    suspension_reason: str | None
    totals: list[ReputationTotal]
    penalties: Sequence[ReputationEntry]
    notices: Sequence[AuditEntry]


@cache
def select_action_counts() -> Select[ModerationAction, int]:
    return (
        select(AuditEntry.action, func.count()).where(IS_ABOUT_PLAYER).group_by(AuditEntry.action)
    )


@cache
def build_action_query() -> PageQuery[AuditEntry]:
    return build_audit_query(IS_ABOUT_PLAYER)


@cache
def build_notice_query() -> PageQuery[AuditEntry]:
    return build_audit_query(IS_ABOUT_PLAYER, AuditEntry.action.in_(TITLE_BY_ACTION))


@cache
def build_result_query() -> PageQuery[MatchRecord]:
    return build_history_query(HAS_RESULT)


@cache
def build_pair_result_query() -> PageQuery[MatchRecord]:
    is_of_pair = build_pair_condition(bindparam("player_id"), bindparam("opponent_id"))
    return build_history_query(HAS_RESULT, is_of_pair)


def load_player_record(moderator: User, player: User) -> PlayerRecord:
    parameters = {"player_id": player.id}
    count_by_action = dict(db.session.execute(select_action_counts(), parameters).all())
    history: Sequence[AuditEntry] = []
    if count_by_action:
        history = build_action_query().fetch(None, HISTORY_ENTRY_COUNT, parameters).items
    return PlayerRecord(
        player=player,
        warning_count=count_by_action.get(ModerationAction.WARN, 0),
        upheld_dispute_count=count_by_action.get(ModerationAction.UPHOLD_DISPUTE, 0),
        dismissed_dispute_count=count_by_action.get(ModerationAction.DISMISS_DISPUTE, 0),
        history=history,
        penalties=list_penalties(player.id),
        actions=[] if player.id == moderator.id else list_player_actions(player),
    )


def load_player_review(
    moderator: User, player_id: UUID, cursor: str | None, limit: int
) -> PlayerReview:
    record = load_player_record(moderator, get_row(User, player_id))
    page = build_result_query().fetch(cursor, limit, {"player_id": player_id})
    return PlayerReview(record, page.items, page.next_cursor)


def load_case_detail(moderator: User, case: Case) -> CaseDetail:
    """Add each party's record, and the matches of the pair or of the only party."""
    matches: Sequence[MatchRecord] = []
    head_to_head = None
    if case.kind not in KINDS_WITHOUT_MATCHES:
        player_id, *other_ids = case.party_ids
        query, parameters = build_result_query(), {"player_id": player_id}
        if other_ids:
            query, parameters["opponent_id"] = build_pair_result_query(), other_ids[0]
            head_to_head = get_head_to_head(player_id, other_ids[0])
        matches = query.fetch(None, CASE_MATCH_COUNT, parameters).items
    records = [load_player_record(moderator, party) for party in case.parties]
    return CaseDetail(case, list_case_actions(case), records, matches, head_to_head)


def load_reputation(user: User) -> Reputation:
    return Reputation(
        value=user.reputation,
        suspension_reason=user.suspension_reason,
        totals=list_reputation_totals(user.id),
        penalties=list_penalties(user.id),
        notices=build_notice_query().fetch(None, NOTICE_COUNT, {"player_id": user.id}).items,
    )
