"""Add approval chains, assignees and delegations"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0023"
down_revision = "0022"

# The earlier rule: the requester's approver if they may decide, and otherwise the admins who may.
ADD_PENDING_ASSIGNEES = """
INSERT INTO approval_assignees (user_id, approval_id, company_id, is_pending, has_decided)
SELECT user_id, approval_id, company_id, true, false FROM (
    SELECT users.id AS user_id, approvals.id AS approval_id, approvals.company_id,
        rank() OVER (PARTITION BY approvals.id ORDER BY users.id IS DISTINCT FROM requester.approver_id)
    FROM approvals
        JOIN users requester ON requester.id = approvals.requester_id
        JOIN users ON users.company_id = approvals.company_id AND users.is_active
            AND (users.role = 'admin'
                OR users.id = requester.approver_id AND users.role IN ('approver', 'finance'))
            AND users.id <> requester.id AND users.id <> ALL (approvals.excluded_user_ids)
    WHERE approvals.status = 'pending'
) deciders WHERE rank = 1
"""
ADD_PENDING_STEPS = """
UPDATE approvals SET steps = (
    SELECT jsonb_build_array(jsonb_build_object(
        'type', 'approver',
        'status', 'pending',
        'assignees', coalesce(
            jsonb_agg(jsonb_build_object('id', users.id, 'name', users.name) ORDER BY users.name), '[]'
        ),
        'is_fallback', bool_or(users.id = requester.approver_id) IS NOT TRUE
    ))
    FROM approval_assignees JOIN users ON users.id = user_id, users requester
    WHERE approval_id = approvals.id AND requester.id = approvals.requester_id
) WHERE status = 'pending'
"""
ADD_PAST_DECIDERS = """
INSERT INTO approval_assignees (user_id, approval_id, company_id, is_pending, has_decided)
SELECT decider_id, id, company_id, false, true FROM approvals WHERE decider_id IS NOT NULL
"""


def create_company_column() -> sa.schema.SchemaItem:
    return sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False)


def create_tenant_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [column_name, "company_id"],
        [f"{table_name}.id", f"{table_name}.company_id"],
        deferrable=True,
        initially="DEFERRED",
    )


def upgrade() -> None:
    for name in ("steps", "decided_lines"):
        op.add_column("approvals", sa.Column(name, postgresql.JSONB(), nullable=False, server_default="[]"))
    op.drop_index("ix_approvals_decider_id_id")
    op.create_table(
        "approval_assignees",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("approval_id", sa.Uuid(), primary_key=True),
        create_company_column(),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("has_decided", sa.Boolean(), nullable=False),
        create_tenant_foreign_key("approval_id", "approvals"),
        create_tenant_foreign_key("user_id", "users"),
        sa.Index(None, "user_id", "approval_id", postgresql_where=sa.text("is_pending")),
    )
    op.create_table(
        "approval_chains",
        create_company_column(),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("steps", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "kind"),
    )
    op.create_table(
        "delegations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_company_column(),
        sa.Column("user_id", sa.Uuid(), nullable=False, unique=True),
        sa.Column("delegate_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("check_due_at", sa.DateTime(timezone=True), index=True),
        create_tenant_foreign_key("user_id", "users"),
        create_tenant_foreign_key("delegate_id", "users"),
        sa.CheckConstraint("user_id <> delegate_id AND start_date <= end_date", name="terms"),
    )
    for statement in (ADD_PENDING_ASSIGNEES, ADD_PENDING_STEPS, ADD_PAST_DECIDERS):
        op.execute(statement)
    # Runs the deferred checks, which would block a later `ALTER TABLE` in this transaction.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE; SET CONSTRAINTS ALL DEFERRED")
