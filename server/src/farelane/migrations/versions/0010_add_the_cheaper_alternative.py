"""Add the cheaper alternative"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("orders", sa.Column("alternative", postgresql.JSONB(), nullable=True))
    op.add_column(
        "orders", sa.Column("is_alternative_suggested", sa.Boolean(), server_default="false", nullable=False)
    )
