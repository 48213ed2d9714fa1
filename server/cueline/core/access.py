"""Access levels of routes, which `accounts.authentication` enforces before each request."""

from collections.abc import Callable
from enum import Enum, auto
from typing import Any, TypeVar

View = TypeVar("View", bound=Callable[..., Any])


class AccessLevel(Enum):
    ANONYMOUS = auto()
    """No token is read."""
    SUSPENDED = auto()
    """Any signed-in user, although the method is a write."""
    PLAYER = auto()
    """The default: any signed-in user may read, and only an active one may write."""
    MODERATOR = auto()


def get_access_level(view: Callable[..., Any]) -> AccessLevel:
    access_level: AccessLevel = vars(view).get("access_level", AccessLevel.PLAYER)
    return access_level


def create_access_decorator(access_level: AccessLevel) -> Callable[[View], View]:
    def set_access_level(view: View) -> View:
        vars(view)["access_level"] = access_level
        return view

    return set_access_level


allow_anonymous = create_access_decorator(AccessLevel.ANONYMOUS)
allow_suspended = create_access_decorator(AccessLevel.SUSPENDED)
require_moderator = create_access_decorator(AccessLevel.MODERATOR)
