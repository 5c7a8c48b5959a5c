"""Add report subtotals"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"

SUM_COLUMNS = [
    "entry_count",
    "spend_fen",
    "order_count",
    "in_policy_count",
    "savings_fen",
    "missed_savings_fen",
]


def upgrade() -> None:
    op.create_table(
        "report_subtotals",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        *(sa.Column(name, sa.Text(), nullable=False) for name in ("month", "dimension", "key")),
        *(sa.Column(name, sa.BigInteger(), nullable=False) for name in SUM_COLUMNS),
    )
    op.create_index(
        "ix_report_subtotals_company_id_dimension_month",
        "report_subtotals",
        ["company_id", "dimension", "month"],
    )
    op.create_index(
        "ix_report_entries_violations",
        "report_entries",
        ["company_id", "posted_at"],
        postgresql_where="NOT in_policy",
    )
