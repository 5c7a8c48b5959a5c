"""Add the dates of a trip's onward legs, and changes of approved trips"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0026"
down_revision = "0025"

# The nights are divided evenly among the destinations. The origin, if listed first or last, gets none.
SPREAD_ONWARD_DATES = """
UPDATE trips SET onward_dates = ARRAY(
    SELECT start_date + (end_date - start_date) * (leg_index - starts_at_origin)
        / greatest(1, cardinality(destination_city_ids) - starts_at_origin - ends_at_origin)
    FROM generate_series(1, cardinality(destination_city_ids) - 1) leg_index, (
        SELECT (destination_city_ids[1] = origin_city_id)::int AS starts_at_origin,
            (destination_city_ids[cardinality(destination_city_ids)] = origin_city_id)::int AS ends_at_origin
    ) route
    ORDER BY leg_index
) WHERE cardinality(destination_city_ids) > 1
"""


def upgrade() -> None:
    op.add_column(
        "trips", sa.Column("onward_dates", sa.ARRAY(sa.Date()), nullable=False, server_default="{}")
    )
    op.create_table(
        "trip_changes",
        sa.Column("approval_id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("previous_plan", postgresql.JSONB(), nullable=False),
        sa.Column("previous_budget_fen", sa.BigInteger(), nullable=False),
        sa.Column("plan", postgresql.JSONB(), nullable=False),
        sa.Column("budget_fen", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["approval_id", "company_id"],
            ["approvals.id", "approvals.company_id"],
            deferrable=True,
            initially="DEFERRED",
        ),
    )
    op.execute(SPREAD_ONWARD_DATES)


def downgrade() -> None:
    op.drop_table("trip_changes")
    op.drop_column("trips", "onward_dates")
