"""Routes under /dev, which only the development entry point registers."""

from dev.routes import accounts, clubs, matches, outboxes

BLUEPRINTS = [
    accounts.blueprint,
    clubs.blueprint,
    matches.blueprint,
    outboxes.blueprint,
]
