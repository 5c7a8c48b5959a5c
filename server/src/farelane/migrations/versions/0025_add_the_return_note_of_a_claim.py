"""Add the return note of a claim"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("claims", sa.Column("return_note", postgresql.JSONB()))
