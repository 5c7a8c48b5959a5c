"""Remove the report triggers of revision 0012. `farelane migrate` installs the current ones at its end."""

from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.execute("DROP FUNCTION IF EXISTS add_report_entry, refresh_report_entries CASCADE")
    op.execute("DROP VIEW IF EXISTS report_entry_values")
    op.execute("TRUNCATE report_entries")
