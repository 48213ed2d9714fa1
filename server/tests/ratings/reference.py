"""A calculation of ratings and reputation from scratch that shares no code with the server's."""

from collections import Counter, defaultdict

from sqlalchemy import select

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.ratings.models import Rating


def assert_stored_values_equal_reference(penalty_by_user_id=None):
    db.session.expire_all()
    confirmed_matches = db.session.scalars(
        select(Match)
        .where(Match.status == MatchStatus.CONFIRMED)
        .order_by(Match.confirmation_sequence)
    ).all()
    assert_ratings([match for match in confirmed_matches if match.rated])
    expected_reputation = Counter(
        player_id for match in confirmed_matches for player_id in match.player_ids
    )
    expected_reputation.subtract(penalty_by_user_id)
    for user in db.session.scalars(select(User)):
        assert user.reputation == expected_reputation[user.id]


def assert_ratings(rated_matches):
    ratings, counts = defaultdict(lambda: 1200), Counter()
    for match in rated_matches:
        key_a, key_b = ((player_id, match.game_type) for player_id in match.player_ids)
        score_a = int(match.frames_a > match.frames_b)
        rating_a = calculate_rating(ratings[key_a], ratings[key_b], counts[key_a], score_a)
        rating_b = calculate_rating(ratings[key_b], ratings[key_a], counts[key_b], 1 - score_a)
        assert (match.rating_before_a, match.rating_after_a) == (ratings[key_a], rating_a)
        assert (match.rating_before_b, match.rating_after_b) == (ratings[key_b], rating_b)
        ratings[key_a], ratings[key_b] = rating_a, rating_b
        counts.update([key_a, key_b])
    stored_ratings = {
        (row.user_id, row.game_type): row for row in db.session.scalars(select(Rating))
    }
    for key in stored_ratings.keys() | counts.keys():
        stored_rating = stored_ratings[key]
        assert (stored_rating.value, stored_rating.rated_matches) == (ratings[key], counts[key])


def calculate_rating(rating, opponent_rating, rated_count, score):
    k_factor = 40 if rated_count < 30 else 20
    return round(rating + k_factor * (score - 1 / (1 + 10 ** ((opponent_rating - rating) / 400))))
