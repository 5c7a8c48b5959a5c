"""Add billing accounts, bills and ticket batches"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def create_tenant_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        *items,
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"]),
        sa.PrimaryKeyConstraint("id"),
    )


def create_tenant_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [column_name, "company_id"],
        [f"{table_name}.id", f"{table_name}.company_id"],
        deferrable=True,
        initially="DEFERRED",
    )


def add_order_titles() -> None:
    """Existing orders get the hotel's name or the route. The server writes the full title from now on."""
    op.add_column("orders", sa.Column("title", postgresql.JSONB()))
    op.execute(
        """
        UPDATE orders SET title = (
            SELECT jsonb_object_agg(language, coalesce(
                offer #>> ARRAY['details', 'hotel', 'name', language],
                (offer #>> ARRAY['details', 'departure', 'city', 'name', language]) || separator
                    || (offer #>> ARRAY['details', 'arrival', 'city', 'name', language]),
                reference
            ))
            FROM (VALUES ('en', ' to '), ('zh', '至')) AS languages (language, separator)
        )
        """
    )
    op.alter_column("orders", "title", nullable=False)


def create_billing_accounts() -> None:
    create_tenant_table(
        "billing_accounts",
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("credit_code", sa.Text(), nullable=False),
        sa.Column("mailing_address", postgresql.JSONB(), nullable=True),
        sa.Column("open_month", sa.Text(), nullable=False),
        sa.Column("settlement_due_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("company_id"),
    )
    op.execute(
        """
        INSERT INTO billing_accounts (id, company_id, legal_name, credit_code, open_month, settlement_due_at)
        SELECT id, id, '', '', to_char(created_at AT TIME ZONE time_zone, 'YYYY-MM'), created_at
        FROM companies
        """
    )


def create_bills() -> None:
    create_tenant_table(
        "bills",
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("total_fen", sa.BigInteger(), nullable=False),
        sa.Column("line_count", sa.BigInteger(), nullable=False),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("buyer", postgresql.JSONB(), nullable=True),
        sa.Column("fapiao_numbers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.UniqueConstraint("id", "company_id"),
        sa.UniqueConstraint("company_id", "month"),
        sa.UniqueConstraint("company_id", "sequence_number"),
    )
    op.create_unique_constraint(None, "ledger_entries", ["id", "company_id"])
    op.create_table(
        "bill_lines",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("amount_fen", sa.BigInteger(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("order_reference", sa.Text(), nullable=False),
        sa.Column("order_title", postgresql.JSONB(), nullable=False),
        sa.Column("travel_type", sa.String(40), nullable=False),
        sa.Column("traveller_name", sa.Text(), nullable=False),
        sa.Column("department", sa.Text(), nullable=False),
        sa.Column("cost_centre_id", sa.Uuid(), nullable=True),
        sa.Column("cost_centre_name", sa.Text(), nullable=True),
        sa.Column("trip_purpose", sa.Text(), nullable=True),
        create_tenant_foreign_key("id", "ledger_entries"),
        create_tenant_foreign_key("bill_id", "bills"),
        sa.Index(None, "bill_id", "id"),
    )
    op.execute(
        "CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON bill_lines "
        "FOR EACH ROW EXECUTE FUNCTION refuse_modification()"
    )
    op.execute(
        "CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OF "
        "id, company_id, month, sequence_number, total_fen, line_count, order_count, closed_at ON bills "
        "FOR EACH ROW EXECUTE FUNCTION refuse_modification()"
    )


def create_ticket_batches() -> None:
    create_tenant_table(
        "ticket_batches",
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("ticket_count", sa.BigInteger(), nullable=False),
        sa.Column("total_fen", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mailing_address", postgresql.JSONB(), nullable=True),
        sa.Column("carrier", sa.Text(), nullable=False),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receiver_name", sa.Text(), nullable=True),
        sa.UniqueConstraint("id", "company_id"),
        sa.UniqueConstraint("company_id", "month"),
    )
    create_tenant_table(
        "batch_tickets",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("order_reference", sa.Text(), nullable=False),
        sa.Column("order_title", postgresql.JSONB(), nullable=False),
        sa.Column("confirmation_number", sa.Text(), nullable=False),
        sa.Column("traveller_name", sa.Text(), nullable=False),
        sa.Column("departure_date", sa.Date(), nullable=False),
        sa.Column("price_fen", sa.BigInteger(), nullable=False),
        create_tenant_foreign_key("id", "orders"),
        create_tenant_foreign_key("batch_id", "ticket_batches"),
        sa.Index(None, "batch_id", "id"),
    )


def upgrade() -> None:
    create_billing_accounts()
    create_bills()
    create_ticket_batches()
    add_order_titles()
