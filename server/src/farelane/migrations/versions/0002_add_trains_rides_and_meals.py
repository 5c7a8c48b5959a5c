"""Add trains, rides and meals"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("orders", sa.Column("options", postgresql.JSONB(), server_default="{}", nullable=False))
    op.add_column(
        "orders", sa.Column("mail_to_company", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("orders", sa.Column("linked_order_id", sa.Uuid(), nullable=True))
    op.add_column("orders", sa.Column("transfer_city_id", sa.Text(), nullable=True))
    op.create_foreign_key(
        op.f("fk_orders_linked_order_id_company_id"),
        "orders",
        "orders",
        ["linked_order_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.add_column(
        "supplier_operations",
        sa.Column("is_cancellation", sa.Boolean(), server_default="false", nullable=False),
    )
