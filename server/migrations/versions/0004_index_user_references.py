"""Index the user references that the data export and account deletion filter by"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index("ix_result_reports_reporter_id", "result_reports", ["reporter_id"])
    op.create_index("ix_banner_events_user_id", "banner_events", ["user_id"])
