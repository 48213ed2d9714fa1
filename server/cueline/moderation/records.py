"""The background that a moderator reads before deciding, and a player about themselves."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from cueline.accounts.models import User
from cueline.core.database import db, get_row
from cueline.matches.models import Match
from cueline.matches.queries import (
    HeadToHead,
    build_pair_condition,
    fetch_player_matches,
    get_head_to_head,
    list_player_matches,
)
from cueline.moderation.audit import list_audit_entries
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
    items: Sequence[Match]
    next_cursor: str | None


@dataclass(frozen=True)
class CaseDetail:
    summary: Case
    actions: list[ModerationAction]
    records: list[PlayerRecord]
    matches: Sequence[Match]
    head_to_head: HeadToHead | None


@dataclass(frozen=True)
class Reputation:
    value: int
    suspension_reason: str | None
    totals: list[ReputationTotal]
    penalties: Sequence[ReputationEntry]
    notices: Sequence[AuditEntry]


def load_player_record(moderator: User, player: User) -> PlayerRecord:
    is_about_player = AuditEntry.player_id == player.id
    counts = select(AuditEntry.action, func.count()).where(is_about_player)
    count_by_action = {row[0]: row[1] for row in db.session.execute(counts.group_by("action"))}
    return PlayerRecord(
        player=player,
        warning_count=count_by_action.get(ModerationAction.WARN, 0),
        upheld_dispute_count=count_by_action.get(ModerationAction.UPHOLD_DISPUTE, 0),
        dismissed_dispute_count=count_by_action.get(ModerationAction.DISMISS_DISPUTE, 0),
        history=list_audit_entries(is_about_player, limit=HISTORY_ENTRY_COUNT),
        penalties=list_penalties(player.id),
        actions=[] if player.id == moderator.id else list_player_actions(player),
    )


def load_player_review(
    moderator: User, player_id: UUID, cursor: str | None, limit: int
) -> PlayerReview:
    record = load_player_record(moderator, get_row(User, player_id))
    page = fetch_player_matches(player_id, HAS_RESULT, cursor=cursor, limit=limit)
    return PlayerReview(record, page.items, page.next_cursor)


def load_case_detail(moderator: User, case: Case) -> CaseDetail:
    """Add each party's record, and the matches of the pair or of the only party."""
    matches: Sequence[Match] = []
    head_to_head = None
    if case.kind not in KINDS_WITHOUT_MATCHES:
        player_id, *other_ids = case.party_ids
        conditions: list[ColumnElement[bool]] = [HAS_RESULT]
        if other_ids:
            conditions.append(build_pair_condition(player_id, other_ids[0]))
            head_to_head = get_head_to_head(player_id, other_ids[0])
        matches = list_player_matches(player_id, *conditions, limit=CASE_MATCH_COUNT)
    records = [load_player_record(moderator, party) for party in case.parties]
    return CaseDetail(case, list_case_actions(case), records, matches, head_to_head)


def load_reputation(user: User) -> Reputation:
    return Reputation(
        value=user.reputation,
        suspension_reason=user.suspension_reason,
        totals=list_reputation_totals(user.id),
        penalties=list_penalties(user.id),
        notices=list_audit_entries(
            AuditEntry.player_id == user.id,
            AuditEntry.action.in_(TITLE_BY_ACTION),
            limit=NOTICE_COUNT,
        ),
    )
