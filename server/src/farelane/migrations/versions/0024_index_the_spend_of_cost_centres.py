"""Index the spend of cost centres"""

from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_index(
        "ix_report_entries_cost_centre_id_posted_at",
        "report_entries",
        ["cost_centre_id", "posted_at"],
        postgresql_include=["spend_fen"],
    )
