"""Add cost centre budgets"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("cost_centres", sa.Column("monthly_budget_fen", sa.BigInteger(), nullable=True))
    op.add_column(
        "cost_centres", sa.Column("budget_alert_month", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "cost_centres", sa.Column("budget_alert_percent", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.create_index(op.f("ix_orders_cost_centre_id_status"), "orders", ["cost_centre_id", "status"])
