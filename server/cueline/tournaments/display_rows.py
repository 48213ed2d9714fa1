"""Bracket rows as the API and the public pages show them. Writes use `TournamentMatch`."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from cueline.core.database import db
from cueline.core.records import RecordBundle
from cueline.matches.models import Match, MatchStatus
from cueline.rules.brackets.layout import BracketSection, Source
from cueline.rules.brackets.resolution import MatchState
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.entrants import Entrant, load_entrants
from cueline.tournaments.models import Tournament
from cueline.tournaments.rows import HAS_NUMBER, IS_TOURNAMENT_ROW


class TournamentMatchStatus(StrEnum):
    WAITING = "waiting"
    READY = "ready"
    CALLED = "called"
    PLAYING = "playing"
    REPORTED = "reported"
    DISPUTED = "disputed"
    FINISHED = "finished"
    WALKOVER = "walkover"
    BYE = "bye"
    VOIDED = "voided"


class SideType(StrEnum):
    PLAYER = "player"
    UNDECIDED = "undecided"
    BYE = "bye"


STATUS_BY_MATCH_STATUS = {
    MatchStatus.PENDING_CONFIRMATION: TournamentMatchStatus.REPORTED,
    MatchStatus.DISPUTED: TournamentMatchStatus.DISPUTED,
    MatchStatus.CONFIRMED: TournamentMatchStatus.FINISHED,
    MatchStatus.VOIDED: TournamentMatchStatus.VOIDED,
}
STATUS_BY_STATE = {
    MatchState.WAITING: TournamentMatchStatus.WAITING,
    MatchState.READY: TournamentMatchStatus.READY,
    MatchState.PLAYED: TournamentMatchStatus.FINISHED,
    MatchState.WALKOVER: TournamentMatchStatus.WALKOVER,
    MatchState.BYE: TournamentMatchStatus.BYE,
    MatchState.SKIPPED: TournamentMatchStatus.WAITING,
}


@dataclass(slots=True)
class MatchSide:
    entry: Entrant | None
    is_bye: bool
    source: Source

    @property
    def type(self) -> SideType:
        if self.entry is not None:
            return SideType.PLAYER
        return SideType.BYE if self.is_bye else SideType.UNDECIDED

    @property
    def player_id(self) -> UUID | None:
        return self.entry.user.id if self.entry and self.entry.user else None


@dataclass(slots=True)
class DisplayRow:
    """The columns of a `TournamentMatch`. `attach_sides` sets the last three fields."""

    id: UUID
    tournament_id: UUID
    number: int
    bracket: BracketSection
    round: int
    slot: int
    next_match_id: UUID | None
    loser_next_match_id: UUID | None
    state: MatchState
    entry_a_id: UUID | None
    entry_b_id: UUID | None
    is_bye_a: bool
    is_bye_b: bool
    winner_entry_id: UUID | None
    frames_a: int | None
    frames_b: int | None
    provisional_frames_a: int | None
    provisional_frames_b: int | None
    match_id: UUID | None
    match_status: MatchStatus | None
    scheduled_at: datetime | None
    table_number: int | None
    tournament: Tournament = field(init=False)
    side_a: MatchSide = field(init=False)
    side_b: MatchSide = field(init=False)

    @property
    def entries(self) -> list[Entrant]:
        return [side.entry for side in (self.side_a, self.side_b) if side.entry is not None]

    @property
    def winner_id(self) -> UUID | None:
        if self.winner_entry_id is None:
            return None
        return (self.side_a if self.winner_entry_id == self.entry_a_id else self.side_b).player_id

    @property
    def status(self) -> TournamentMatchStatus:
        if self.match_status is not None:
            return STATUS_BY_MATCH_STATUS[self.match_status]
        if self.provisional_frames_a is not None:
            return TournamentMatchStatus.PLAYING
        if self.table_number is not None:
            return TournamentMatchStatus.CALLED
        return STATUS_BY_STATE[self.state]


def select_display_rows() -> Select[DisplayRow]:
    """Select the visible rows. Pass the result to `attach_sides`."""
    match_status = select(Match.status).where(Match.id == TournamentMatch.match_id)
    bundle = RecordBundle(
        DisplayRow, TournamentMatch, match_status=match_status.label("match_status")
    )
    return select(bundle).where(TournamentMatch.state != MatchState.SKIPPED)


def attach_sides(rows: Iterable[DisplayRow], tournaments: Iterable[Tournament]) -> list[DisplayRow]:
    """Complete `rows`, which belong to `tournaments`, with one query."""
    rows = list(rows)
    entry_ids = {entry_id for row in rows for entry_id in (row.entry_a_id, row.entry_b_id)}
    entrant_by_id = load_entrants(list(filter(None, entry_ids)))
    layouts = {tournament.id: (tournament, tournament.layout) for tournament in tournaments}
    for row in rows:
        row.tournament, layout = layouts[row.tournament_id]
        node = layout[row.number - 1]
        row.side_a = MatchSide(entrant_by_id.get(row.entry_a_id), row.is_bye_a, node.source_a)
        row.side_b = MatchSide(entrant_by_id.get(row.entry_b_id), row.is_bye_b, node.source_b)
    return rows


def load_display_rows(
    tournament: Tournament, *conditions: ColumnElement[bool], **parameters: object
) -> list[DisplayRow]:
    """Return rows in order of play.

    `conditions` bind `parameters`. They are cache keys, so pass only module constants.
    """
    rows = db.session.scalars(
        _select_tournament_rows(*conditions), {"tournament_id": tournament.id, **parameters}
    )
    return attach_sides(rows, [tournament])


def load_numbered_rows(tournament: Tournament, numbers: Collection[int]) -> list[DisplayRow]:
    return load_display_rows(tournament, HAS_NUMBER, numbers=list(numbers))


def load_display_row(row: TournamentMatch) -> DisplayRow:
    (display_row,) = load_numbered_rows(row.tournament, [row.number])
    return display_row


@cache
def _select_tournament_rows(*conditions: ColumnElement[bool]) -> Select[DisplayRow]:
    statement = select_display_rows().where(IS_TOURNAMENT_ROW, *conditions)
    return statement.order_by(TournamentMatch.number)
