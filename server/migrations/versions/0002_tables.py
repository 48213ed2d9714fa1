"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE match_confirmation_sequence")
    op.create_table(
        "cities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("region_key", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
        sa.UniqueConstraint("name_key", "region_key", name=op.f("uq_cities_name_key_region_key")),
    )
    op.create_index(op.f("ix_cities_region_key"), "cities", ["region_key"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en", "ru", name="language", native_enum=False, create_constraint=True, length=40
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
        sa.UniqueConstraint("email", name=op.f("uq_sign_in_codes_email")),
    )
    op.create_table(
        "city_aliases",
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("region_key", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_city_aliases_city_id")),
        sa.PrimaryKeyConstraint("name_key", "region_key", name=op.f("pk_city_aliases")),
    )
    op.create_index(op.f("ix_city_aliases_city_id"), "city_aliases", ["city_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("suspended_email_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("city_id", sa.Uuid(), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "en", "ru", name="language", native_enum=False, create_constraint=True, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "player",
                "moderator",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reputation", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "suspended",
                "deletion_requested",
                name="userstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_users_city_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("photo_key", name=op.f("uq_users_photo_key")),
    )
    op.create_index(op.f("ix_users_city_id"), "users", ["city_id"], unique=False)
    op.create_index(op.f("ix_users_purge_at"), "users", ["purge_at"], unique=False)
    op.create_index(
        "ix_users_search_name",
        "users",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_users_suspended_email_hash"), "users", ["suspended_email_hash"], unique=False
    )
    op.create_index(
        "ix_users_under_suspension",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text(
            "suspension_reason IS NOT NULL OR suspended_email_hash IS NOT NULL"
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_auth_sessions_push_token")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("tables", sa.Integer(), nullable=True),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.Column("suggested_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_clubs_complete_position")
        ),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_clubs_city_id")),
        sa.ForeignKeyConstraint(
            ["suggested_by_id"], ["users.id"], name=op.f("fk_clubs_suggested_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
    )
    op.create_index(op.f("ix_clubs_city_id"), "clubs", ["city_id"], unique=False)
    op.create_index(op.f("ix_clubs_lat"), "clubs", ["lat"], unique=False)
    op.create_index(op.f("ix_clubs_suggested_by_id"), "clubs", ["suggested_by_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id")),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id")),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_followee_id"), "follows", ["followee_id"], unique=False)
    op.create_table(
        "league_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column(
            "game_type",
            sa.Enum(
                "pool",
                "pyramid",
                "snooker",
                name="gametype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("division_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_league_groups_city_id")),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_league_groups_organizer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_league_groups")),
    )
    op.create_index(op.f("ix_league_groups_city_id"), "league_groups", ["city_id"], unique=False)
    op.create_index(
        op.f("ix_league_groups_organizer_id"), "league_groups", ["organizer_id"], unique=False
    )
    op.create_table(
        "muted_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "invites",
                "results",
                "leagues",
                "tournaments",
                "achievements",
                "followers",
                "account",
                name="notificationcategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muted_categories_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_muted_categories")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "invites",
                "results",
                "leagues",
                "tournaments",
                "achievements",
                "followers",
                "account",
                name="notificationcategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("titles", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("bodies", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sequence"),
        "notifications",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "ratings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "game_type",
            sa.Enum(
                "pool",
                "pyramid",
                "snooker",
                name="gametype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("rated_matches", sa.Integer(), nullable=False),
        sa.Column("rated_opponent_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "rated_opponent_count BETWEEN 0 AND rated_matches", name=op.f("ck_ratings_valid_counts")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ratings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "game_type", name=op.f("pk_ratings")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "user",
                "match",
                name="reporttargettype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "trigger",
            sa.Enum(
                "dismissed_disputes",
                "one_sided_pair",
                "organizer_own_win",
                "organizer_discarded_loss",
                name="reporttrigger",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("counterpart_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "actioned",
                "dismissed",
                name="reportstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "reporter_id IS NULL OR trigger IS NULL", name=op.f("ck_reports_one_source")
        ),
        sa.ForeignKeyConstraint(
            ["counterpart_id"], ["users.id"], name=op.f("fk_reports_counterpart_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_one_open_per_reporter",
        "reports",
        ["reporter_id", "target_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_table(
        "reputation_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "match_played",
                "dispute_upheld",
                "report_actioned",
                name="reputationreason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reputation_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reputation_entries")),
        sa.UniqueConstraint(
            "incident_id",
            "reason",
            "user_id",
            name=op.f("uq_reputation_entries_incident_id_reason_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_reputation_entries_user_id_reason_id"),
        "reputation_entries",
        ["user_id", "reason", "id"],
        unique=False,
        postgresql_include=["points"],
    )
    op.create_table(
        "user_achievements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "first_win",
                "ten_wins",
                "fifty_wins",
                "five_win_streak",
                "ten_win_streak",
                "rating_1350",
                "rating_1500",
                "giant_killer",
                "whitewash",
                "five_deciders",
                "ten_opponents",
                "hundred_matches",
                "all_rounder",
                "pool_specialist",
                "pyramid_specialist",
                "snooker_specialist",
                "tournament_champion",
                "promoted",
                name="achievementcode",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revealed", sa.Boolean(), nullable=False),
        sa.Column("source_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_achievements_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "code", name=op.f("pk_user_achievements")),
    )
    op.create_table(
        "leagues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("division", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["league_groups.id"], name=op.f("fk_leagues_group_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leagues")),
        sa.UniqueConstraint("group_id", "division", name=op.f("uq_leagues_group_id_division")),
    )
    op.create_table(
        "tournaments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column(
            "scope",
            sa.Enum(
                "local",
                "regional",
                name="tournamentscope",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "game_type",
            sa.Enum(
                "pool",
                "pyramid",
                "snooker",
                name="gametype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "format",
            sa.Enum(
                "single_elim",
                "double_elim",
                "round_robin",
                name="tournamentformat",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("race_to", sa.Integer(), nullable=False),
        sa.Column("max_entrants", sa.Integer(), nullable=False),
        sa.Column("entrant_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "registration",
                "live",
                "finished",
                "cancelled",
                name="tournamentstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_check_in_open", sa.Boolean(), nullable=False),
        sa.Column("is_seeded_manually", sa.Boolean(), nullable=False),
        sa.Column("has_bracket", sa.Boolean(), nullable=False),
        sa.Column("bracket_version", sa.Integer(), nullable=False),
        sa.Column("table_count", sa.Integer(), nullable=False),
        sa.Column("auto_assign_tables", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_tournaments_city_id")),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_tournaments_club_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_tournaments_organizer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournaments")),
    )
    op.create_index(
        op.f("ix_tournaments_city_id_status_starts_at"),
        "tournaments",
        ["city_id", "status", "starts_at"],
        unique=False,
    )
    op.create_index(op.f("ix_tournaments_club_id"), "tournaments", ["club_id"], unique=False)
    op.create_index(
        op.f("ix_tournaments_organizer_id"), "tournaments", ["organizer_id"], unique=False
    )
    op.create_index(op.f("ix_tournaments_status"), "tournaments", ["status"], unique=False)
    op.create_table(
        "prizes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("place", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("winning_place", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_prizes_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prizes")),
    )
    op.create_index(op.f("ix_prizes_tournament_id"), "prizes", ["tournament_id"], unique=False)
    op.create_table(
        "public_pages",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=True),
        sa.Column("league_group_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(tournament_id, league_group_id) = 1",
            name=op.f("ck_public_pages_one_event"),
        ),
        sa.ForeignKeyConstraint(
            ["league_group_id"], ["league_groups.id"], name=op.f("fk_public_pages_league_group_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_public_pages_tournament_id")
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_public_pages")),
        sa.UniqueConstraint("league_group_id", name=op.f("uq_public_pages_league_group_id")),
        sa.UniqueConstraint("tournament_id", name=op.f("uq_public_pages_tournament_id")),
    )
    op.create_table(
        "seasons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "running",
                "closed",
                name="seasonstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("promote_count", sa.Integer(), nullable=False),
        sa.Column("relegate_count", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_seasons_date_order")),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_seasons_league_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seasons")),
        sa.UniqueConstraint("league_id", "number", name=op.f("uq_seasons_league_id_number")),
    )
    op.create_index(
        "ix_seasons_running",
        "seasons",
        ["end_date"],
        unique=False,
        postgresql_where=sa.text("status = 'running'"),
    )
    op.create_table(
        "tournament_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column("seed", sa.Integer(), nullable=False),
        sa.Column("seeding_rating", sa.Integer(), nullable=True),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_checked_in", sa.Boolean(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("final_place", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "(user_id IS NULL) <> (guest_name IS NULL)",
            name=op.f("ck_tournament_entries_user_or_guest"),
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_tournament_entries_tournament_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tournament_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournament_entries")),
        sa.UniqueConstraint(
            "tournament_id", "user_id", name=op.f("uq_tournament_entries_tournament_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_tournament_entries_user_id"), "tournament_entries", ["user_id"], unique=False
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "game_type",
            sa.Enum(
                "pool",
                "pyramid",
                "snooker",
                name="gametype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "pending_confirmation",
                "confirmed",
                "disputed",
                "voided",
                "cancelled",
                name="matchstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("player_a_id", sa.Uuid(), nullable=False),
        sa.Column("player_b_id", sa.Uuid(), nullable=False),
        sa.Column("frames_a", sa.SmallInteger(), nullable=True),
        sa.Column("frames_b", sa.SmallInteger(), nullable=True),
        sa.Column("played_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("league_season_id", sa.Uuid(), nullable=True),
        sa.Column(
            "friendly_reason",
            sa.Enum(
                "season_not_running",
                "outside_season",
                "not_entrants",
                "out_of_range",
                "points_limit",
                name="friendlyreason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("tournament_match_id", sa.Uuid(), nullable=True),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("confirmer_id", sa.Uuid(), nullable=True),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "confirmation_method",
            sa.Enum(
                "opponent",
                "automatic",
                "organizer_entry",
                "organizer_approval",
                "moderator",
                name="confirmationmethod",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("confirmation_sequence", sa.BigInteger(), nullable=True),
        sa.Column("rated", sa.Boolean(), nullable=False),
        sa.Column(
            "unrated_reason",
            sa.Enum(
                "new_account",
                "pair_limit",
                "reported_late",
                name="unratedreason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("rating_before_a", sa.Integer(), nullable=True),
        sa.Column("rating_before_b", sa.Integer(), nullable=True),
        sa.Column("rated_count_before_a", sa.SmallInteger(), nullable=True),
        sa.Column("rated_count_before_b", sa.SmallInteger(), nullable=True),
        sa.Column("rating_delta_a", sa.SmallInteger(), nullable=True),
        sa.Column("rating_delta_b", sa.SmallInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disputed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dispute_reason", sa.Text(), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status <> 'confirmed' OR (confirmation_sequence IS NOT NULL AND rated = (unrated_reason IS NULL))",
            name=op.f("ck_matches_confirmation_is_complete"),
        ),
        sa.CheckConstraint(
            "status = 'confirmed' OR NOT rated", name=op.f("ck_matches_rated_is_confirmed")
        ),
        sa.CheckConstraint(
            "status IN ('scheduled', 'cancelled') OR num_nulls(frames_a, frames_b, reporter_id, reported_at) = 0",
            name=op.f("ck_matches_result_is_complete"),
        ),
        sa.CheckConstraint(
            "frames_a BETWEEN 0 AND 50 AND frames_b BETWEEN 0 AND 50 AND frames_a <> frames_b",
            name=op.f("ck_matches_valid_score"),
        ),
        sa.CheckConstraint(
            "league_season_id IS NULL OR tournament_match_id IS NULL",
            name=op.f("ck_matches_one_event"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(rating_before_a, rating_before_b, rated_count_before_a, rated_count_before_b, rating_delta_a, rating_delta_b) = 6 * rated::int",
            name=op.f("ck_matches_rating_values_if_rated"),
        ),
        sa.CheckConstraint("player_a_id <> player_b_id", name=op.f("ck_matches_distinct_players")),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_matches_club_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["confirmer_id"], ["users.id"], name=op.f("fk_matches_confirmer_id")
        ),
        sa.ForeignKeyConstraint(
            ["league_season_id"], ["seasons.id"], name=op.f("fk_matches_league_season_id")
        ),
        sa.ForeignKeyConstraint(["player_a_id"], ["users.id"], name=op.f("fk_matches_player_a_id")),
        sa.ForeignKeyConstraint(["player_b_id"], ["users.id"], name=op.f("fk_matches_player_b_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_matches_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("client_request_id", name=op.f("uq_matches_client_request_id")),
        sa.UniqueConstraint("confirmation_sequence", name=op.f("uq_matches_confirmation_sequence")),
        postgresql_with={"fillfactor": 85},
    )
    op.create_index(
        "ix_matches_club_id",
        "matches",
        ["club_id"],
        unique=False,
        postgresql_where=sa.text("club_id IS NOT NULL"),
    )
    op.create_index(
        "ix_matches_disputed",
        "matches",
        ["disputed_at"],
        unique=False,
        postgresql_where=sa.text("status = 'disputed'"),
    )
    op.create_index(
        "ix_matches_history_a",
        "matches",
        ["player_a_id", "played_at", "id", "game_type", "status"],
        unique=False,
    )
    op.create_index(
        "ix_matches_history_b",
        "matches",
        ["player_b_id", "played_at", "id", "game_type", "status"],
        unique=False,
    )
    op.create_index(
        "ix_matches_league_season_id",
        "matches",
        ["league_season_id", "played_at"],
        unique=False,
        postgresql_where=sa.text("league_season_id IS NOT NULL"),
    )
    op.create_index(
        "ix_matches_pair", "matches", ["player_a_id", "player_b_id", "played_at"], unique=False
    )
    op.create_index(
        "ix_matches_pending",
        "matches",
        ["confirmer_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending_confirmation'"),
    )
    op.create_index(
        "ix_matches_rated_a",
        "matches",
        ["player_a_id", "game_type", "confirmation_sequence"],
        unique=False,
        postgresql_where=sa.text("rated"),
    )
    op.create_index(
        "ix_matches_rated_b",
        "matches",
        ["player_b_id", "game_type", "confirmation_sequence"],
        unique=False,
        postgresql_where=sa.text("rated"),
    )
    op.create_index(
        "ix_matches_scheduled",
        "matches",
        ["played_at"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_index(
        "ix_matches_tournament_match_id",
        "matches",
        ["tournament_match_id"],
        unique=False,
        postgresql_where=sa.text("tournament_match_id IS NOT NULL"),
    )
    op.create_table(
        "season_entries",
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("played_count", sa.Integer(), nullable=False),
        sa.Column("won_count", sa.Integer(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("has_participated", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=True),
        sa.Column("final_rating", sa.Integer(), nullable=True),
        sa.Column(
            "movement",
            sa.Enum(
                "promoted",
                "stayed",
                "relegated",
                name="movement",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["season_id"], ["seasons.id"], name=op.f("fk_season_entries_season_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_season_entries_user_id")),
        sa.PrimaryKeyConstraint("season_id", "user_id", name=op.f("pk_season_entries")),
    )
    op.create_index(op.f("ix_season_entries_user_id"), "season_entries", ["user_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "uphold_dispute",
                "dismiss_dispute",
                "dismiss_report",
                "confirm_match",
                "void_match",
                "restore_match",
                "warn",
                "suspend",
                "unsuspend",
                "remove_photo",
                "remove_name",
                "reverse_penalty",
                "approve_club",
                "reject_club",
                "reassign_event",
                "cancel_event",
                "edit_city",
                "merge_city",
                name="moderationaction",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("player_id", sa.Uuid(), nullable=True),
        sa.Column("new_organizer_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("subject_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_audit_entries_match_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_audit_entries_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["new_organizer_id"], ["users.id"], name=op.f("fk_audit_entries_new_organizer_id")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["users.id"], name=op.f("fk_audit_entries_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
        sa.UniqueConstraint("sequence", name=op.f("uq_audit_entries_sequence")),
    )
    op.create_index(op.f("ix_audit_entries_club_id"), "audit_entries", ["club_id"], unique=False)
    op.create_index(op.f("ix_audit_entries_match_id"), "audit_entries", ["match_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_moderator_id"), "audit_entries", ["moderator_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_player_id"), "audit_entries", ["player_id"], unique=False
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column(
            "game_type",
            sa.Enum(
                "pool",
                "pyramid",
                "snooker",
                name="gametype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("proposed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=True),
        sa.Column("league_season_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "declined",
                "countered",
                "expired",
                "cancelled",
                name="invitestatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("countered_invite_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'accepted') = (match_id IS NOT NULL)",
            name=op.f("ck_invites_match_if_accepted"),
        ),
        sa.CheckConstraint("from_id <> to_id", name=op.f("ck_invites_distinct_users")),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_invites_club_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["countered_invite_id"], ["invites.id"], name=op.f("fk_invites_countered_invite_id")
        ),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_invites_from_id")),
        sa.ForeignKeyConstraint(
            ["league_season_id"], ["seasons.id"], name=op.f("fk_invites_league_season_id")
        ),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_invites_match_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_invites_to_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("countered_invite_id", name=op.f("uq_invites_countered_invite_id")),
        sa.UniqueConstraint("match_id", name=op.f("uq_invites_match_id")),
    )
    op.create_index(op.f("ix_invites_club_id"), "invites", ["club_id"], unique=False)
    op.create_index(
        op.f("ix_invites_from_id_status"), "invites", ["from_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_invites_league_season_id"), "invites", ["league_season_id"], unique=False
    )
    op.create_index(
        "ix_invites_open",
        "invites",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_invites_to_id_status"), "invites", ["to_id", "status"], unique=False)
    op.create_index(
        "uq_invites_open_pair",
        "invites",
        [
            sa.literal_column("LEAST(from_id, to_id)"),
            sa.literal_column("GREATEST(from_id, to_id)"),
            "game_type",
        ],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "tournament_matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "bracket",
            sa.Enum(
                "winners",
                "losers",
                "final",
                "rr",
                name="bracketsection",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("round", sa.Integer(), nullable=False),
        sa.Column("slot", sa.Integer(), nullable=False),
        sa.Column("next_match_id", sa.Uuid(), nullable=True),
        sa.Column("loser_next_match_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "waiting",
                "ready",
                "played",
                "walkover",
                "bye",
                "skipped",
                name="matchstate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entry_a_id", sa.Uuid(), nullable=True),
        sa.Column("entry_b_id", sa.Uuid(), nullable=True),
        sa.Column("is_bye_a", sa.Boolean(), nullable=False),
        sa.Column("is_bye_b", sa.Boolean(), nullable=False),
        sa.Column("winner_entry_id", sa.Uuid(), nullable=True),
        sa.Column("frames_a", sa.Integer(), nullable=True),
        sa.Column("frames_b", sa.Integer(), nullable=True),
        sa.Column("provisional_frames_a", sa.Integer(), nullable=True),
        sa.Column("provisional_frames_b", sa.Integer(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("table_number", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["entry_a_id"], ["tournament_entries.id"], name=op.f("fk_tournament_matches_entry_a_id")
        ),
        sa.ForeignKeyConstraint(
            ["entry_b_id"], ["tournament_entries.id"], name=op.f("fk_tournament_matches_entry_b_id")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_tournament_matches_match_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_tournament_matches_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournament_matches")),
        sa.UniqueConstraint(
            "tournament_id", "number", name=op.f("uq_tournament_matches_tournament_id_number")
        ),
    )
    op.create_index(
        op.f("ix_tournament_matches_entry_a_id"), "tournament_matches", ["entry_a_id"], unique=False
    )
    op.create_index(
        op.f("ix_tournament_matches_entry_b_id"), "tournament_matches", ["entry_b_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("tournament_matches")
    op.drop_table("invites")
    op.drop_table("audit_entries")
    op.drop_table("season_entries")
    op.drop_table("matches")
    op.drop_table("tournament_entries")
    op.drop_table("seasons")
    op.drop_table("public_pages")
    op.drop_table("prizes")
    op.drop_table("tournaments")
    op.drop_table("leagues")
    op.drop_table("user_achievements")
    op.drop_table("reputation_entries")
    op.drop_table("reports")
    op.drop_table("ratings")
    op.drop_table("notifications")
    op.drop_table("muted_categories")
    op.drop_table("league_groups")
    op.drop_table("follows")
    op.drop_table("clubs")
    op.drop_table("blocks")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("city_aliases")
    op.drop_table("sign_in_codes")
    op.drop_table("cities")
    op.execute("DROP SEQUENCE match_confirmation_sequence")
