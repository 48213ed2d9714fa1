"""The vocabulary of `operations.OPERATIONS`."""

from dataclasses import dataclass, field
from typing import NamedTuple

SUCCESS = "2xx"


class Access(NamedTuple):
    """The status that each caller gets. None of them is party to the requested object."""

    anonymous: int | str
    unrelated: int | str
    suspended: int | str
    moderator: int | str


PUBLIC = Access(SUCCESS, SUCCESS, SUCCESS, SUCCESS)
SIGNED_IN = Access(401, SUCCESS, SUCCESS, SUCCESS)
ACTIVE = Access(401, SUCCESS, 403, SUCCESS)
MODERATOR = Access(401, 403, 403, SUCCESS)
OWNER = Access(401, 403, 403, 403)
# The object is hidden, so the refusal does not reveal that it exists.
PRIVATE_READ = Access(401, 404, 404, 404)
PRIVATE_WRITE = Access(401, 404, 403, 404)
REVIEWABLE_READ = Access(401, 404, 404, SUCCESS)


@dataclass(frozen=True)
class Operation:
    """A valid request. In `body` and `query`, "$name" stands for `Dataset.values[name]`."""

    access: Access
    body: dict | None = None
    query: dict = field(default_factory=dict)
    path: dict[str, str] = field(default_factory=dict)
    """The dataset value of each path parameter; by default the one of the same name."""
    owner: str = "player"
    """A user for whom the request succeeds, which shows that a refusal is about the caller."""


def build_organizer_operation(body=None, **path):
    return Operation(OWNER, body, path=path, owner="organizer")


def build_moderator_operation(body=None, query=None, **path):
    return Operation(MODERATOR, body, query or {}, path, owner="moderator")
