"""Rate tickets, and keep declined join requests"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column("tickets", sa.Column("rating_score", sa.BigInteger()))
    op.create_check_constraint("rating_score", "tickets", "rating_score BETWEEN 1 AND 5")
    op.add_column("tickets", sa.Column("rating_comment", sa.Text(), nullable=False, server_default=""))
    op.add_column(
        "join_requests", sa.Column("is_declined", sa.Boolean(), nullable=False, server_default="false")
    )
