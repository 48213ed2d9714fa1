from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, func, select

from cueline.accounts.models import User
from cueline.accounts.users import PURGE_DELAY
from cueline.core.database import Base, db
from cueline.core.errors import RefusalError
from tests.factories import create_moderator, create_suspended_user, create_user
from tests.privacy.activity import MARKER, TEXT, create_active_user
from tests.results.factories import create_confirmed_match, void_matches

# The tables that may still hold the anonymous id of a purged user.
RETAINED_TABLES = {
    "audit_entries",
    "league_groups",
    "matches",
    "reports",
    "season_entries",
    "tournament_entries",
    "tournaments",
    "users",
}


def find_tables_containing(text):
    return {
        name
        for name, table in Base.metadata.tables.items()
        if db.session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(table.table_valued(), Text).icontains(text))
        )
    }


def get_pool_rating(client, player):
    ratings = client.get(f"/players/{player.id}", user=player).json["ratings"]
    return next(rating["value"] for rating in ratings if rating["gameType"] == "pool")


@pytest.fixture
def active_user(client, opponent):
    return create_active_user(client, opponent)


def test_no_table_holds_email_name_or_text(active_user, delete_account):
    assert {"users", "matches", "reports", "notifications"} <= find_tables_containing(MARKER)

    delete_account(active_user)

    assert find_tables_containing(MARKER) == set()


def test_no_table_holds_text_of_a_moderator(client, user, opponent, delete_account):
    moderator = create_moderator()
    match = create_confirmed_match(user, opponent)
    client.post(f"/matches/{match.id}/void", json={"reason": TEXT}, user=moderator)
    warning = {"action": "warn", "reason": TEXT}
    client.post(f"/moderation/players/{user.id}/actions", json=warning, user=moderator)
    assert find_tables_containing(MARKER) == {"audit_entries", "matches", "notifications"}

    delete_account(moderator)

    assert find_tables_containing(MARKER) == set()


def test_only_shared_records_keep_the_user_id(active_user, delete_account):
    delete_account(active_user)

    assert find_tables_containing(str(active_user.id)) == RETAINED_TABLES


def test_photo_store_is_empty(active_user, delete_account, services):
    assert services.photo_storage.content_by_key

    delete_account(active_user)

    assert services.photo_storage.content_by_key == {}


def test_birth_date_and_city_are_erased(user, delete_account):
    delete_account(user)

    assert db.session.execute(select(User.birth_date, User.city_id)).one() == (None, None)


def test_opponent_can_read_every_screen(client, active_user, opponent, delete_account):
    delete_account(active_user)

    paths = ["/home", "/matches", "/notifications", "/leagues", "/tournaments", "/me/export"]
    assert {client.get(path, user=opponent).status_code for path in paths} == {200}


def test_moderator_can_read_every_remaining_case(client, active_user, delete_account):
    delete_account(active_user)
    moderator = create_moderator()

    cases = client.get("/moderation/cases", user=moderator).json["items"]

    paths = [f"/moderation/cases/{case['id']}?kind={case['kind']}" for case in cases]
    assert {client.get(path, user=moderator).status_code for path in paths} == {200}


def test_opponent_ratings_are_intact(client, user, opponent, delete_account):
    third_player = create_user()
    create_confirmed_match(user, opponent)
    create_confirmed_match(user, third_player)

    delete_account(opponent)

    assert (get_pool_rating(client, user), get_pool_rating(client, third_player)) == (1239, 1181)


def test_opponent_history_is_intact(client, user, opponent, delete_account):
    create_confirmed_match(user, opponent)

    delete_account(opponent)

    (match,) = client.get("/matches", user=user).json["items"]
    assert (match["playerB"]["displayName"], match["ratingDeltaA"]) == ("Deleted player", 20)


def test_replay_passes_through_purged_user(client, user, opponent, delete_account):
    third_player = create_user()
    first_match = create_confirmed_match(user, opponent)
    create_confirmed_match(user, third_player)
    delete_account(user)

    void_matches(first_match)

    assert get_pool_rating(client, third_player) == 1180


def test_nothing_is_purged_before_the_delay(user, delete_account):
    delete_account(user, delay=PURGE_DELAY - timedelta(minutes=1))

    assert user.email is not None


def test_address_can_sign_up_again(user, delete_account):
    email = user.email
    delete_account(user)

    assert create_user(email=email).id != user.id


def test_address_of_suspended_account_cannot_sign_up_again(delete_account):
    user = create_suspended_user()
    email = user.email
    delete_account(user)

    with pytest.raises(RefusalError, match="email_suspended"):
        create_user(email=email)
