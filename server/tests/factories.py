from datetime import timedelta

from cueline.accounts.models import Role, UserStatus
from cueline.core.transaction import open_transaction
from dev.users import create_sample_user


def create_user(display_name="Sample Player", *, account_age=timedelta(days=365), **options):
    """Create a user in Leeds. `options` are `email`, `city` (a CityChoice) and `role`."""
    with open_transaction():
        return create_sample_user(display_name, account_age=account_age, **options)


def create_users(user_count):
    return [create_user(f"Player {index + 1}") for index in range(user_count)]


def create_moderator():
    return create_user("Max Whitaker", role=Role.MODERATOR)


def create_suspended_user():
    user = create_user("Sam Okafor")
    with open_transaction():
        user.status = UserStatus.SUSPENDED
        user.suspension_reason = "Reported results that were never played."
    return user
