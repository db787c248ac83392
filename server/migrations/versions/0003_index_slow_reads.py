"""Index revenue, rankings, vacancies and redaction"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

MENTION_COLUMNS = (
    ("blocks", "reason"),
    ("chat_messages", "text"),
    ("matches", "venue_name"),
    ("notifications", "body"),
    ("notifications", "title"),
    ("reservations", "customer_name"),
)


def index_revenue() -> None:
    op.add_column("payments", sa.Column("complex_id", sa.Uuid()))
    op.add_column("refunds", sa.Column("complex_id", sa.Uuid()))
    op.execute(
        "UPDATE payments SET complex_id = fields.complex_id"
        " FROM bookings JOIN fields ON fields.id = bookings.field_id"
        " WHERE bookings.id = payments.booking_id"
    )
    op.execute(
        "UPDATE refunds SET complex_id = payments.complex_id"
        " FROM payments WHERE payments.id = refunds.payment_id"
    )
    op.alter_column("payments", "complex_id", nullable=False)
    op.alter_column("refunds", "complex_id", nullable=False)
    op.create_index(
        "ix_payments_complex_id_approved_at",
        "payments",
        ["complex_id", "approved_at"],
        postgresql_include=["id", "kind", "amount", "platform_amount", "complex_amount"],
        postgresql_where=sa.text("approved_at IS NOT NULL"),
    )
    op.create_index("ix_refunds_complex_id_created_at", "refunds", ["complex_id", "created_at"])
    op.create_index(
        "ix_bookings_field_id_released_at",
        "bookings",
        ["field_id", "released_at"],
        postgresql_where=sa.text("released_at IS NOT NULL AND confirmed_at IS NOT NULL"),
    )


def index_rankings() -> None:
    op.add_column("popularity_totals", sa.Column("region_id", sa.Uuid()))
    op.execute(
        "UPDATE popularity_totals SET region_id = users.region_id"
        " FROM users WHERE users.id = popularity_totals.user_id"
    )
    op.create_unique_constraint("uq_users_id_region_id", "users", ["id", "region_id"])
    op.drop_constraint("fk_popularity_totals_user_id", "popularity_totals")
    op.create_foreign_key(
        "fk_popularity_totals_user_id",
        "popularity_totals",
        "users",
        ["user_id", "region_id"],
        ["id", "region_id"],
        onupdate="CASCADE",
    )
    op.create_index(
        "ix_popularity_totals_region_id_period_key_points_user_id",
        "popularity_totals",
        ["region_id", "period_key", "points", "user_id"],
    )
    op.create_index(
        "ix_users_unranked",
        "users",
        ["region_id"],
        postgresql_where=sa.text(
            "NOT (role = 'player' AND onboarded_at IS NOT NULL"
            " AND suspended_at IS NULL AND deleted_at IS NULL)"
        ),
    )


def index_vacancies() -> None:
    op.add_column("vacancies", sa.Column("start_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE vacancies SET start_at = matches.start_at"
        " FROM matches WHERE matches.id = vacancies.match_id"
    )
    op.drop_index("ix_vacancies_region_id")
    op.create_index(
        "ix_vacancies_region_id_start_at_id", "vacancies", ["region_id", "start_at", "id"]
    )


def index_redaction() -> None:
    for table_name, column_name in MENTION_COLUMNS:
        op.create_index(
            f"ix_{table_name}_{column_name}_mentions",
            table_name,
            ["id"],
            postgresql_where=sa.text(f"{column_name} LIKE '%@%'"),
        )
    op.create_index(
        "ix_notifications_challenge_link",
        "notifications",
        ["link"],
        postgresql_where=sa.text("link LIKE '/challenges/%'"),
    )
    op.create_index("ix_users_lower_nickname", "users", [sa.text("lower(nickname)")])


def upgrade() -> None:
    index_revenue()
    index_rankings()
    index_vacancies()
    index_redaction()
