"""Olga's tournaments: a finished one, two live ones and three that are open for entries."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from cueline.clubs.models import Club
from cueline.core.database import db
from cueline.results.reporting import ResultReport, report_match
from cueline.results.tournament_results import lock_row_for_result, record_result
from cueline.rules.brackets.layout import TournamentFormat
from cueline.rules.game_types import GameType
from cueline.tournaments import draw, entries, placings, service, tables
from cueline.tournaments.access import lock_tournament
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.models import Tournament, TournamentScope
from cueline.tournaments.rows import load_rows
from cueline.tournaments.schedule import IS_PLAYABLE
from dev.seed.context import SeedContext

# Each list is in seed order.
CLASSIC_KEYS = "ivan priya mira ana tom joe lena rui callum zoe dev grace"
WINTER_OPEN_KEYS = "ivan priya ana mira joe lena tom rui omar hannah alexandria"
PYRAMID_KEYS = "ivan olga ana lukasz дмитрии jonas yuki"
SHOOTOUT_KEYS = "mira tom ivan priya ana joe lena rui callum zoe dev grace ellie marcus kieran"
SNOOKER_CUP_KEYS = "tom callum marcus declan noah paula"
EVENING_KEYS = "ben chloe wei freya hassan imogen katie liam"

MATCH_INTERVAL = timedelta(minutes=12)


def seed_tournaments(context: SeedContext) -> None:
    seed_finished_tournament(context)
    seed_live_round_robin(context)
    seed_live_double_elimination(context)
    seed_upcoming_tournaments(context)


def seed_finished_tournament(context: SeedContext) -> None:
    age = timedelta(hours=30)
    tournament = create_tournament(
        context,
        "Northern Cue Classic",
        CLASSIC_KEYS,
        -age,
        prizes=["£150 and the Classic trophy", "£60", "A month of free table time"],
    )
    start_tournament(context, tournament, age)
    play_matches(context, tournament, age, last_number=15, upset_numbers={2, 10, 14})
    with context.open_past_transaction(age - timedelta(hours=4)) as transaction:
        service.finish_tournament(transaction, lock_tournament(tournament.id))


def seed_live_round_robin(context: SeedContext) -> None:
    age = timedelta(hours=6)
    tournament = create_tournament(
        context,
        "Pyramid Masters",
        PYRAMID_KEYS,
        -age,
        club_name="Pyramid House",
        prizes=["A handmade pyramid cue"],
        game_type=GameType.PYRAMID,
        format=TournamentFormat.ROUND_ROBIN,
        race_to=3,
        max_entrants=8,
    )
    start_tournament(context, tournament, age)
    play_matches(context, tournament, age, last_number=13, upset_numbers={1, 3, 6, 8, 11})


def seed_live_double_elimination(context: SeedContext) -> None:
    """Leave Mira called to table 3, one match in play, one report to approve and a free table."""
    age = timedelta(hours=2)
    tournament = create_tournament(
        context,
        "Winter Open",
        WINTER_OPEN_KEYS,
        -age,
        prizes=["£200 and the Winter Open cup", "£80", "A set of tournament balls"],
        description="Eight-ball, alternate break. Be at your table five minutes after the call.",
        format=TournamentFormat.DOUBLE_ELIM,
    )
    with context.open_past_transaction(age) as transaction:
        entries.add_guest(transaction, lock_tournament(tournament.id), "Dave from Otley")
    start_tournament(context, tournament, age)
    play_matches(context, tournament, age, last_number=8, upset_numbers={2})
    with context.open_past_transaction(timedelta(minutes=4)) as transaction:
        tournament = lock_tournament(tournament.id)
        tables.configure_tables(transaction, tournament, 3, auto_assign_tables=False)
        reported_row, mira_row, live_row, later_row = load_rows(tournament, IS_PLAYABLE)
        tables.assign_table(transaction, live_row, 1)
        tables.set_running_score(transaction, live_row, tournament.organizer, 3, 4)
        tables.assign_table(transaction, mira_row, 3)
        tables.schedule_rows(transaction, tournament, [later_row], context.current_time)
        winner, loser = reported_row.users
        report = ResultReport(
            id=uuid4(),
            game_type=tournament.game_type,
            opponent_id=loser.id,
            frames_won=5,
            frames_lost=2,
            tournament_match_id=reported_row.id,
        )
        report_match(transaction, winner, report)


def seed_upcoming_tournaments(context: SeedContext) -> None:
    create_tournament(
        context,
        "Nine-Ball Shootout",
        SHOOTOUT_KEYS,
        timedelta(days=6),
        club_name="The Baize Room",
        prizes=["£120", "£50"],
        description="£10 on the door. Practice tables are free for an hour before the start.",
        format=TournamentFormat.DOUBLE_ELIM,
        max_entrants=32,
    )
    create_tournament(
        context,
        "West Yorkshire Snooker Cup",
        SNOOKER_CUP_KEYS,
        timedelta(days=20),
        club_name="Wool City Pool Lounge",
        prizes=["£300 and the county cup", "£120", "£40"],
        game_type=GameType.SNOOKER,
        scope=TournamentScope.REGIONAL,
        race_to=3,
        max_entrants=64,
    )
    tournament = create_tournament(
        context, "Club Night Knockout", EVENING_KEYS, timedelta(hours=2), race_to=3
    )
    with context.open_past_transaction(timedelta(minutes=20)) as transaction:
        tournament = lock_tournament(tournament.id)
        entries.set_check_in_open(transaction, tournament, is_open=True)
        for entry in tournament.entries[:6]:
            entries.set_checked_in(transaction, entry, True, tournament.organizer)


def create_tournament(
    context: SeedContext,
    name: str,
    user_keys: str,
    starts_in: timedelta,
    club_name: str = "Northern Cue Club",
    prizes: Iterable[str] = (),
    **settings: Any,
) -> Tournament:
    starts_at = context.current_time + starts_in
    defaults: dict[str, Any] = {
        "game_type": GameType.POOL,
        "format": TournamentFormat.SINGLE_ELIM,
        "scope": TournamentScope.LOCAL,
        "max_entrants": 16,
        "starts_at": starts_at.replace(minute=0, second=0, microsecond=0),
        "club_id": db.session.scalar(select(Club.id).where(Club.name == club_name)),
    }
    with context.open_past_transaction(timedelta(days=10)) as transaction:
        tournament = service.create_tournament(
            transaction, context.users["olga"], name=name, **defaults | settings
        )
        placings.replace_prizes(
            transaction,
            tournament,
            [{"place": place, "description": text} for place, text in enumerate(prizes, start=1)],
        )
        registered_entries = [
            entries.register_user(transaction, tournament, context.users[key])
            for key in user_keys.split()
        ]
        if starts_in < timedelta(0):
            draw.reorder_seeds(transaction, tournament, [entry.id for entry in registered_entries])
    return tournament


def start_tournament(context: SeedContext, tournament: Tournament, age: timedelta) -> None:
    with context.open_past_transaction(age) as transaction:
        service.start_tournament(transaction, lock_tournament(tournament.id))


def play_matches(
    context: SeedContext,
    tournament: Tournament,
    start_age: timedelta,
    last_number: int,
    upset_numbers: set[int],
) -> None:
    """Play up to match `last_number`. The better seed wins, except in `upset_numbers`."""
    while rows := load_rows(tournament, IS_PLAYABLE, TournamentMatch.number <= last_number):
        age = start_age - rows[0].number * MATCH_INTERVAL
        with context.open_past_transaction(age) as transaction:
            row = lock_row_for_result(rows[0].id, tournament.organizer)
            entry_a, entry_b = row.entries
            is_won_by_a = (entry_a.seed < entry_b.seed) != (row.number in upset_numbers)
            frames = (tournament.race_to, context.random.randrange(tournament.race_to))
            frames_a, frames_b = frames if is_won_by_a else frames[::-1]
            record_result(transaction, row, frames_a, frames_b)
