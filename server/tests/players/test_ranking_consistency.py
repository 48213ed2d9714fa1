"""Rankings read a copy of each player's city and status, which must follow every change."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from itertools import count, product
from random import Random

import pytest
from sqlalchemy import select, text, update

from cueline.accounts.cities import CityChoice, resolve_city
from cueline.accounts.models import City, User, UserStatus
from cueline.accounts.profiles import update_profile
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.results_lock import lock_results
from cueline.core.transaction import open_transaction
from cueline.matches.models import MatchStatus
from cueline.moderation.audit import ActionContext
from cueline.moderation.cities import merge_city
from cueline.moderation.models import ModerationAction
from cueline.moderation.sanctions import apply_player_action
from cueline.players.rankings import RankingScope, fetch_ranking, get_city_positions, get_standing
from cueline.privacy.deletion import request_deletion
from cueline.privacy.purge import purge_user
from cueline.ratings.models import Rating
from cueline.rules.game_types import GameType
from tests.factories import create_moderator, create_users
from tests.moderation.factories import MODERATOR_REASON
from tests.players.factories import BERLIN, store_rating
from tests.results.factories import create_confirmed_match, restore_match, void_matches
from tests.waiting import wait_until

PLAYER_COUNT = 10
ROUND_COUNT = 5
GAME_TYPES = (GameType.POOL, GameType.SNOOKER)


class Simulation:
    """Each operation goes through the function that its route or task calls."""

    def __init__(self, seed):
        self.random = Random(seed)
        self.players = create_users(PLAYER_COUNT)
        self.moderator = create_moderator()
        self.matches = []
        self.city_numbers = count()

    def list_players(self, status):
        return [player for player in self.players if player.status is status]

    def pick_players(self, status, player_count=1):
        candidates = self.list_players(status)
        return self.random.sample(candidates, min(player_count, len(candidates)))

    def pick_matches(self, status):
        candidates = [match for match in self.matches if match.status is status]
        return self.random.sample(candidates, min(3, len(candidates)))

    def play_matches(self):
        for _ in range(10):
            (game_type,) = self.random.choices(GAME_TYPES, weights=(3, 1))
            players = self.pick_players(UserStatus.ACTIVE, 2)
            self.matches.append(create_confirmed_match(*players, game_type=game_type))

    def change_city(self):
        region = self.random.choice(["West Yorkshire", "Kent"])
        city = CityChoice(f"City {next(self.city_numbers)}", region, "GB", "Europe/London")
        for player in self.pick_players(UserStatus.ACTIVE, 3):
            with open_transaction() as transaction:
                update_profile(transaction, player, None, city)

    def merge_cities(self):
        city_ids = db.session.scalars(select(City.id).order_by(City.name)).all()
        if len(city_ids) > 1:
            with open_transaction() as transaction:
                context = ActionContext(transaction, self.moderator, MODERATOR_REASON)
                merge_city(context, *self.random.sample(city_ids, 2))

    def apply_action(self, action, status):
        for player in self.pick_players(status):
            with open_transaction() as transaction:
                context = ActionContext(transaction, self.moderator, MODERATOR_REASON)
                apply_player_action(context, action, player.id)

    def suspend_player(self):
        self.apply_action(ModerationAction.SUSPEND, UserStatus.ACTIVE)

    def unsuspend_player(self):
        self.apply_action(ModerationAction.UNSUSPEND, UserStatus.SUSPENDED)

    def delete_player(self):
        for player in self.pick_players(UserStatus.ACTIVE):
            with open_transaction() as transaction:
                request_deletion(transaction, player)

    def purge_players(self):
        for player in self.list_players(UserStatus.DELETION_REQUESTED):
            with open_transaction() as transaction:
                purge_user(transaction, player.id)

    def void_matches(self):
        void_matches(*self.pick_matches(MatchStatus.CONFIRMED))

    def restore_matches(self):
        for match in self.pick_matches(MatchStatus.VOIDED):
            restore_match(match)

    def list_shuffled_operations(self):
        operations = [self.change_city, self.merge_cities, self.suspend_player]
        operations += [self.unsuspend_player, self.delete_player, self.purge_players]
        operations += [self.play_matches, self.void_matches, self.restore_matches]
        return self.random.sample(operations, len(operations))


def calculate_positions(city, game_type, scope):
    """Return the position by user id, from the users' own rows."""
    rows = db.session.execute(select(User, Rating).join(Rating).filter_by(game_type=game_type))
    value_by_user_id = {
        user.id: rating.value
        for user, rating in rows
        if user.is_active
        and (user.city is city if scope is RankingScope.CITY else user.city.region == city.region)
        and rating.rated_matches >= 5
        and rating.rated_opponent_count >= 3
    }
    return {
        user_id: 1 + sum(other_value > value for other_value in value_by_user_id.values())
        for user_id, value in value_by_user_id.items()
    }


def assert_rankings_equal_calculation(viewer):
    for game_type, scope in product(GAME_TYPES, RankingScope):
        expected_positions = calculate_positions(viewer.city, game_type, scope)
        entries = fetch_ranking(viewer, game_type, scope, None, PLAYER_COUNT).items
        standing = get_standing(viewer, game_type, scope)
        assert {entry.player.id: entry.position for entry in entries} == expected_positions
        assert standing.position == expected_positions.get(viewer.id)
        assert standing.ranked_player_count == len(expected_positions)


@pytest.mark.parametrize("seed", [1, 2])
def test_rankings_always_equal_a_calculation_from_scratch(services, time_machine, seed):
    simulation = Simulation(seed)
    for _ in range(4):
        simulation.play_matches()
    assert any(map(get_city_positions, simulation.players))

    for _ in range(ROUND_COUNT):
        time_machine.move_to(get_current_time() + timedelta(days=8))
        for operation in simulation.list_shuffled_operations():
            operation()
            db.session.expire_all()
            viewer_by_city = {player.city: player for player in simulation.players if player.city}
            for viewer in viewer_by_city.values():
                assert_rankings_equal_calculation(viewer)


def commit_while_blocking(app, operation):
    """Run `operation` on another connection, and commit once it waits for this transaction."""

    def run_operation():
        with app.app_context():
            operation()

    is_blocking = text(
        "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
    )
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(run_operation)
        try:
            wait_until(lambda: db.session.scalar(is_blocking), timeout_seconds=10)
        finally:
            db.session.commit()
        future.result()
    db.session.expire_all()


def test_rating_inserted_during_a_city_change_is_ranked_in_the_new_city(app, user):
    db.session.execute(update(User).values(city_id=resolve_city(BERLIN).id))

    commit_while_blocking(app, lambda: store_rating(user, 1300))

    assert get_city_positions(user) == {GameType.POOL: 1}


def test_city_change_waits_for_a_replay(app, user):
    def change_city():
        with open_transaction() as transaction:
            update_profile(transaction, db.session.get(User, user.id), None, BERLIN)

    lock_results(is_replay=True)

    commit_while_blocking(app, change_city)

    assert user.city.name == "Berlin"
