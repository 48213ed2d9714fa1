"""Routes under /dev, which only the development entry point registers."""

from dev.routes import accounts, matches, outboxes

BLUEPRINTS = [
    accounts.blueprint,
    matches.blueprint,
    outboxes.blueprint,
]
