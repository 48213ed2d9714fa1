"""The card of a tournament match."""

from zoneinfo import ZoneInfo

from cueline.public_pages.content import CardState, MatchCard, Side
from cueline.public_pages.labels import Labels
from cueline.tournaments.display_rows import DisplayRow, MatchSide, TournamentMatchStatus
from cueline.tournaments.entrants import Entrant
from cueline.tournaments.models import TournamentEntry

CARD_STATE_BY_STATUS: dict[TournamentMatchStatus, CardState] = {
    TournamentMatchStatus.WAITING: "waiting",
    TournamentMatchStatus.READY: "open",
    TournamentMatchStatus.CALLED: "playing",
    TournamentMatchStatus.PLAYING: "playing",
    TournamentMatchStatus.REPORTED: "open",
    TournamentMatchStatus.DISPUTED: "open",
    TournamentMatchStatus.FINISHED: "finished",
    TournamentMatchStatus.WALKOVER: "finished",
    TournamentMatchStatus.VOIDED: "finished",
    TournamentMatchStatus.BYE: "bye",
}
# The public is not told that a result is disputed.
LABEL_KEY_BY_STATUS = {
    TournamentMatchStatus.REPORTED: "unconfirmed",
    TournamentMatchStatus.DISPUTED: "unconfirmed",
    TournamentMatchStatus.WALKOVER: "walkover",
    TournamentMatchStatus.VOIDED: "voided",
}


def get_entry_name(entry: TournamentEntry | Entrant, labels: Labels) -> str:
    return labels.get_player_name(entry.user) if entry.user else entry.display_name


def build_match_card(row: DisplayRow, labels: Labels) -> MatchCard:
    frames_a, frames_b = row.frames_a, row.frames_b
    if frames_a is None:
        frames_a, frames_b = row.provisional_frames_a, row.provisional_frames_b
    return MatchCard(
        caption=" · ".join(list_caption_parts(row, labels)),
        state=CARD_STATE_BY_STATUS[row.status],
        sides=(
            build_side(row, row.side_a, frames_a, labels),
            build_side(row, row.side_b, frames_b, labels),
        ),
    )


def list_caption_parts(row: DisplayRow, labels: Labels) -> list[str]:
    if row.tournament.is_round_robin:
        name = labels.render("round", number=row.round)
    else:
        name = labels.render("match", number=row.number)
    state = CARD_STATE_BY_STATUS[row.status]
    if row.status in LABEL_KEY_BY_STATUS:
        return [name, labels[LABEL_KEY_BY_STATUS[row.status]]]
    if state == "playing" and row.table_number is not None:
        return [labels.render("table", number=row.table_number), name]
    if state in ("open", "waiting") and row.scheduled_at is not None:
        local_time = row.scheduled_at.astimezone(ZoneInfo(row.tournament.city.time_zone))
        return [name, labels.render("day_and_time", time=local_time)]
    return [name]


def build_side(row: DisplayRow, side: MatchSide, frames: int | None, labels: Labels) -> Side:
    if side.entry is None:
        key = "bye" if side.is_bye else f"{side.source.type}_of"
        return Side(labels.render(key, number=side.source.number), "placeholder")
    name, seed = get_entry_name(side.entry, labels), side.entry.seed
    score = "" if frames is None else str(frames)
    if CARD_STATE_BY_STATUS[row.status] != "finished":
        return Side(name, "undecided", score, seed)
    if side.entry.id == row.winner_entry_id:
        return Side(name, "winner", score or labels["walkover_short"], seed)
    return Side(name, "loser", score, seed)
