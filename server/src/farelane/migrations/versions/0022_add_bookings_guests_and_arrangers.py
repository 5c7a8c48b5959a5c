"""Add bookings, guests and arrangers"""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"

# A booking has the id of its first order, which is also what a stored idempotency key names.
ASSIGN_BOOKINGS = "UPDATE orders SET booking_id = least(id, linked_order_id)"
# An order that an admin placed for an employee has an audit entry.
CREATE_BOOKINGS = """
INSERT INTO bookings (id, company_id, booker_id, created_at)
SELECT DISTINCT ON (orders.id) orders.id, orders.company_id, coalesce(actor_id, user_id), orders.created_at
FROM orders LEFT JOIN audit_entries ON subject_id = orders.id AND action = 'order_submitted'
WHERE booking_id = orders.id
"""
ASSIGN_APPROVALS = """
UPDATE orders SET approval_id = approvals.id
FROM approvals JOIN orders subject ON subject.id = approvals.order_id
WHERE approvals.kind = 'order' AND subject.booking_id = orders.booking_id
"""
# The train that replaced a failed leg becomes a leg of the transfer.
MARK_REPLACEMENTS = """
UPDATE orders SET transfer_city_id = ended.transfer_city_id
FROM orders ended JOIN orders remaining ON remaining.id = ended.linked_order_id
WHERE ended.status IN ('failed', 'cancelled') AND remaining.status NOT IN ('failed', 'cancelled', 'refunded')
    AND orders.transfer_city_id IS NULL AND orders.type = 'train'
    AND (orders.user_id, orders.route_key) = (ended.user_id, ended.route_key)
    AND orders.starts_at BETWEEN ended.starts_at - interval '2 days' AND ended.starts_at + interval '2 days'
"""
ORDER_REFERENCES = {"booking_id": "bookings", "approval_id": "approvals", "guest_id": "guests"}
OPTIONAL_INDEX_COLUMNS = ["approval_id", "shared_room_id"]


def create_tenant_table(name: str, *columns: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        *columns,
        sa.PrimaryKeyConstraint("id"),
    )


def create_tenant_foreign_key(table_name: str, column_name: str, target_name: str) -> None:
    op.create_foreign_key(
        op.f(f"fk_{table_name}_{column_name}_company_id"),
        table_name,
        target_name,
        [column_name, "company_id"],
        ["id", "company_id"],
        deferrable=True,
        initially="DEFERRED",
    )


def upgrade() -> None:
    create_tenant_table(
        "bookings",
        sa.Column("booker_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("id", "company_id"),
    )
    create_tenant_table(
        "guests",
        sa.Column("host_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("encrypted_traveller_details", sa.LargeBinary(), nullable=True),
        sa.UniqueConstraint("id", "company_id"),
    )
    create_tenant_table(
        "arranger_grants",
        sa.Column("employee_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("arranger_id", sa.Uuid(), nullable=False),
        sa.UniqueConstraint("arranger_id", "employee_id"),
        sa.CheckConstraint("arranger_id <> employee_id", name="different_users"),
    )
    for column_name in ("booking_id", "approval_id", "guest_id", "shared_room_id"):
        op.add_column("orders", sa.Column(column_name, sa.Uuid(), nullable=True))
    op.add_column("orders", sa.Column("guest_name", sa.Text(), nullable=True))

    for statement in (ASSIGN_BOOKINGS, CREATE_BOOKINGS, ASSIGN_APPROVALS, MARK_REPLACEMENTS):
        op.execute(statement)
    # ALTER TABLE fails while deferred foreign key checks are pending.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.execute("SET CONSTRAINTS ALL DEFERRED")

    op.drop_column("orders", "linked_order_id")
    op.alter_column("orders", "booking_id", nullable=False)
    op.create_index(op.f("ix_orders_booking_id"), "orders", ["booking_id"])
    for column_name in OPTIONAL_INDEX_COLUMNS:
        condition = sa.text(f"{column_name} IS NOT NULL")
        op.create_index(op.f(f"ix_orders_{column_name}"), "orders", [column_name], postgresql_where=condition)
    op.create_unique_constraint(op.f("uq_approvals_id_company_id"), "approvals", ["id", "company_id"])
    for column_name, target_name in ORDER_REFERENCES.items():
        create_tenant_foreign_key("orders", column_name, target_name)
    create_tenant_foreign_key("bookings", "booker_id", "users")
    create_tenant_foreign_key("guests", "host_id", "users")
    create_tenant_foreign_key("arranger_grants", "employee_id", "users")
    create_tenant_foreign_key("arranger_grants", "arranger_id", "users")
