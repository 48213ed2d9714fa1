from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time in UTC. Rules never use SQL `now()`, which time-machine cannot move."""
    return datetime.now(UTC)
