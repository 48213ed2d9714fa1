"""Add history snapshots, and index unrated matches by sequence too."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "history_snapshots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("history", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_history_snapshots_user_id"),
        sa.PrimaryKeyConstraint("user_id", name="pk_history_snapshots"),
    )
    # Decompression would take longer than reading the additional pages.
    op.execute("ALTER TABLE history_snapshots ALTER history SET STORAGE EXTERNAL")
    for side in "ab":
        op.create_index(
            f"ix_matches_sequence_{side}",
            "matches",
            [f"player_{side}_id", "game_type", "confirmation_sequence"],
        )
        op.drop_index(f"ix_matches_rated_{side}")
