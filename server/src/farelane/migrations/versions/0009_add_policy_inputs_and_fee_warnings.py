"""Add policy inputs and fee warnings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"

BACKFILL_POLICY_INPUTS = """
UPDATE orders SET policy_input = jsonb_build_object(
  'type', type,
  'city_ids', CASE type
    WHEN 'hotel' THEN jsonb_build_array(offer #> '{details,hotel,city,id}')
    WHEN 'meal' THEN jsonb_build_array(offer #> '{details,restaurant,city,id}')
    WHEN 'car' THEN
      jsonb_build_array(offer #> '{details,pickup,city,id}', offer #> '{details,drop_off,city,id}')
    ELSE jsonb_build_array(offer #> '{details,departure,city,id}', offer #> '{details,arrival,city,id}')
  END,
  'price_fen', offer -> 'price_fen',
  'unit_count', coalesce(offer #> '{details,night_count}', offer #> '{details,diner_count}', '1'),
  'cabin', offer #> '{details,cabin}',
  'seat_class', offer #> '{details,seat_class}',
  'class_fares', offer #> '{details,class_fares}',
  'diner_count', offer #> '{details,diner_count}'
)
"""
SCHEDULE_FEE_WARNINGS = """
UPDATE orders SET fee_warning_due_at = now()
WHERE status IN ('confirmed', 'ticketed', 'changed') AND ends_at > now()
"""


def upgrade() -> None:
    op.add_column("orders", sa.Column("policy_input", postgresql.JSONB(), nullable=True))
    op.add_column("orders", sa.Column("fee_warning_due_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("orders", sa.Column("warned_fee_deadline", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        op.f("ix_orders_fee_warning_due_at"),
        "orders",
        ["fee_warning_due_at"],
        postgresql_where=sa.text("fee_warning_due_at IS NOT NULL"),
    )
    # PostgreSQL cannot alter a table that has deferred foreign key checks pending.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.execute(BACKFILL_POLICY_INPUTS)
    op.execute(SCHEDULE_FEE_WARNINGS)
    op.alter_column("orders", "policy_input", nullable=False)
    op.execute("SET CONSTRAINTS ALL DEFERRED")
