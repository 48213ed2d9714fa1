from collections.abc import Sequence
from dataclasses import replace
from zoneinfo import ZoneInfo

from sqlalchemy import select

from cueline.core.database import db
from cueline.core.game_names import GAME_TYPE_NAMES
from cueline.notifications.service import LINK_PREFIX
from cueline.public_pages.bracket_panels import build_bracket_panels
from cueline.public_pages.content import (
    MAX_LISTED_MATCH_COUNT,
    MatchCard,
    MatchList,
    PageContent,
    StandingsPanel,
    StandingsRow,
    build_match_lists,
    build_standings_panels,
)
from cueline.public_pages.labels import Labels
from cueline.public_pages.match_cards import build_match_card, get_entry_name
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.bracket_queries import load_bracket, load_standings
from cueline.tournaments.display_rows import load_numbered_rows
from cueline.tournaments.models import Tournament, TournamentStatus
from cueline.tournaments.rows import IS_DECIDED
from cueline.tournaments.schedule import load_schedule

LAST_PODIUM_PLACE = 4
MIN_LISTED_MATCH_COUNT = 2


def build_tournament_content(tournament: Tournament, labels: Labels) -> PageContent:
    content = PageContent(
        title=tournament.name,
        details=list_details(tournament, labels),
        status=labels[tournament.status],
        is_live=tournament.status is TournamentStatus.LIVE,
        game_type=tournament.game_type,
        app_link=LINK_PREFIX + tournament.path,
        match_lists=build_schedule_lists(tournament, labels),
        podium=build_podium(tournament, labels),
    )
    if tournament.is_draft:
        return replace(content, standings_panels=build_entrant_panels(tournament, labels))
    if tournament.is_round_robin:
        result_cards = build_result_cards(tournament, labels)
        return replace(
            content,
            standings_panels=build_round_robin_panels(tournament, labels),
            match_lists=append_match_list(
                content.match_lists, labels["latest_results"], result_cards
            ),
        )
    bracket = load_bracket(tournament, viewer=None)
    return replace(content, bracket_panels=build_bracket_panels(bracket, labels))


def list_details(tournament: Tournament, labels: Labels) -> list[str]:
    local_start = tournament.starts_at.astimezone(ZoneInfo(tournament.city.time_zone))
    return [
        GAME_TYPE_NAMES[tournament.game_type].render(labels.language),
        labels[tournament.format],
        labels.render("race_to", count=tournament.race_to),
        tournament.club.name if tournament.club else tournament.city.name,
        labels.render("day_and_time" if tournament.is_draft else "day", time=local_start),
    ]


def build_entrant_panels(tournament: Tournament, labels: Labels) -> list[StandingsPanel]:
    """List entrants by registration time, because the order of seeds is part of the draft."""
    entries = sorted(tournament.entries, key=lambda entry: (entry.registered_at, entry.id))
    rows = [
        StandingsRow(number, get_entry_name(entry, labels))
        for number, entry in enumerate(entries, start=1)
    ]
    return build_standings_panels(labels["entrants"], [], rows, labels)


def build_round_robin_panels(tournament: Tournament, labels: Labels) -> list[StandingsPanel]:
    rows = []
    for item in load_standings(tournament, viewer=None).items:
        wins, losses = item.standing.wins, item.standing.losses
        difference = item.standing.frame_difference
        frames = f"{difference:+}".replace("-", "\N{MINUS SIGN}") if difference else 0
        name = get_entry_name(item.entry, labels)
        rows.append(StandingsRow(item.position, name, [wins + losses, losses, frames, wins]))
    column_keys = ["played", "lost", "frames", "won"]
    return build_standings_panels(labels["standings"], column_keys, rows, labels)


def build_schedule_lists(tournament: Tournament, labels: Labels) -> list[MatchList]:
    schedule = load_schedule(tournament)
    playing_rows = sorted(schedule.playing, key=lambda row: row.table_number or 0)
    playing_cards = [build_match_card(row, labels) for row in playing_rows]
    next_cards = [build_match_card(row, labels) for row in schedule.next[:MAX_LISTED_MATCH_COUNT]]
    playing_lists = build_match_lists(labels["playing_now"], playing_cards)
    return append_match_list(playing_lists, labels["up_next"], next_cards)


def append_match_list(
    match_lists: Sequence[MatchList], title: str, cards: Sequence[MatchCard]
) -> list[MatchList]:
    """Shorten `cards` to fit on a TV below `match_lists`, unless too little room is left."""
    # A heading is about as high as a card.
    free_count = MAX_LISTED_MATCH_COUNT - sum(len(item.matches) + 1 for item in match_lists)
    card_count = free_count if free_count >= MIN_LISTED_MATCH_COUNT else MAX_LISTED_MATCH_COUNT
    return [*match_lists, *build_match_lists(title, cards[:card_count])]


def build_result_cards(tournament: Tournament, labels: Labels) -> list[MatchCard]:
    latest_numbers = db.session.scalars(
        select(TournamentMatch.number)
        .where(TournamentMatch.tournament_id == tournament.id, IS_DECIDED)
        .order_by(TournamentMatch.number.desc())
        .limit(MAX_LISTED_MATCH_COUNT)
    ).all()
    rows = load_numbered_rows(tournament, latest_numbers)
    return [build_match_card(row, labels) for row in reversed(rows)]


def build_podium(tournament: Tournament, labels: Labels) -> list[StandingsRow]:
    rows = [
        StandingsRow(entry.final_place, get_entry_name(entry, labels))
        for entry in tournament.entries
        if entry.final_place is not None and entry.final_place <= LAST_PODIUM_PLACE
    ]
    return sorted(rows, key=lambda row: row.position)
