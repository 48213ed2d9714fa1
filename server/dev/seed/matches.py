"""A year of friendly matches, whose winners follow hidden strengths."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update

from cueline.accounts.models import User
from cueline.achievements.models import UserAchievement
from cueline.clubs.models import Club
from cueline.core.database import db
from cueline.core.transaction import Transaction, open_transaction
from cueline.matches.models import Match
from cueline.notifications.models import Notification
from cueline.results.reporting import ResultReport, report_match
from cueline.results.responses import confirm_match
from cueline.rules.elo import calculate_expected_score
from cueline.rules.game_types import GameType
from dev.seed.context import SeedContext

HISTORY_DAYS = 365
INBOX_RETENTION = timedelta(days=4)


@dataclass(frozen=True)
class Circle:
    """Players who meet each other. Mira plays in `mira_match_count` of the matches."""

    game_type: GameType
    user_keys: list[str]
    match_count: int
    mira_match_count: int
    race_lengths: tuple[int, ...]


@dataclass(frozen=True)
class Pairing:
    age: timedelta
    circle: Circle
    user_keys: list[str]


SNOOKER_KEYS = ["tom", "joe", "callum", "marcus", "declan", "ben", "hannah", "wei", "noah"]
PYRAMID_KEYS = ["olga", "ivan", "ana", "lukasz", "дмитрии", "jonas"]
FREQUENT_OPPONENT_KEYS = ["tom", "tom", "tom", "ana", "ana", "ivan", "ivan", "joe", "lena", "rui"]
STRENGTH_BY_KEY = {"ivan": 1700, "olga": 1600, "priya": 1560, "ana": 1460, "tom": 1400}
# Mira improves over the year, which gives her rating trend a shape.
MIRA_FIRST_STRENGTH = 1250
MIRA_LAST_STRENGTH = 1680


def seed_matches(context: SeedContext) -> None:
    random = context.random
    club_ids = list_club_ids(context.users["mira"])
    strength_by_key = {key: round(random.gauss(1200, 170)) for key in context.users}
    strength_by_key |= STRENGTH_BY_KEY
    for pairing in plan_pairings(context):
        context.run_events(pairing.age)
        strength_by_key["mira"] = calculate_mira_strength(pairing.age)
        strength, opponent_strength = (strength_by_key[key] for key in pairing.user_keys)
        is_win = random.random() < calculate_expected_score(strength, opponent_strength)
        winner_key, loser_key = pairing.user_keys if is_win else pairing.user_keys[::-1]
        winner, loser = context.users[winner_key], context.users[loser_key]
        race_length = random.choice(pairing.circle.race_lengths)
        score = (race_length, round(random.triangular(0, race_length - 1, race_length * 0.6)))
        with context.open_past_transaction(pairing.age) as transaction:
            match = report_win(
                transaction, winner, loser, score, pairing.circle.game_type, random.choice(club_ids)
            )
            confirm_match(transaction, loser, match.id)
    context.run_events(timedelta(0))


def seed_open_results(context: SeedContext) -> None:
    """Leave one result for Mira to confirm and one that she is waiting for."""
    users = context.users
    club_id = list_club_ids(users["mira"])[0]
    with context.open_past_transaction(timedelta(hours=20)) as transaction:
        report_win(transaction, users["mira"], users["lena"], (5, 2), GameType.POOL, club_id)
    with context.open_past_transaction(timedelta(hours=3)) as transaction:
        report_win(transaction, users["tom"], users["mira"], (5, 4), GameType.POOL, club_id)


def clear_old_notices(context: SeedContext) -> None:
    """Make the accounts look used: old notifications are gone and old badges have been seen."""
    oldest_time = context.current_time - INBOX_RETENTION
    with open_transaction():
        db.session.execute(delete(Notification).where(Notification.created_at < oldest_time))
        db.session.execute(update(UserAchievement).values(is_revealed=True))


def report_win(
    transaction: Transaction,
    winner: User,
    loser: User,
    score: tuple[int, int],
    game_type: GameType = GameType.POOL,
    club_id: UUID | None = None,
) -> Match:
    report = ResultReport(
        id=uuid4(),
        game_type=game_type,
        opponent_id=loser.id,
        frames_won=score[0],
        frames_lost=score[1],
        club_id=club_id,
        is_separate_match=True,
    )
    return report_match(transaction, winner, report)


def list_club_ids(user: User) -> list[UUID]:
    statement = select(Club.id).where(Club.city_id == user.city_id, Club.approved)
    return list(db.session.scalars(statement.order_by(Club.name)))


def calculate_mira_strength(age: timedelta) -> int:
    improvement = MIRA_LAST_STRENGTH - MIRA_FIRST_STRENGTH
    return round(MIRA_LAST_STRENGTH - improvement * age.days / HISTORY_DAYS)


def plan_pairings(context: SeedContext) -> list[Pairing]:
    """Return who plays whom and when, oldest first."""
    pool_keys = [key for key in context.users if key not in ("mira", "nina")]
    circles = [
        Circle(GameType.POOL, pool_keys + FREQUENT_OPPONENT_KEYS, 260, 64, (5, 5, 5, 7)),
        Circle(GameType.SNOOKER, SNOOKER_KEYS, 54, 14, (2, 3, 3, 4)),
        Circle(GameType.PYRAMID, PYRAMID_KEYS, 30, 0, (3, 4)),
    ]
    pairings = [
        Pairing(pick_evening_age(context), circle, pick_players(context.random, circle, index))
        for circle in circles
        for index in range(circle.match_count)
    ]
    return sorted(pairings, key=lambda pairing: pairing.age, reverse=True)


def pick_players(random: Random, circle: Circle, match_index: int) -> list[str]:
    if match_index < circle.mira_match_count:
        is_frequent = circle.game_type is GameType.POOL and random.random() < 0.6
        return ["mira", random.choice(FREQUENT_OPPONENT_KEYS if is_frequent else circle.user_keys)]
    user_key = circle.user_keys[match_index % len(circle.user_keys)]
    return [user_key, random.choice([key for key in circle.user_keys if key != user_key])]


def pick_evening_age(context: SeedContext) -> timedelta:
    """Return the age of an evening at least a day ago, with recent months more likely."""
    day_count = round(context.random.triangular(2, HISTORY_DAYS, 2))
    evening = context.current_time.replace(hour=18, minute=0, second=0, microsecond=0)
    evening += timedelta(days=-day_count, minutes=15 * context.random.randrange(14))
    return context.current_time - evening
