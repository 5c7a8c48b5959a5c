"""Add invoices, allowances and foreign amounts to claims"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0021"
down_revision = "0020"

FLAG_COLUMNS = {"claims": "flags", "claim_items": "flags", "approvals": "claim_flags"}
FLAG_ITEMS = """
    WITH documents AS (
        SELECT
            item.id,
            item.amount_fen > item.cap_fen AS is_over_cap,
            (receipt.id IS NOT NULL AND count(*) OVER (PARTITION BY item.company_id, receipt.upload_hash) > 1)
            OR (item.invoice_number IS NOT NULL
                AND count(*) OVER (PARTITION BY item.company_id, item.invoice_number) > 1) AS is_duplicate
        FROM claim_items AS item
        LEFT JOIN receipts AS receipt ON receipt.id = item.receipt_id
    )
    UPDATE claim_items
    SET flags = array_remove(
        ARRAY[CASE WHEN is_over_cap THEN 'over_cap' END, CASE WHEN is_duplicate THEN 'duplicate' END], NULL
    )
    FROM documents
    WHERE documents.id = claim_items.id AND (is_over_cap OR is_duplicate)
"""
FLAG_CLAIMS = """
    UPDATE claims SET flags = flagged.flags
    FROM (
        SELECT claim_id, array_agg(DISTINCT flag ORDER BY flag DESC) AS flags
        FROM claim_items, unnest(flags) AS flag
        GROUP BY claim_id
    ) AS flagged
    WHERE flagged.claim_id = claims.id
"""
FLAG_APPROVALS = """
    UPDATE approvals SET claim_flags = claims.flags
    FROM claims
    WHERE claims.id = approvals.claim_id AND approvals.status = 'pending'
"""


def create_tenant_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [column_name, "company_id"],
        [f"{table_name}.id", f"{table_name}.company_id"],
        deferrable=True,
        initially="DEFERRED",
    )


def create_company_column() -> sa.Column[object]:
    return sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False)


def upgrade() -> None:
    op.create_table(
        "company_categories",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_company_column(),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_tax_deductible", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("id", "company_id"),
        sa.UniqueConstraint("company_id", "name"),
    )
    op.create_table(
        "exchange_rates",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_company_column(),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("yuan_per_unit", sa.Text(), nullable=False),
        sa.UniqueConstraint("company_id", "currency", "valid_from"),
    )
    op.create_table(
        "trip_draft_checks",
        sa.Column("trip_id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        create_company_column(),
        create_tenant_foreign_key("trip_id", "trips"),
        create_tenant_foreign_key("user_id", "users"),
    )
    op.create_index(None, "trips", ["end_date"], if_not_exists=True)

    op.drop_column("receipts", "delete_due_at")
    op.add_column("receipts", sa.Column("page_count", sa.BigInteger()))
    op.add_column("receipts", sa.Column("invoice", postgresql.JSONB()))
    op.create_index(None, "receipts", ["user_id", "id"])
    op.execute("ALTER TABLE receipts ALTER COLUMN content SET STORAGE EXTERNAL")

    op.add_column("claim_items", sa.Column("company_category_id", sa.Uuid()))
    op.create_foreign_key(
        None,
        "claim_items",
        "company_categories",
        ["company_category_id", "company_id"],
        ["id", "company_id"],
        deferrable=True,
        initially="DEFERRED",
    )
    for column_name in ("foreign_amount", "mileage", "per_diem"):
        op.add_column("claim_items", sa.Column(column_name, postgresql.JSONB()))
    op.drop_constraint(op.f("ck_claim_items_amount"), "claim_items")
    op.create_check_constraint("amount", "claim_items", "amount_fen >= 0")

    for table_name, column_name in FLAG_COLUMNS.items():
        op.add_column(
            table_name,
            sa.Column(column_name, postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        )
    for statement in (FLAG_ITEMS, FLAG_CLAIMS, FLAG_APPROVALS):
        op.execute(statement)
