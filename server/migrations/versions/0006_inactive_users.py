"""Index the inactive users, whose leagues and tournaments the moderation queue lists."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_users_inactive", "users", ["id"], postgresql_where=sa.text("status <> 'active'")
    )
