from cueline.accounts.cities import CityChoice
from cueline.accounts.models import UserStatus
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.players import blocking, follows
from cueline.ratings.models import Rating
from cueline.rules.game_types import GameType
from tests.factories import create_user

BRADFORD = CityChoice("Bradford", "West Yorkshire", "GB", "Europe/London")
BERLIN = CityChoice("Berlin", "Berlin", "DE", "Europe/Berlin")


def store_rating(user, value, *, game_type=GameType.POOL, match_count=5, opponent_count=3):
    """Store a rating without matches. The default counts are the minimum for the rankings."""
    with open_transaction():
        db.session.add(
            Rating(
                user_id=user.id,
                game_type=game_type,
                value=value,
                rated_matches=match_count,
                rated_opponent_count=opponent_count,
            )
        )


def create_rated_user(display_name, rating, **options):
    user = create_user(display_name, **options)
    store_rating(user, rating)
    return user


def create_follow(follower, followee):
    with open_transaction() as transaction:
        follows.follow_player(transaction, follower, followee.id)


def create_block(blocker, blocked):
    with open_transaction() as transaction:
        blocking.block_player(transaction, blocker, blocked.id)


def mark_deleted(user):
    with open_transaction():
        user.status = UserStatus.DELETION_REQUESTED


def list_names(response):
    return [player["displayName"] for player in response.json["items"]]
