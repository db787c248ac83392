"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum(
                "user",
                "complex",
                "team",
                "region",
                "booking",
                "tournament",
                "match",
                "report",
                "message",
                "campaign",
                "image",
                name="audittarget",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("related_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in", "account_deletion", name="emailcodepurpose", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(
        op.f("ix_email_codes_email_created_at"),
        "email_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("list_content", sa.LargeBinary(), nullable=False),
        sa.Column("detail_content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_uploader_id"), "images", ["uploader_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(op.f("ix_outbox_messages_due_at"), "outbox_messages", ["due_at"], unique=False)
    op.create_table(
        "regions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Double(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regions")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=True),
        sa.Column("nickname", sa.Text(collation="und-x-icu"), nullable=True),
        sa.Column(
            "role",
            sa.Enum("player", "owner", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("region_id", sa.Uuid(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "position",
            sa.Enum(
                "goalkeeper",
                "defender",
                "midfielder",
                "forward",
                name="playingposition",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "foot",
            sa.Enum("left", "right", "both", name="preferredfoot", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("bio", sa.Text(), nullable=True),
        sa.Column("onboarded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["images.id"], name=op.f("fk_users_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_users_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
    )
    op.create_index(op.f("ix_users_region_id"), "users", ["region_id"], unique=False)
    op.create_index(
        op.f("ix_users_region_id_nickname_id"),
        "users",
        ["region_id", "nickname", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "calendar_subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_subscriptions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_subscriptions")),
        sa.UniqueConstraint("user_id", name=op.f("uq_calendar_subscriptions_user_id")),
    )
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum("field", "tournament", name="campaigntargetkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("region_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "active",
                "paused",
                "ended",
                name="campaignstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_campaigns_period")),
        sa.ForeignKeyConstraint(["image_id"], ["images.id"], name=op.f("fk_campaigns_image_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_campaigns_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_index(
        op.f("ix_campaigns_end_date"),
        "campaigns",
        ["end_date"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_campaigns_owner_id_created_at"),
        "campaigns",
        ["owner_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "complexes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("amenities", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("opening_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deposit_pct", sa.BigInteger(), nullable=False),
        sa.Column("payout_account_id", sa.Text(), nullable=True),
        sa.Column("payout_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payout_rejected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payout_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payout_check_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("skipped_steps", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("deposit_pct BETWEEN 10 AND 100", name=op.f("ck_complexes_deposit_pct")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_complexes_owner_id")),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_complexes_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_complexes")),
    )
    op.create_index(op.f("ix_complexes_lat_lng"), "complexes", ["lat", "lng"], unique=False)
    op.create_index(op.f("ix_complexes_owner_id"), "complexes", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_complexes_payout_check_due_at"), "complexes", ["payout_check_due_at"], unique=False
    )
    op.create_index(op.f("ix_complexes_region_id"), "complexes", ["region_id"], unique=False)
    op.create_table(
        "medals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fair_play",
                "mvp",
                "streak",
                "top_scorer",
                name="medaltype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_medals_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medals")),
        sa.UniqueConstraint(
            "user_id", "type", "source_key", name=op.f("uq_medals_user_id_type_source_key")
        ),
    )
    op.create_table(
        "muted_notification_kinds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "payment",
                "booking",
                "venue",
                "team",
                "challenge",
                "match",
                "result",
                "chat",
                "tournament",
                "reminder",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muted_notification_kinds_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_muted_notification_kinds")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "payment",
                "booking",
                "venue",
                "team",
                "challenge",
                "match",
                "result",
                "chat",
                "tournament",
                "reminder",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("collapse_key", sa.Text(), nullable=True),
        sa.Column("named_user_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["named_user_id"], ["users.id"], name=op.f("fk_notifications_named_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_named_user_id"), "notifications", ["named_user_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "popularity_totals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sa.Text(), nullable=False),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_popularity_totals_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "period_key", name=op.f("pk_popularity_totals")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_kind",
            sa.Enum(
                "message",
                "player",
                "team",
                "banner",
                name="reporttargetkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "hate",
                "inappropriate",
                "spam",
                "impersonation",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "upheld", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'open') = (decided_at IS NULL)", name=op.f("ck_reports_decision")
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open_target",
        "reports",
        ["target_id", "target_kind", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at"), "reports", ["status", "created_at"], unique=False
    )
    op.create_table(
        "social_identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_identities_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_social_identities")),
        sa.UniqueConstraint("issuer", "subject", name=op.f("uq_social_identities_issuer_subject")),
    )
    op.create_index(
        op.f("ix_social_identities_user_id"), "social_identities", ["user_id"], unique=False
    )
    op.create_table(
        "social_sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_sign_in_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_social_sign_in_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_social_sign_in_codes_code_hash")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "blue",
                "red",
                "green",
                "purple",
                "orange",
                "teal",
                "pink",
                "slate",
                name="teamcolor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("crest_id", sa.Uuid(), nullable=True),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("captain_id", sa.Uuid(), nullable=True),
        sa.Column("member_count", sa.BigInteger(), nullable=False),
        sa.Column("is_ghost", sa.Boolean(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=True),
        sa.Column("invite_code", sa.Text(), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disbanded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("member_count BETWEEN 0 AND 30", name=op.f("ck_teams_member_count")),
        sa.ForeignKeyConstraint(["captain_id"], ["users.id"], name=op.f("fk_teams_captain_id")),
        sa.ForeignKeyConstraint(
            ["crest_id"], ["images.id"], name=op.f("fk_teams_crest_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_teams_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_teams_invite_code")),
    )
    op.create_index(op.f("ix_teams_captain_id"), "teams", ["captain_id"], unique=False)
    op.create_index(
        op.f("ix_teams_region_id_name_id"), "teams", ["region_id", "name", "id"], unique=False
    )
    op.create_table(
        "tournaments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("organiser_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("league", "knockout", name="tournamentformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_double_round_robin", sa.Boolean(), nullable=False),
        sa.Column(
            "tie_break",
            sa.Enum(
                "goal_difference", "head_to_head", name="tiebreak", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("max_team_count", sa.BigInteger(), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("banner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "running",
                "finished",
                name="tournamentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("round_count", sa.BigInteger(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["banner_id"], ["images.id"], name=op.f("fk_tournaments_banner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["images.id"], name=op.f("fk_tournaments_cover_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organiser_id"], ["users.id"], name=op.f("fk_tournaments_organiser_id")
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_tournaments_region_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournaments")),
    )
    op.create_index(
        op.f("ix_tournaments_organiser_id"), "tournaments", ["organiser_id"], unique=False
    )
    op.create_index(op.f("ix_tournaments_region_id"), "tournaments", ["region_id"], unique=False)
    op.create_table(
        "user_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_user_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id")
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_user_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)
    op.create_table(
        "banner_events",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("impression", "tap", name="bannereventkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_banner_events_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_banner_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "day", "campaign_id", "user_id", "kind", name=op.f("pk_banner_events")
        ),
    )
    op.create_table(
        "campaign_daily_counts",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("impression", "tap", name="bannereventkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_campaign_daily_counts_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "campaign_id", "day", "kind", name=op.f("pk_campaign_daily_counts")
        ),
    )
    op.create_table(
        "fields",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("complex_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "surface",
            sa.Enum("artificial", "natural", name="surface", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("format", sa.BigInteger(), nullable=False),
        sa.Column("base_price", sa.BigInteger(), nullable=False),
        sa.Column("price_rules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("rating_count", sa.BigInteger(), nullable=False),
        sa.Column("rating_total", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("base_price > 0", name=op.f("ck_fields_base_price")),
        sa.CheckConstraint("format IN (5, 7)", name=op.f("ck_fields_format")),
        sa.ForeignKeyConstraint(
            ["complex_id"], ["complexes.id"], name=op.f("fk_fields_complex_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fields")),
    )
    op.create_index(op.f("ix_fields_complex_id"), "fields", ["complex_id"], unique=False)
    op.create_table(
        "pending_celebrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tournament_id"],
            ["tournaments.id"],
            name=op.f("fk_pending_celebrations_tournament_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_celebrations_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_celebrations")),
        sa.UniqueConstraint(
            "user_id", "tournament_id", name=op.f("uq_pending_celebrations_user_id_tournament_id")
        ),
    )
    op.create_table(
        "pending_memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("invitation", "request", name="pendingkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_pending_memberships_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_memberships_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_memberships")),
        sa.UniqueConstraint(
            "team_id", "user_id", name=op.f("uq_pending_memberships_team_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_pending_memberships_user_id"), "pending_memberships", ["user_id"], unique=False
    )
    op.create_table(
        "point_deductions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("points > 0", name=op.f("ck_point_deductions_points")),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_point_deductions_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_point_deductions_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_deductions")),
    )
    op.create_index(
        op.f("ix_point_deductions_tournament_id"),
        "point_deductions",
        ["tournament_id"],
        unique=False,
    )
    op.create_table(
        "push_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_push_devices_token")),
    )
    op.create_index(
        op.f("ix_push_devices_session_id"), "push_devices", ["session_id"], unique=False
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("complex_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("customer_phone", sa.Text(), nullable=False),
        sa.Column("is_weekly", sa.Boolean(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "invitation_status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="invitationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["complex_id"], ["complexes.id"], name=op.f("fk_reservations_complex_id")
        ),
        sa.ForeignKeyConstraint(
            ["invitee_id"], ["users.id"], name=op.f("fk_reservations_invitee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
        sa.UniqueConstraint(
            "complex_id", "idempotency_key", name=op.f("uq_reservations_complex_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_reservations_invitee_id"), "reservations", ["invitee_id"], unique=False
    )
    op.create_table(
        "team_memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("was_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_team_memberships_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_team_memberships_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_memberships")),
    )
    op.create_index(
        op.f("ix_team_memberships_team_id"), "team_memberships", ["team_id"], unique=False
    )
    op.create_index(
        op.f("ix_team_memberships_team_id_user_id"),
        "team_memberships",
        ["team_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("left_at IS NULL"),
    )
    op.create_index(
        op.f("ix_team_memberships_user_id"), "team_memberships", ["user_id"], unique=False
    )
    op.create_table(
        "tournament_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "admitted",
                "withdrawn",
                name="entrystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("seed", sa.BigInteger(), nullable=True),
        sa.Column("final_position", sa.BigInteger(), nullable=True),
        sa.Column(
            "has_created_team", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_tournament_entries_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_tournament_entries_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tournament_entries")),
        sa.UniqueConstraint(
            "tournament_id", "team_id", name=op.f("uq_tournament_entries_tournament_id_team_id")
        ),
    )
    op.create_index(
        op.f("ix_tournament_entries_team_id"), "tournament_entries", ["team_id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_blocks_period")),
        sa.ForeignKeyConstraint(["field_id"], ["fields.id"], name=op.f("fk_blocks_field_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
    )
    op.create_index(
        op.f("ix_blocks_field_id_end_at"), "blocks", ["field_id", "end_at"], unique=False
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("booker_id", sa.Uuid(), nullable=True),
        sa.Column("co_booker_id", sa.Uuid(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("co_team_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "checkout",
                "challenge",
                "front_desk",
                "fixture",
                name="bookingsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "pending_payment",
                "confirmed",
                "cancelled",
                "completed",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("base_price", sa.BigInteger(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("fee", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("deposit_pct", sa.BigInteger(), nullable=False),
        sa.Column("deposit_due", sa.BigInteger(), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "release_reason",
            sa.Enum(
                "hold_expired",
                "checkout_left",
                "payment_rejected",
                "slot_taken",
                "cancelled_by_player",
                "cancelled_by_owner",
                "refunded_at_processor",
                name="releasereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("field_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status <> 'cancelled'"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.CheckConstraint(
            "(hold_expires_at IS NOT NULL) = (status IN ('held', 'pending_payment'))",
            name=op.f("ck_bookings_hold"),
        ),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_bookings_period")),
        sa.CheckConstraint(
            "total = price + fee AND deposit_due BETWEEN 0 AND total",
            name=op.f("ck_bookings_amounts"),
        ),
        sa.ForeignKeyConstraint(["booker_id"], ["users.id"], name=op.f("fk_bookings_booker_id")),
        sa.ForeignKeyConstraint(
            ["co_booker_id"], ["users.id"], name=op.f("fk_bookings_co_booker_id")
        ),
        sa.ForeignKeyConstraint(["co_team_id"], ["teams.id"], name=op.f("fk_bookings_co_team_id")),
        sa.ForeignKeyConstraint(["field_id"], ["fields.id"], name=op.f("fk_bookings_field_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_bookings_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("reference", name=op.f("uq_bookings_reference")),
    )
    op.create_index(
        op.f("ix_bookings_booker_id_start_at"), "bookings", ["booker_id", "start_at"], unique=False
    )
    op.create_index(op.f("ix_bookings_co_booker_id"), "bookings", ["co_booker_id"], unique=False)
    op.create_index(
        "ix_bookings_confirmed",
        "bookings",
        ["end_at"],
        unique=False,
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.create_index(
        op.f("ix_bookings_field_id_end_at"), "bookings", ["field_id", "end_at"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_hold_expires_at"),
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.create_table(
        "favourite_fields",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_favourite_fields_field_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourite_fields_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favourite_fields")),
        sa.UniqueConstraint(
            "user_id", "field_id", name=op.f("uq_favourite_fields_user_id_field_id")
        ),
    )
    op.create_table(
        "slot_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["field_id"], ["fields.id"], name=op.f("fk_slot_alerts_field_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_slot_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slot_alerts")),
        sa.UniqueConstraint(
            "user_id", "field_id", "start_at", name=op.f("uq_slot_alerts_user_id_field_id_start_at")
        ),
    )
    op.create_index(op.f("ix_slot_alerts_field_id"), "slot_alerts", ["field_id"], unique=False)
    op.create_index(op.f("ix_slot_alerts_start_at"), "slot_alerts", ["start_at"], unique=False)
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("captain_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "pro",
                name="challengelevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("age_min", sa.BigInteger(), nullable=False),
        sa.Column("age_max", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("posted_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "closure_reason",
            sa.Enum(
                "expired",
                "cancelled_by_captain",
                "cancelled_by_venue",
                "captain_unavailable",
                "payment_failed",
                name="closurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("mandate_id", sa.Uuid(), nullable=True),
        sa.Column("mandate_ref", sa.Text(), nullable=True),
        sa.Column(
            "mandate_status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="processorstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "14 <= age_min AND age_min <= age_max AND age_max <= 70",
            name=op.f("ck_challenges_ages"),
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_challenges_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["captain_id"], ["users.id"], name=op.f("fk_challenges_captain_id")
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_challenges_region_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_challenges_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_challenges_booking_id")),
    )
    op.create_index(
        op.f("ix_challenges_captain_id_created_at"),
        "challenges",
        ["captain_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_challenges_region_id_expires_at"),
        "challenges",
        ["region_id", "expires_at"],
        unique=False,
    )
    op.create_index(op.f("ix_challenges_team_id"), "challenges", ["team_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("home_team_id", sa.Uuid(), nullable=True),
        sa.Column("away_team_id", sa.Uuid(), nullable=True),
        sa.Column("tournament_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("venue_name", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("home_score", sa.BigInteger(), nullable=True),
        sa.Column("away_score", sa.BigInteger(), nullable=True),
        sa.Column("home_shootout_score", sa.BigInteger(), nullable=True),
        sa.Column("away_shootout_score", sa.BigInteger(), nullable=True),
        sa.Column(
            "result_status",
            sa.Enum(
                "none",
                "reported",
                "confirmed",
                "disputed",
                name="resultstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(start_at IS NULL) = (end_at IS NULL) AND end_at > start_at",
            name=op.f("ck_matches_period"),
        ),
        sa.CheckConstraint("home_team_id <> away_team_id", name=op.f("ck_matches_distinct_teams")),
        sa.ForeignKeyConstraint(
            ["away_team_id"], ["teams.id"], name=op.f("fk_matches_away_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_matches_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_team_id"], ["teams.id"], name=op.f("fk_matches_home_team_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_matches_booking_id")),
    )
    op.create_index(
        op.f("ix_matches_away_team_id_start_at"),
        "matches",
        ["away_team_id", "start_at"],
        unique=False,
    )
    op.create_index(op.f("ix_matches_end_at"), "matches", ["end_at"], unique=False)
    op.create_index(
        op.f("ix_matches_home_team_id_start_at"),
        "matches",
        ["home_team_id", "start_at"],
        unique=False,
    )
    op.create_index(op.f("ix_matches_start_at"), "matches", ["start_at"], unique=False)
    op.create_index(op.f("ix_matches_tournament_id"), "matches", ["tournament_id"], unique=False)
    op.create_table(
        "notified_booking_events",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("event_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_notified_booking_events_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", "event_key", name=op.f("pk_notified_booking_events")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("payer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "full",
                "deposit",
                "half",
                "balance",
                "teammate_share",
                "paid_at_venue",
                name="paymentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("refunded_amount", sa.BigInteger(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("receipt_url", sa.Text(), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("platform_amount", sa.BigInteger(), nullable=False),
        sa.Column("complex_amount", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.CheckConstraint(
            "refunded_amount BETWEEN 0 AND amount", name=op.f("ck_payments_refunded_amount")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id")
        ),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_payments_payer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_payments_provider_ref")),
    )
    op.create_index(op.f("ix_payments_booking_id"), "payments", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_payments_next_poll_at"),
        "payments",
        ["next_poll_at"],
        unique=False,
        postgresql_where=sa.text("next_poll_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_payer_id"), "payments", ["payer_id"], unique=False)
    op.create_table(
        "reservation_bookings",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reservation_bookings_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_reservation_bookings_reservation_id"),
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_reservation_bookings")),
    )
    op.create_index(
        op.f("ix_reservation_bookings_reservation_id"),
        "reservation_bookings",
        ["reservation_id"],
        unique=False,
    )
    op.create_table(
        "calendar_revisions",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("revised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_calendar_revisions_match_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_calendar_revisions")),
    )
    op.create_table(
        "challenge_acceptances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("captain_id", sa.Uuid(), nullable=False),
        sa.Column("poster_payment_id", sa.Uuid(), nullable=False),
        sa.Column("opponent_payment_id", sa.Uuid(), nullable=False),
        sa.Column("mandate_ref", sa.Text(), nullable=True),
        sa.Column("payment_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_poster_failed", sa.Boolean(), nullable=False),
        sa.Column("has_opponent_failed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["captain_id"], ["users.id"], name=op.f("fk_challenge_acceptances_captain_id")
        ),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_challenge_acceptances_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["opponent_payment_id"],
            ["payments.id"],
            name=op.f("fk_challenge_acceptances_opponent_payment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["poster_payment_id"],
            ["payments.id"],
            name=op.f("fk_challenge_acceptances_poster_payment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_challenge_acceptances_team_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenge_acceptances")),
        sa.UniqueConstraint(
            "opponent_payment_id", name=op.f("uq_challenge_acceptances_opponent_payment_id")
        ),
        sa.UniqueConstraint(
            "poster_payment_id", name=op.f("uq_challenge_acceptances_poster_payment_id")
        ),
    )
    op.create_index(
        op.f("ix_challenge_acceptances_captain_id"),
        "challenge_acceptances",
        ["captain_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_challenge_acceptances_challenge_id"),
        "challenge_acceptances",
        ["challenge_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_challenge_acceptances_challenge_id_sequence_number"),
        "challenge_acceptances",
        ["challenge_id", "sequence_number"],
        unique=True,
    )
    op.create_index(
        op.f("ix_challenge_acceptances_expires_at"),
        "challenge_acceptances",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL AND confirmed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_challenge_acceptances_team_id"), "challenge_acceptances", ["team_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(team_id, match_id) = 1 AND id = coalesce(team_id, match_id)",
            name=op.f("ck_conversations_subject"),
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_conversations_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_conversations_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("match_id", name=op.f("uq_conversations_match_id")),
        sa.UniqueConstraint("team_id", name=op.f("uq_conversations_team_id")),
    )
    op.create_table(
        "cost_splits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="matchside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_cost_splits_match_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cost_splits")),
        sa.UniqueConstraint("match_id", "side", name=op.f("uq_cost_splits_match_id_side")),
    )
    op.create_table(
        "finished_matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mvp_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_finished_matches_match_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_finished_matches")),
        sa.UniqueConstraint("match_id", "end_at", name=op.f("uq_finished_matches_match_id_end_at")),
    )
    op.create_index(
        op.f("ix_finished_matches_mvp_due_at"), "finished_matches", ["mvp_due_at"], unique=False
    )
    op.create_table(
        "fixtures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tournament_id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("round_number", sa.BigInteger(), nullable=False),
        sa.Column("pairing_index", sa.BigInteger(), nullable=False),
        sa.Column(
            "absence",
            sa.Enum("home", "away", "both", name="absence", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_fixtures_match_id")),
        sa.ForeignKeyConstraint(
            ["tournament_id"], ["tournaments.id"], name=op.f("fk_fixtures_tournament_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fixtures")),
        sa.UniqueConstraint("match_id", name=op.f("uq_fixtures_match_id")),
        sa.UniqueConstraint(
            "tournament_id",
            "round_number",
            "pairing_index",
            name=op.f("uq_fixtures_tournament_id_round_number_pairing_index"),
        ),
    )
    op.create_table(
        "match_invite_links",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_match_invite_links_match_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_match_invite_links")),
        sa.UniqueConstraint("code", name=op.f("uq_match_invite_links_code")),
    )
    op.create_table(
        "match_players",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="matchside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "origin",
            sa.Enum(
                "booker",
                "roster",
                "invitee",
                "guest",
                name="playerorigin",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reply",
            sa.Enum("in", "out", name="attendancereply", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_players_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_match_players_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_players")),
        sa.UniqueConstraint("match_id", "user_id", name=op.f("uq_match_players_match_id_user_id")),
    )
    op.create_index(op.f("ix_match_players_user_id"), "match_players", ["user_id"], unique=False)
    op.create_table(
        "match_reminders",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("reply", "kick_off", name="reminderkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_match_reminders_match_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("match_id", "kind", "start_at", name=op.f("pk_match_reminders")),
    )
    op.create_table(
        "player_stats",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="matchside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("goals", sa.BigInteger(), nullable=False),
        sa.Column("assists", sa.BigInteger(), nullable=False),
        sa.Column("yellow", sa.BigInteger(), nullable=False),
        sa.Column("red", sa.BigInteger(), nullable=False),
        sa.Column("minutes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_player_stats_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_player_stats_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_player_stats_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_player_stats")),
        sa.UniqueConstraint("match_id", "user_id", name=op.f("uq_player_stats_match_id_user_id")),
    )
    op.create_index(op.f("ix_player_stats_user_id"), "player_stats", ["user_id"], unique=False)
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("rater_id", sa.Uuid(), nullable=False),
        sa.Column("facility_stars", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "facility_stars BETWEEN 1 AND 5", name=op.f("ck_ratings_facility_stars")
        ),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_ratings_match_id")),
        sa.ForeignKeyConstraint(["rater_id"], ["users.id"], name=op.f("fk_ratings_rater_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("match_id", "rater_id", name=op.f("uq_ratings_match_id_rater_id")),
    )
    op.create_index(op.f("ix_ratings_rater_id"), "ratings", ["rater_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "booking_released",
                "slot_unavailable",
                "acceptance_ended",
                "overpayment",
                "amount_mismatch",
                "made_at_processor",
                "made_by_admin",
                name="refundreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("covered_amount", sa.BigInteger(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("platform_amount", sa.BigInteger(), nullable=False),
        sa.Column("complex_amount", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("covered_amount BETWEEN 0 AND amount", name=op.f("ck_refunds_amount")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_refunds_provider_ref")),
    )
    op.create_index(op.f("ix_refunds_payment_id"), "refunds", ["payment_id"], unique=False)
    op.create_table(
        "result_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="matchside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("result_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("confirms_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_result_reports_match_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_result_reports_reporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_result_reports")),
        sa.UniqueConstraint("match_id", "side", name=op.f("uq_result_reports_match_id_side")),
    )
    op.create_index(
        op.f("ix_result_reports_confirms_at"), "result_reports", ["confirms_at"], unique=False
    )
    op.create_table(
        "vacancies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="matchside", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("publisher_id", sa.Uuid(), nullable=False),
        sa.Column("player_count", sa.BigInteger(), nullable=False),
        sa.Column("goalkeeper_count", sa.BigInteger(), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("cost >= 0", name=op.f("ck_vacancies_cost")),
        sa.CheckConstraint(
            "goalkeeper_count BETWEEN 0 AND player_count", name=op.f("ck_vacancies_counts")
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_vacancies_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["publisher_id"], ["users.id"], name=op.f("fk_vacancies_publisher_id")
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_vacancies_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vacancies")),
        sa.UniqueConstraint("match_id", "side", name=op.f("uq_vacancies_match_id_side")),
    )
    op.create_index(op.f("ix_vacancies_publisher_id"), "vacancies", ["publisher_id"], unique=False)
    op.create_index(op.f("ix_vacancies_region_id"), "vacancies", ["region_id"], unique=False)
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_chat_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_chat_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint(
            "sender_id",
            "conversation_id",
            "client_id",
            name=op.f("uq_chat_messages_sender_id_conversation_id_client_id"),
        ),
    )
    op.create_table(
        "chat_presences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_chat_presences_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_presences_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_presences")),
        sa.UniqueConstraint(
            "connection_id",
            "conversation_id",
            name=op.f("uq_chat_presences_connection_id_conversation_id"),
        ),
    )
    op.create_index(
        op.f("ix_chat_presences_conversation_id"),
        "chat_presences",
        ["conversation_id"],
        unique=False,
    )
    op.create_table(
        "chat_read_markers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_chat_read_markers_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_read_markers_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_read_markers")),
        sa.UniqueConstraint(
            "conversation_id", "user_id", name=op.f("uq_chat_read_markers_conversation_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_chat_read_markers_user_id"), "chat_read_markers", ["user_id"], unique=False
    )
    op.create_table(
        "cost_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("split_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("cash_amount", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("amount >= 0", name=op.f("ck_cost_shares_amount")),
        sa.ForeignKeyConstraint(
            ["split_id"],
            ["cost_splits.id"],
            name=op.f("fk_cost_shares_split_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cost_shares_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cost_shares")),
        sa.UniqueConstraint("split_id", "user_id", name=op.f("uq_cost_shares_split_id_user_id")),
    )
    op.create_index(op.f("ix_cost_shares_user_id"), "cost_shares", ["user_id"], unique=False)
    op.create_table(
        "guest_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("vacancy_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "expired",
                name="guestrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_goalkeeper", sa.Boolean(), nullable=False),
        sa.Column("cost", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_guest_requests_user_id")),
        sa.ForeignKeyConstraint(
            ["vacancy_id"],
            ["vacancies.id"],
            name=op.f("fk_guest_requests_vacancy_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_requests")),
        sa.UniqueConstraint(
            "vacancy_id", "user_id", name=op.f("uq_guest_requests_vacancy_id_user_id")
        ),
    )
    op.create_index(op.f("ix_guest_requests_user_id"), "guest_requests", ["user_id"], unique=False)
    op.create_table(
        "popularity_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("rating_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("thumbs_up", "rating", name="popularityreason", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["rating_id"], ["ratings.id"], name=op.f("fk_popularity_entries_rating_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_popularity_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_popularity_entries")),
        sa.UniqueConstraint(
            "rating_id", "user_id", name=op.f("uq_popularity_entries_rating_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_popularity_entries_user_id_reason"),
        "popularity_entries",
        ["user_id", "reason"],
        unique=False,
    )
