"""Index the company order search"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

SEARCH_TEXT = "lower(reference || ' ' || left(title ->> 'en', 250) || ' ' || left(title ->> 'zh', 250))"


def upgrade() -> None:
    op.drop_index("ix_orders_report_columns", "orders")
    op.add_column("orders", sa.Column("search_text", sa.Text(), sa.Computed(SEARCH_TEXT, persisted=True)))
    op.create_index(
        "ix_orders_search_columns",
        "orders",
        ["company_id", "id"],
        postgresql_include=["user_id", "type", "status", "search_text"],
    )
    op.create_index("ix_orders_ends_at_company_id", "orders", ["ends_at", "company_id"])
    op.create_index(
        "ix_webhook_deliveries_unsuccessful",
        "webhook_deliveries",
        ["integration_id", "status", "id"],
        postgresql_where=sa.text("status <> 'succeeded'"),
    )
