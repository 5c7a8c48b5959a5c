"""Add expense claims and saved reports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("upload_hash", sa.Text(), nullable=False),
        sa.Column("content_type", sa.String(length=40), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("width", sa.BigInteger(), nullable=True),
        sa.Column("height", sa.BigInteger(), nullable=True),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=True),
        sa.Column("delete_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_receipts_company_id")),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_receipts_user_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint(
            "company_id", "upload_hash", "user_id", name=op.f("uq_receipts_company_id_upload_hash_user_id")
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_receipts_id_company_id")),
    )
    op.create_index(
        op.f("ix_receipts_delete_due_at"),
        "receipts",
        ["delete_due_at"],
        unique=False,
        postgresql_where=sa.text("delete_due_at IS NOT NULL"),
    )
    op.create_table(
        "saved_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("definition", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_saved_reports_company_id")),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_saved_reports_user_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_reports")),
        sa.UniqueConstraint("user_id", "name", name=op.f("uq_saved_reports_user_id_name")),
    )
    op.create_table(
        "claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("reimbursable_fen", sa.BigInteger(), nullable=False),
        sa.Column("submitted_net_cost_fen", sa.BigInteger(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payer_id", sa.Uuid(), nullable=True),
        sa.Column("payment_reference", sa.Text(), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'draft') = (submitted_net_cost_fen IS NULL)", name=op.f("ck_claims_snapshot")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_claims_company_id")),
        sa.ForeignKeyConstraint(
            ["payer_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_claims_payer_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["trip_id", "company_id"],
            ["trips.id", "trips.company_id"],
            name=op.f("fk_claims_trip_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_claims_user_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claims")),
        sa.UniqueConstraint("company_id", "reference", name=op.f("uq_claims_company_id_reference")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_claims_id_company_id")),
    )
    op.create_index(
        op.f("ix_claims_company_id_status_id"), "claims", ["company_id", "status", "id"], unique=False
    )
    op.create_index(op.f("ix_claims_user_id_id"), "claims", ["user_id", "id"], unique=False)
    op.create_table(
        "claim_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.BigInteger(), nullable=False),
        sa.Column("expense_date", sa.Date(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("amount_fen", sa.BigInteger(), nullable=False),
        sa.Column("unit_count", sa.BigInteger(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("invoice_number", sa.Text(), nullable=True),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("cap_fen", sa.BigInteger(), nullable=True),
        sa.CheckConstraint("amount_fen > 0", name=op.f("ck_claim_items_amount")),
        sa.ForeignKeyConstraint(
            ["claim_id", "company_id"],
            ["claims.id", "claims.company_id"],
            name=op.f("fk_claim_items_claim_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_claim_items_company_id")),
        sa.ForeignKeyConstraint(
            ["receipt_id", "company_id"],
            ["receipts.id", "receipts.company_id"],
            name=op.f("fk_claim_items_receipt_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim_items")),
    )
    op.create_index(op.f("ix_claim_items_claim_id"), "claim_items", ["claim_id"], unique=False)
    op.create_index(
        op.f("ix_claim_items_company_id_invoice_number"),
        "claim_items",
        ["company_id", "invoice_number"],
        unique=False,
        postgresql_where=sa.text("invoice_number IS NOT NULL"),
    )
    op.create_index(op.f("ix_claim_items_receipt_id"), "claim_items", ["receipt_id"], unique=False)
    op.create_table(
        "claim_orders",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("saved_net_cost_fen", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["claim_id", "company_id"],
            ["claims.id", "claims.company_id"],
            name=op.f("fk_claim_orders_claim_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_claim_orders_company_id")),
        sa.ForeignKeyConstraint(
            ["order_id", "company_id"],
            ["orders.id", "orders.company_id"],
            name=op.f("fk_claim_orders_order_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_claim_orders")),
    )
    op.create_index(op.f("ix_claim_orders_claim_id"), "claim_orders", ["claim_id"], unique=False)
    op.add_column("approvals", sa.Column("claim_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_approvals_claim_id"), "approvals", ["claim_id"], unique=False)
    op.create_index(
        "uq_approvals_pending_claim",
        "approvals",
        ["claim_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_foreign_key(
        op.f("fk_approvals_claim_id_company_id"),
        "approvals",
        "claims",
        ["claim_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.add_column(
        "orders",
        sa.Column(
            "route_key",
            sa.Text(),
            sa.Computed(
                "(offer #>> '{details,departure,city,id}') || ':' || (offer #>> '{details,arrival,city,id}')",
                persisted=True,
            ),
            nullable=True,
        ),
    )
    op.create_index(
        "ix_orders_out_of_policy",
        "orders",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("NOT in_policy"),
    )
    op.create_index(
        "ix_orders_report_columns",
        "orders",
        ["company_id", "id"],
        unique=False,
        postgresql_include=[
            "user_id",
            "type",
            "status",
            "department",
            "cost_centre_id",
            "route_key",
            "price_fen",
            "cap_fen",
            "lowest_price_fen",
            "in_policy",
        ],
    )
