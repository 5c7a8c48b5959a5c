"""Add invitations, support tickets and ratings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Text(), nullable=False),
        sa.Column("supplier_name", postgresql.JSONB(), nullable=False),
        sa.Column("travel_type", sa.String(length=40), nullable=False),
        sa.Column("score", sa.BigInteger(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("rated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("score BETWEEN 1 AND 5", name=op.f("ck_ratings_score")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ratings_company_id")),
        sa.ForeignKeyConstraint(
            ["order_id", "company_id"],
            ["orders.id", "orders.company_id"],
            name=op.f("fk_ratings_order_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_ratings_user_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("order_id", name=op.f("uq_ratings_order_id")),
    )
    op.create_index(
        op.f("ix_ratings_company_id_supplier_id_id"),
        "ratings",
        ["company_id", "supplier_id", "id"],
        unique=False,
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_count", sa.BigInteger(), nullable=False),
        sa.Column("requester_unread_count", sa.BigInteger(), nullable=False),
        sa.Column("staff_unread_count", sa.BigInteger(), nullable=False),
        sa.Column("last_message_excerpt", sa.Text(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_tickets_company_id")),
        sa.ForeignKeyConstraint(
            ["order_id", "company_id"],
            ["orders.id", "orders.company_id"],
            name=op.f("fk_tickets_order_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["requester_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_tickets_requester_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_tickets_id_company_id")),
    )
    op.create_index(
        op.f("ix_tickets_company_id_status_last_message_at"),
        "tickets",
        ["company_id", "status", "last_message_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_requester_id_last_message_at"),
        "tickets",
        ["requester_id", "last_message_at"],
        unique=False,
    )
    op.create_table(
        "ticket_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_ticket_messages_author_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_ticket_messages_company_id")),
        sa.ForeignKeyConstraint(
            ["ticket_id", "company_id"],
            ["tickets.id", "tickets.company_id"],
            name=op.f("fk_ticket_messages_ticket_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_messages")),
        sa.UniqueConstraint(
            "ticket_id", "sequence_number", name=op.f("uq_ticket_messages_ticket_id_sequence_number")
        ),
    )
    op.add_column("companies", sa.Column("support_hotline", sa.Text(), server_default="", nullable=False))
    op.add_column("companies", sa.Column("support_email", sa.Text(), server_default="", nullable=False))
    op.add_column(
        "companies",
        sa.Column("is_setup_checklist_dismissed", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("users", sa.Column("has_joined", sa.Boolean(), server_default="true", nullable=False))
    op.add_column("users", sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("users", sa.Column("invitation_mail_due_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        op.f("ix_users_invitation_mail_due_at"),
        "users",
        ["invitation_mail_due_at"],
        unique=False,
        postgresql_where=sa.text("invitation_mail_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_invited_email",
        "users",
        ["email"],
        unique=False,
        postgresql_where=sa.text("invited_at IS NOT NULL"),
    )
    op.create_check_constraint(
        op.f("ck_users_active_has_joined"), "users", "NOT is_active OR (has_joined AND invited_at IS NULL)"
    )
