"""Add departments, grades and legal entities"""

import re
from typing import Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from alembic import op

# The keys must be those that the running version searches by.
from farelane.core.pinyin import build_name_keys

revision = "0017"
down_revision = "0016"

SELECT_DEPARTMENT_TEXTS = """
SELECT company_id, department, bool_or(has_employee) FROM (
    SELECT company_id, department, true AS has_employee FROM users
    UNION SELECT company_id, department, false FROM orders
) texts GROUP BY company_id, department
"""
# A type conversion rewrites the table once, and keeps the indexes that include the column.
CONVERT_DEPARTMENT_COLUMN = """
ALTER TABLE {table} ALTER department DROP NOT NULL, ALTER department DROP DEFAULT,
    ALTER department TYPE uuid USING pg_temp.find_department_id(company_id, department);
ALTER TABLE {table} RENAME department TO department_id
"""
CREATE_DEPARTMENT_LOOKUP = """
CREATE TEMPORARY TABLE department_texts (company_id uuid, typed_text text, id uuid,
    PRIMARY KEY (company_id, typed_text)) ON COMMIT DROP;
CREATE FUNCTION pg_temp.find_department_id(uuid, text) RETURNS uuid LANGUAGE sql STABLE
    AS 'SELECT id FROM department_texts WHERE company_id = $1 AND typed_text = $2'
"""
MOVE_INVOICE_TITLE = """
UPDATE companies SET legal_name = account.legal_name, credit_code = account.credit_code
FROM billing_accounts account WHERE account.company_id = companies.id
"""


def upgrade() -> None:
    convert_departments()
    add_grades_and_legal_entities()
    add_employee_columns()
    for name in ("legal_name", "credit_code"):
        op.add_column("companies", sa.Column(name, sa.Text(), nullable=False, server_default=""))
    op.execute(MOVE_INVOICE_TITLE)
    for name in ("legal_name", "credit_code"):
        op.drop_column("billing_accounts", name)
    op.create_index("ix_audit_entries_subject_id_id", "audit_entries", ["subject_id", "id"])


def create_named_table(name: str, *items: sa.schema.SchemaItem) -> sa.Table:
    return op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.UniqueConstraint("id", "company_id"),
        *items,
    )


def add_tenant_foreign_key(table_name: str, column_name: str, target_name: str) -> None:
    op.create_foreign_key(
        None,
        table_name,
        target_name,
        [column_name, "company_id"],
        ["id", "company_id"],
        deferrable=True,
        initially="DEFERRED",
    )


def convert_departments() -> None:
    """A text with slashes becomes a branch. A text that only orders have becomes an archived department."""
    departments = create_named_table(
        "departments",
        sa.Column("parent_id", sa.Uuid()),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("head_id", sa.Uuid(), index=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Index(None, "company_id", "path"),
    )
    connection = op.get_bind()
    row_by_path: dict[tuple[UUID, str], dict[str, Any]] = {}
    lookup_rows = []
    for company_id, typed_text, has_employee in connection.execute(sa.text(SELECT_DEPARTMENT_TEXTS)).all():
        names = [part.strip() for part in re.split("[/／]", typed_text) if part.strip()]
        department_id = None
        for depth, name in enumerate(names, start=1):
            path = "/".join(names[:depth])
            new_row = {"id": uuid4(), "company_id": company_id, "parent_id": department_id}
            row = row_by_path.setdefault((company_id, path), new_row | {"name": name, "path": path})
            row["is_archived"] = row.get("is_archived", True) and not has_employee
            department_id = row["id"]
        lookup_rows.append({"company_id": company_id, "typed_text": typed_text, "id": department_id})
    op.bulk_insert(departments, list(row_by_path.values()))
    op.execute(CREATE_DEPARTMENT_LOOKUP)
    lookup = sa.table("department_texts", *map(sa.column, ("company_id", "typed_text", "id")))
    op.bulk_insert(lookup, lookup_rows)

    for table_name in ("users", "orders", "report_entries"):
        op.execute(CONVERT_DEPARTMENT_COLUMN.format(table=table_name))
    op.create_index("ix_users_department_id", "users", ["department_id"])
    op.create_index(
        "ix_report_entries_department_id_posted_at", "report_entries", ["department_id", "posted_at"]
    )
    add_tenant_foreign_key("departments", "parent_id", "departments")
    add_tenant_foreign_key("departments", "head_id", "users")
    add_tenant_foreign_key("users", "department_id", "departments")
    add_tenant_foreign_key("orders", "department_id", "departments")


def add_grades_and_legal_entities() -> None:
    create_named_table("grades", sa.UniqueConstraint("company_id", "name"))
    create_named_table(
        "legal_entities",
        sa.Column("credit_code", sa.Text(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Index(None, "company_id"),
    )
    for table_name, column_name, target_name in [
        ("users", "grade_id", "grades"),
        ("users", "legal_entity_id", "legal_entities"),
        ("orders", "legal_entity_id", "legal_entities"),
    ]:
        op.add_column(table_name, sa.Column(column_name, sa.Uuid()))
        add_tenant_foreign_key(table_name, column_name, target_name)
    op.add_column("bill_lines", sa.Column("legal_entity_id", sa.Uuid()))
    op.add_column("bill_lines", sa.Column("legal_entity_name", sa.Text()))


def add_employee_columns() -> None:
    for name in ("employee_number", "mobile", "name_keys"):
        op.add_column("users", sa.Column(name, sa.Text(), nullable=False, server_default=""))
    connection = op.get_bind()
    users = connection.execute(sa.text("SELECT id, name FROM users")).all()
    connection.execute(
        sa.text(
            "UPDATE users SET name_keys = keys.name_keys "
            "FROM unnest(CAST(:ids AS uuid[]), CAST(:keys AS text[])) keys (id, name_keys) "
            "WHERE keys.id = users.id"
        ),
        {"ids": [user.id for user in users], "keys": [build_name_keys(user.name) for user in users]},
    )
    # Runs the update's deferred checks, which would block a later `ALTER TABLE` in this transaction.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE; SET CONSTRAINTS ALL DEFERRED")
