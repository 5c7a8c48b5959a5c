"""Add change fees, points chargebacks, queued cancellations and dismissed disruptions, and search by city"""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"

CITY_NAME = (
    "coalesce(offer #> '{details,hotel}', offer #> '{details,pickup}', offer #> '{details,restaurant}')"
    " #> '{city,name}'"
)
SEARCH_TEXT = (
    "lower(reference || ' ' || left(title ->> 'en', 250) || ' ' || left(title ->> 'zh', 250)"
    " || ' ' || left(coalesce(booking ->> 'confirmation_number', ''), 60)"
    f" || ' ' || left(coalesce(({CITY_NAME} ->> 'en') || ' ' || ({CITY_NAME} ->> 'zh'), ''), 100))"
)
SUM_CHANGE_FEES = """
UPDATE orders SET fees_fen = fees.total_fen
FROM (
    SELECT order_id, sum(fee_fen) AS total_fen FROM amendments
    WHERE kind = 'change' AND status = 'completed' GROUP BY order_id
) fees
WHERE fees.order_id = orders.id
"""


def upgrade() -> None:
    for name in ("fees_fen", "points_charged_back"):
        op.add_column("orders", sa.Column(name, sa.BigInteger(), server_default="0", nullable=False))
    op.add_column(
        "orders", sa.Column("is_disruption_dismissed", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "supplier_operations", sa.Column("is_queued", sa.Boolean(), server_default="false", nullable=False)
    )
    op.drop_index("ix_orders_search_columns", "orders")
    op.drop_column("orders", "search_text")
    op.add_column("orders", sa.Column("search_text", sa.Text(), sa.Computed(SEARCH_TEXT, persisted=True)))
    op.create_index(
        "ix_orders_search_columns",
        "orders",
        ["company_id", "id"],
        postgresql_include=["user_id", "type", "status", "search_text"],
    )
    op.execute(SUM_CHANGE_FEES)
