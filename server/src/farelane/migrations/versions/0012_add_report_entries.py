"""Add report entries"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"

# An order has one charge. A cancelled order that has a charge was refunded by its supplier.
CREATE_VIEW = """
CREATE VIEW report_entry_values AS
SELECT entry.id, entry.company_id, entry.order_id, entry.posted_at,
    to_char(entry.posted_at AT TIME ZONE companies.time_zone, 'YYYY-MM') AS month,
    entry.amount_fen AS spend_fen,
    user_id, type, department, cost_centre_id, route_key, in_policy,
    CASE WHEN NOT in_policy THEN
        ARRAY(SELECT violation ->> 'kind' FROM jsonb_array_elements(verdict -> 'violations') violation)
    END AS violation_kinds,
    is_counted,
    CASE WHEN is_counted THEN greatest(0, cap_fen - price_fen) END AS savings_fen,
    CASE WHEN is_counted THEN greatest(0, price_fen - lowest_price_fen) END AS missed_savings_fen
FROM ledger_entries entry
    JOIN orders ON orders.id = entry.order_id
    JOIN companies ON companies.id = entry.company_id,
    LATERAL (SELECT kind = 'charge' AND status NOT IN ('refunded', 'cancelled')) counting (is_counted)
"""
CREATE_TRIGGERS = """
CREATE FUNCTION add_report_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_entries SELECT * FROM report_entry_values WHERE id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER add_report_entry AFTER INSERT ON ledger_entries
    FOR EACH ROW EXECUTE FUNCTION add_report_entry();

CREATE FUNCTION refresh_report_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM report_entries WHERE company_id = NEW.company_id AND order_id = NEW.id;
    INSERT INTO report_entries SELECT * FROM report_entry_values WHERE order_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER refresh_report_entries AFTER UPDATE OF
    user_id, type, department, cost_centre_id, offer, verdict, in_policy, price_fen, cap_fen, lowest_price_fen
    ON orders FOR EACH ROW EXECUTE FUNCTION refresh_report_entries();
CREATE TRIGGER refresh_report_entries_on_refund AFTER UPDATE OF status ON orders
    FOR EACH ROW WHEN (NEW.status IN ('refunded', 'cancelled')) EXECUTE FUNCTION refresh_report_entries()
"""


def upgrade() -> None:
    op.create_table(
        "report_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("spend_fen", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("department", sa.Text(), nullable=False),
        sa.Column("cost_centre_id", sa.Uuid()),
        sa.Column("route_key", sa.Text()),
        sa.Column("in_policy", sa.Boolean(), nullable=False),
        sa.Column("violation_kinds", postgresql.ARRAY(sa.Text())),
        sa.Column("is_counted", sa.Boolean(), nullable=False),
        sa.Column("savings_fen", sa.BigInteger()),
        sa.Column("missed_savings_fen", sa.BigInteger()),
    )
    op.execute(CREATE_VIEW)
    op.execute(CREATE_TRIGGERS)
    op.execute("INSERT INTO report_entries SELECT * FROM report_entry_values")
    op.create_index(
        "ix_report_entries_period",
        "report_entries",
        ["company_id", "posted_at"],
        postgresql_include=[
            *("month", "user_id", "type", "department", "cost_centre_id", "route_key", "in_policy"),
            *("violation_kinds", "spend_fen", "is_counted", "savings_fen", "missed_savings_fen"),
        ],
    )
    op.create_index("ix_report_entries_company_id_order_id", "report_entries", ["company_id", "order_id"])
    op.create_index("ix_report_entries_user_id_posted_at", "report_entries", ["user_id", "posted_at"])
    op.drop_index("ix_orders_out_of_policy", "orders")
