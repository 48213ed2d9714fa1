"""Routes under /dev, which only the development entry point registers."""

from dev.routes import accounts, outboxes

BLUEPRINTS = [
    accounts.blueprint,
    outboxes.blueprint,
]
