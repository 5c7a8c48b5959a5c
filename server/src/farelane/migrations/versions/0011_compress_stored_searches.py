"""Compress stored searches"""

import json
import zlib

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("searches", sa.Column("compressed_offers", sa.LargeBinary()))
    connection = op.get_bind()
    for search_id in connection.scalars(sa.text("SELECT id FROM searches")).all():
        offers = connection.scalar(sa.text("SELECT offers FROM searches WHERE id = :id"), {"id": search_id})
        connection.execute(
            sa.text("UPDATE searches SET compressed_offers = :content WHERE id = :id"),
            {"id": search_id, "content": zlib.compress("\n".join(map(json.dumps, offers)).encode())},
        )
    op.alter_column("searches", "compressed_offers", nullable=False)
    op.drop_column("searches", "offers")
