"""Index bracket rows by round, state and progress, so that a round-robin's reads skip most rows."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_tournament_matches_tournament_id_round",
        "tournament_matches",
        ["tournament_id", "round"],
    )
    op.create_index(
        "ix_tournament_matches_tournament_id_state_number",
        "tournament_matches",
        ["tournament_id", "state", "number"],
    )
    op.create_index(
        "ix_tournament_matches_started",
        "tournament_matches",
        ["tournament_id", "state"],
        postgresql_where=sa.text(
            "table_number IS NOT NULL OR provisional_frames_a IS NOT NULL OR match_id IS NOT NULL"
        ),
    )
