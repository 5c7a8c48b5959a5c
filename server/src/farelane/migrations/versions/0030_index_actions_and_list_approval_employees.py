"""Index the unread notifications that require an action and list the employees of an approval"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.create_index(
        "ix_notifications_link_path",
        "notifications",
        ["link_path"],
        postgresql_where=sa.text("kind = 'action_required' AND NOT is_read"),
    )
    op.add_column(
        "approvals", sa.Column("other_employee_ids", ARRAY(sa.Uuid()), nullable=False, server_default="{}")
    )
    op.execute(
        """
        UPDATE approvals SET other_employee_ids = ARRAY(
            SELECT DISTINCT user_id FROM orders WHERE approval_id = approvals.id AND user_id <> requester_id
        )
        WHERE status = 'pending' AND kind = 'order'
        """
    )
