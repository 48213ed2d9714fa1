"""Copy the city of each active player to their ratings, and keep it current with triggers."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

ACTIVE_CITY_FUNCTION = """
CREATE FUNCTION get_active_city_id(player users) RETURNS uuid LANGUAGE sql IMMUTABLE
RETURN CASE WHEN player.status = 'active' THEN player.city_id END
"""
# FOR SHARE waits for an uncommitted change of the user, whose trigger cannot see the new rating.
RATING_TRIGGER = """
CREATE FUNCTION set_rating_city() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT get_active_city_id(users) INTO NEW.active_city_id
    FROM users WHERE id = NEW.user_id FOR SHARE;
    RETURN NEW;
END $$;
CREATE TRIGGER set_rating_city BEFORE INSERT ON ratings
FOR EACH ROW EXECUTE FUNCTION set_rating_city()
"""
USER_TRIGGER = """
CREATE FUNCTION update_rating_cities() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE ratings SET active_city_id = get_active_city_id(NEW) WHERE user_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER update_rating_cities AFTER UPDATE OF city_id, status ON users
FOR EACH ROW EXECUTE FUNCTION update_rating_cities()
"""


def upgrade() -> None:
    op.execute(ACTIVE_CITY_FUNCTION)
    op.execute(USER_TRIGGER)
    op.add_column("ratings", sa.Column("active_city_id", sa.Uuid()))
    op.execute(RATING_TRIGGER)
    op.execute(
        "UPDATE ratings SET active_city_id = get_active_city_id(users)"
        " FROM users WHERE users.id = ratings.user_id"
    )
    op.create_index(
        "ix_ratings_by_city",
        "ratings",
        ["active_city_id", "game_type", "value"],
        postgresql_include=["user_id", "rated_matches", "rated_opponent_count"],
    )
