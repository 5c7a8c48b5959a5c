"""Add named policies"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0020"
down_revision = "0019"

# Only the orders that a simulation can still read. The offer's times are local, with their UTC offset.
ADD_POLICY_INPUT_DATES = """
UPDATE orders SET policy_input = policy_input || CASE type
    WHEN 'hotel' THEN jsonb_build_object('start_date', left(offer #>> '{details,check_in_time}', 10))
    ELSE jsonb_build_object('flight_context', jsonb_build_object('advance_days',
        left(offer #>> '{details,departure,local_time}', 10)::date
            - (created_at AT TIME ZONE 'Asia/Shanghai')::date))
    END
WHERE type IN ('hotel', 'flight') AND confirmed_at > now() - interval '90 days'
"""


def upgrade() -> None:
    op.drop_constraint("pk_policies", "policies")
    op.add_column(
        "policies", sa.Column("id", sa.Uuid(), nullable=False, server_default=sa.func.gen_random_uuid())
    )
    op.add_column("policies", sa.Column("name", sa.Text(), nullable=False, server_default=""))
    op.add_column("policies", sa.Column("is_default", sa.Boolean(), nullable=False, server_default="true"))
    for name in ("id", "name", "is_default"):
        op.alter_column("policies", name, server_default=None)
    op.create_primary_key("pk_policies", "policies", ["id"])
    op.create_unique_constraint(None, "policies", ["id", "company_id"])
    op.create_unique_constraint(None, "policies", ["company_id", "name"])
    op.create_index(
        "uq_policies_default", "policies", ["company_id"], unique=True, postgresql_where=sa.text("is_default")
    )

    op.add_column("grades", sa.Column("policy_id", sa.Uuid()))
    op.create_foreign_key(
        None,
        "grades",
        "policies",
        ["policy_id", "company_id"],
        ["id", "company_id"],
        deferrable=True,
        initially="DEFERRED",
    )
    op.add_column(
        "searches",
        sa.Column(
            "nearby_lowest_fares_fen", postgresql.ARRAY(sa.BigInteger()), nullable=False, server_default="{}"
        ),
    )
    op.execute(ADD_POLICY_INPUT_DATES)
    # Runs the update's deferred checks, which would block a later `ALTER TABLE` in this transaction.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE; SET CONSTRAINTS ALL DEFERRED")
