from cueline.ratings.service import list_ratings
from cueline.rules.game_types import GameType


def get_rating(user, game_type=GameType.POOL):
    return next(rating for rating in list_ratings(user.id) if rating.game_type is game_type)


def get_pool_ratings(*users):
    return [get_rating(user).value for user in users]
