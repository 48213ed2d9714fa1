"""A three-division ladder in its fourth season, and two smaller leagues."""

from dataclasses import dataclass, replace
from datetime import timedelta
from functools import partial
from random import Random
from uuid import uuid4

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import get_row
from cueline.core.transaction import Transaction
from cueline.league_management.service import close_season
from cueline.leagues.entries import assign_entrant
from cueline.leagues.groups import create_group
from cueline.leagues.models import LeagueGroup, Season
from cueline.leagues.queries import get_current_season
from cueline.leagues.seasons import SeasonSettings, start_season
from cueline.leagues.standings import build_table
from cueline.matches.models import Match
from cueline.results.reporting import ResultReport, report_match
from cueline.results.responses import confirm_match
from cueline.rules.elo import calculate_expected_score
from cueline.rules.game_types import GameType
from dev.seed.context import SeedContext
from dev.seed.matches import SNOOKER_KEYS

SEASON_LENGTH = timedelta(weeks=10)
CURRENT_SEASON_AGE = timedelta(weeks=6)
PAST_SEASON_ROUND_COUNT = 3
CURRENT_SEASON_ROUND_COUNT = 5
MIRA_DIVISION = 2
# Mira is promoted in the first season and then stays in the middle of her division.
MIRA_WON_ROUNDS_BY_SEASON = {1: {0, 1, 2}, 2: {1}, 3: {2}, 4: {1, 4}}


@dataclass(frozen=True, kw_only=True)
class LeaguePlan:
    name: str
    description: str
    organizer_key: str
    game_type: GameType
    user_keys_by_division: list[list[str]]
    season_count: int
    """The seasons that have started. All but the last have closed."""


LADDER = LeaguePlan(
    name="Leeds Pool Ladder",
    description="Eight-ball, race to 5. Play at any club in Leeds; Thursday is ladder night.",
    organizer_key="olga",
    game_type=GameType.POOL,
    user_keys_by_division=[
        ["ivan", "olga", "priya", "ana", "callum", "grace", "lukasz", "marcus"],
        ["tom", "joe", "lena", "rui", "zoe", "dev", "hannah", "omar"],
        ["mira", "ellie", "yuki", "declan", "sofia", "kieran", "amara", "alexandria"],
    ],
    season_count=4,
)
SNOOKER_LEAGUE = LeaguePlan(
    name="Headingley Snooker League",
    description="Friendly and open to all levels. Break-building practice on Sunday mornings.",
    organizer_key="marcus",
    game_type=GameType.SNOOKER,
    user_keys_by_division=[SNOOKER_KEYS[:6]],
    season_count=1,
)
PYRAMID_LEAGUE = replace(
    LADDER,
    name="Pyramid Circle",
    description="Russian Pyramid on the big table. Beginners welcome.",
    game_type=GameType.PYRAMID,
    user_keys_by_division=[["ivan", "ana", "lukasz", "jonas"]],
    season_count=0,
)


class LeagueSeeder:
    """Adds the events of one league to the timeline of `context`."""

    group: LeagueGroup

    def __init__(self, context: SeedContext, plan: LeaguePlan) -> None:
        self.context = context
        self.plan = plan
        self.random = Random(plan.name)

    def schedule_events(self) -> None:
        schedule = self.context.schedule_event
        past_season_count = max(self.plan.season_count - 1, 0)
        age = CURRENT_SEASON_AGE + SEASON_LENGTH * past_season_count
        schedule(age + timedelta(days=1), self.create_league)
        for number in range(1, self.plan.season_count + 1):
            is_current = number == self.plan.season_count
            schedule(age, partial(self.start_seasons, is_current=is_current))
            round_count = CURRENT_SEASON_ROUND_COUNT if is_current else PAST_SEASON_ROUND_COUNT
            for round_index in range(round_count):
                round_age = age - timedelta(weeks=round_index, days=5, hours=4)
                schedule(round_age, partial(self.play_round, round_index=round_index))
            age -= SEASON_LENGTH
            if not is_current:
                schedule(age + timedelta(minutes=1), self.close_seasons)

    def list_current_seasons(self) -> list[Season]:
        return [get_current_season(league) for league in self.group.leagues]

    def create_league(self, transaction: Transaction) -> None:
        plan, users = self.plan, self.context.users
        start_delay = timedelta(days=1) if plan.season_count else SEASON_LENGTH
        start_date = (get_current_time() + start_delay).date()
        self.group = create_group(
            transaction,
            users[plan.organizer_key],
            name=plan.name,
            description=plan.description,
            game_type=plan.game_type,
            division_count=len(plan.user_keys_by_division),
            settings=SeasonSettings(start_date, start_date + SEASON_LENGTH - timedelta(1), 2, 2),
        )
        for division, user_keys in enumerate(plan.user_keys_by_division, start=1):
            for user_key in user_keys:
                assign_entrant(transaction, self.group, users[user_key], division)

    def start_seasons(self, transaction: Transaction, *, is_current: bool) -> None:
        if is_current and self.plan is LADDER:
            assign_entrant(transaction, self.group, self.context.users["mira"], MIRA_DIVISION)
        for season in self.list_current_seasons():
            start_season(transaction, season)

    def close_seasons(self, transaction: Transaction) -> None:
        for season in self.list_current_seasons():
            close_season(transaction, season)

    def play_round(self, transaction: Transaction, *, round_index: int) -> None:
        """Play one round of a round-robin in every division. Ratings decide the odds."""
        mira = self.context.users["mira"]
        for season in self.list_current_seasons():
            first, *others = sorted(build_table(season).rows, key=lambda row: row.user.display_name)
            rows = [first, *others[round_index:], *others[:round_index]]
            for row, other_row in zip(rows[: len(rows) // 2], reversed(rows), strict=False):
                players = [get_row(User, row.user.id), get_row(User, other_row.user.id)]
                if self.random.random() > calculate_expected_score(row.rating, other_row.rating):
                    players.reverse()
                if mira in players:
                    is_mira_win = round_index in MIRA_WON_ROUNDS_BY_SEASON[season.number]
                    players.sort(key=lambda player: player is mira, reverse=is_mira_win)
                winner, loser = players
                match = report_league_win(
                    transaction, season, winner, loser, self.random.randint(1, 4)
                )
                confirm_match(transaction, loser, match.id)

    def leave_pending_result(self, transaction: Transaction) -> None:
        """Report a result in Mira's division that the organizer may approve."""
        season = self.list_current_seasons()[MIRA_DIVISION - 1]
        excluded_users = (self.group.organizer, self.context.users["mira"])
        players = [user for user in build_table(season).load_users() if user not in excluded_users]
        report_league_win(transaction, season, players[1], players[-1], 3)


def report_league_win(
    transaction: Transaction, season: Season, winner: User, loser: User, frames_lost: int
) -> Match:
    report = ResultReport(
        id=uuid4(),
        game_type=season.group.game_type,
        opponent_id=loser.id,
        frames_won=5,
        frames_lost=frames_lost,
        league_season_id=season.id,
        is_separate_match=True,
    )
    return report_match(transaction, winner, report)


def schedule_leagues(context: SeedContext) -> None:
    ladder_seeder = LeagueSeeder(context, LADDER)
    ladder_seeder.schedule_events()
    context.schedule_event(timedelta(hours=18), ladder_seeder.leave_pending_result)
    for plan in (SNOOKER_LEAGUE, PYRAMID_LEAGUE):
        LeagueSeeder(context, plan).schedule_events()
