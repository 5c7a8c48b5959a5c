"""Add input VAT, payment batches and vouchers"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0028"
down_revision = "0027"


CHARGE_APPROVED_CLAIMS = """
UPDATE claims SET
    approved_at = coalesce(
        (SELECT max(closed_at) FROM approvals WHERE claim_id = claims.id AND status = 'approved'),
        submitted_at
    ),
    legal_entity_id = users.legal_entity_id,
    department_id = users.department_id,
    cost_centre_id = coalesce((SELECT cost_centre_id FROM trips WHERE id = trip_id), users.cost_centre_id)
FROM users WHERE users.id = user_id AND status IN ('approved', 'paid')
"""


def upgrade() -> None:
    op.create_table(
        "account_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_account_codes_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_codes")),
        sa.UniqueConstraint("company_id", "key", name=op.f("uq_account_codes_company_id_key")),
    )
    op.create_table(
        "payment_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "paid", "cancelled", name="paymentbatchstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("legal_entity_id", sa.Uuid(), nullable=True),
        sa.Column("payer_name", sa.Text(), nullable=False),
        sa.Column("row_count", sa.BigInteger(), nullable=False),
        sa.Column("claim_count", sa.BigInteger(), nullable=False),
        sa.Column("total_fen", sa.BigInteger(), nullable=False),
        sa.Column("failed_row_count", sa.BigInteger(), nullable=False),
        sa.Column("paid_fen", sa.BigInteger(), nullable=False),
        sa.Column("payment_reference", sa.Text(), nullable=False),
        sa.Column("creator_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payment_batches_company_id")),
        sa.ForeignKeyConstraint(
            ["legal_entity_id", "company_id"],
            ["legal_entities.id", "legal_entities.company_id"],
            name=op.f("fk_payment_batches_legal_entity_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_batches")),
        sa.UniqueConstraint(
            "company_id", "sequence_number", name=op.f("uq_payment_batches_company_id_sequence_number")
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_payment_batches_id_company_id")),
    )
    op.create_table(
        "voucher_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("bill", "claims", "payments", name="vouchersource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("legal_entity_id", sa.Uuid(), nullable=True),
        sa.Column("entity_name", sa.Text(), nullable=False),
        sa.Column("book_code", sa.Text(), nullable=False),
        sa.Column(
            "language", sa.Enum("en", "zh", name="language", native_enum=False, length=40), nullable=False
        ),
        sa.Column("voucher_count", sa.BigInteger(), nullable=False),
        sa.Column("total_fen", sa.BigInteger(), nullable=False),
        sa.Column("creator_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_voucher_exports_company_id")),
        sa.ForeignKeyConstraint(
            ["legal_entity_id", "company_id"],
            ["legal_entities.id", "legal_entities.company_id"],
            name=op.f("fk_voucher_exports_legal_entity_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voucher_exports")),
        sa.UniqueConstraint(
            "company_id", "sequence_number", name=op.f("uq_voucher_exports_company_id_sequence_number")
        ),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_voucher_exports_id_company_id")),
    )
    op.create_index(
        op.f("ix_voucher_exports_company_id_month"), "voucher_exports", ["company_id", "month"], unique=False
    )
    op.create_table(
        "voucher_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.Column("voucher_number", sa.BigInteger(), nullable=False),
        sa.Column("line_number", sa.BigInteger(), nullable=False),
        sa.Column("voucher_date", sa.Date(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("account_code", sa.Text(), nullable=False),
        sa.Column("amount_fen", sa.BigInteger(), nullable=False),
        sa.Column("cost_centre_code", sa.Text(), nullable=False),
        sa.Column("employee_number", sa.Text(), nullable=False),
        sa.Column("employee_name", sa.Text(), nullable=False),
        sa.Column("supplier_code", sa.Text(), nullable=False),
        sa.CheckConstraint("amount_fen <> 0", name=op.f("ck_voucher_lines_amount")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_voucher_lines_company_id")),
        sa.ForeignKeyConstraint(
            ["export_id", "company_id"],
            ["voucher_exports.id", "voucher_exports.company_id"],
            name=op.f("fk_voucher_lines_export_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voucher_lines")),
    )
    op.create_index(op.f("ix_voucher_lines_export_id_id"), "voucher_lines", ["export_id", "id"], unique=False)
    op.create_table(
        "bank_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_bank_details", sa.LargeBinary(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_changed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_bank_accounts_company_id")),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_bank_accounts_user_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_accounts")),
        sa.UniqueConstraint("user_id", name=op.f("uq_bank_accounts_user_id")),
    )
    op.create_table(
        "payment_rows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("employee_name", sa.Text(), nullable=False),
        sa.Column("employee_number", sa.Text(), nullable=False),
        sa.Column("claim_count", sa.BigInteger(), nullable=False),
        sa.Column("amount_fen", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_bank_details", sa.LargeBinary(), nullable=False),
        sa.Column("account_label", sa.Text(), nullable=False),
        sa.Column("account_revision", sa.BigInteger(), nullable=False),
        sa.Column("is_account_changed", sa.Boolean(), nullable=False),
        sa.Column("is_failed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["batch_id", "company_id"],
            ["payment_batches.id", "payment_batches.company_id"],
            name=op.f("fk_payment_rows_batch_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_payment_rows_company_id")),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_payment_rows_user_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_rows")),
        sa.UniqueConstraint("batch_id", "user_id", name=op.f("uq_payment_rows_batch_id_user_id")),
    )
    op.create_index(op.f("ix_payment_rows_batch_id_id"), "payment_rows", ["batch_id", "id"], unique=False)
    op.add_column(
        "bill_lines", sa.Column("estimated_tax_fen", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column("bill_lines", sa.Column("supplier_name", postgresql.JSONB(), nullable=True))
    op.add_column("bill_lines", sa.Column("ticket_number", sa.Text(), nullable=True))
    op.add_column("bill_lines", sa.Column("employee_number", sa.Text(), nullable=True))
    op.add_column("bill_lines", sa.Column("cost_centre_code", sa.Text(), nullable=True))
    op.add_column("claim_items", sa.Column("tax_fen", sa.BigInteger(), server_default="0", nullable=False))
    op.add_column("claims", sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("claims", sa.Column("legal_entity_id", sa.Uuid(), nullable=True))
    op.add_column("claims", sa.Column("department_id", sa.Uuid(), nullable=True))
    op.add_column("claims", sa.Column("cost_centre_id", sa.Uuid(), nullable=True))
    op.add_column("claims", sa.Column("payment_batch_id", sa.Uuid(), nullable=True))
    op.add_column("claims", sa.Column("approval_export_id", sa.Uuid(), nullable=True))
    op.add_column("claims", sa.Column("payment_export_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_claims_approval_export_id"),
        "claims",
        ["approval_export_id"],
        unique=False,
        postgresql_where=sa.text("approval_export_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_claims_company_id_approved_at"), "claims", ["company_id", "approved_at"], unique=False
    )
    op.create_index(
        op.f("ix_claims_payment_batch_id"),
        "claims",
        ["payment_batch_id"],
        unique=False,
        postgresql_where=sa.text("payment_batch_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_claims_payment_export_id"),
        "claims",
        ["payment_export_id"],
        unique=False,
        postgresql_where=sa.text("payment_export_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_claims_department_id_company_id"),
        "claims",
        "departments",
        ["department_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_claims_payment_export_id_company_id"),
        "claims",
        "voucher_exports",
        ["payment_export_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_claims_payment_batch_id_company_id"),
        "claims",
        "payment_batches",
        ["payment_batch_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_claims_legal_entity_id_company_id"),
        "claims",
        "legal_entities",
        ["legal_entity_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_claims_cost_centre_id_company_id"),
        "claims",
        "cost_centres",
        ["cost_centre_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.create_foreign_key(
        op.f("fk_claims_approval_export_id_company_id"),
        "claims",
        "voucher_exports",
        ["approval_export_id", "company_id"],
        ["id", "company_id"],
        initially="DEFERRED",
        deferrable=True,
    )
    op.add_column(
        "ledger_entries", sa.Column("estimated_tax_fen", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column("report_entries", sa.Column("trip_id", sa.Uuid()))
    op.execute(CHARGE_APPROVED_CLAIMS)
    # Runs the deferred checks, after which a later migration can alter `claims`.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE; SET CONSTRAINTS ALL DEFERRED")
