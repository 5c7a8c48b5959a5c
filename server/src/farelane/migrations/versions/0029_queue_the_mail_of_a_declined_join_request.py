"""Queue the mail of a declined join request"""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.add_column("join_requests", sa.Column("declined_at", sa.DateTime(timezone=True)))
    op.add_column("join_requests", sa.Column("decline_mail_due_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE join_requests SET declined_at = created_at WHERE is_declined")
    op.drop_column("join_requests", "is_declined")
