"""A sample city, created through the real services while time-machine moves the clock."""

from random import Random

from cueline.core.clock import get_current_time
from dev.seed import clubs, leagues, matches, moderation, players, social, tournaments
from dev.seed.context import SeedContext

# Ratings follow the order of confirmation, so steps that record older matches come first.
SEED_STEPS = [
    players.seed_players,
    clubs.seed_clubs,
    leagues.schedule_leagues,
    matches.seed_matches,
    social.seed_social,
    tournaments.seed_tournaments,
    moderation.seed_moderation,
    matches.seed_open_results,
    matches.clear_old_notices,
]


def seed_database() -> None:
    context = SeedContext(current_time=get_current_time(), random=Random(7))
    for seed_step in SEED_STEPS:
        seed_step(context)
