"""Add mail priority and refusals"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column(
        "notifications", sa.Column("is_routine", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "users",
        sa.Column("is_invitation_undeliverable", sa.Boolean(), server_default="false", nullable=False),
    )
