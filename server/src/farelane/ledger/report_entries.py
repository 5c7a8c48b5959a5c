"""The view and the triggers that keep `report_entries` and `report_subtotals` equal to the ledger.

`farelane migrate` removes them and empties `report_entries` before it migrates. Afterwards it installs this
definition and refills both tables. To add a column, add it to `ReportEntry`, to a migration and to
`VALUE_BY_COLUMN`.
"""

from collections.abc import Iterable

VALUE_BY_COLUMN = {
    "id": "entry.id",
    "company_id": "entry.company_id",
    "order_id": "entry.order_id",
    "posted_at": "entry.posted_at",
    "month": "to_char(entry.posted_at AT TIME ZONE companies.time_zone, 'YYYY-MM')",
    "spend_fen": "entry.amount_fen",
    "user_id": "orders.user_id",
    "type": "orders.type",
    "department_id": "orders.department_id",
    "cost_centre_id": "orders.cost_centre_id",
    "route_key": "orders.route_key",
    "trip_id": "orders.trip_id",
    "in_policy": "orders.in_policy",
    "violation_kinds": """CASE WHEN NOT orders.in_policy THEN
        ARRAY(SELECT item ->> 'kind' FROM jsonb_array_elements(orders.verdict -> 'violations') item) END""",
    "is_counted": "is_counted",
    "savings_fen": "CASE WHEN is_counted THEN greatest(0, cap_fen - price_fen - fees_fen) END",
    "missed_savings_fen": """CASE WHEN is_counted THEN
        greatest(0, price_fen + fees_fen - lowest_price_fen) END""",
}
# An update of one of these columns of `orders` refreshes the order's entries.
SOURCE_COLUMNS = [
    *("user_id", "type", "department_id", "cost_centre_id", "trip_id", "offer", "verdict", "in_policy"),
    *("price_fen", "fees_fen", "cap_fen", "lowest_price_fen"),
]
COLUMN_NAMES = ", ".join(VALUE_BY_COLUMN)
INSERT_ENTRIES = f"INSERT INTO report_entries ({COLUMN_NAMES}) SELECT {COLUMN_NAMES} FROM report_entry_values"

# The names are those of the reports' groupings and measures.
KEY_BY_DIMENSION = {
    "month": "month",
    "category": "type",
    "department": "department_id",
    "cost_centre": "cost_centre_id",
    "traveller": "user_id",
    "route": "route_key",
}
SUM_BY_COLUMN = {
    "entry_count": "count(*)",
    "spend_fen": "sum(spend_fen)",
    "order_count": "count(*) FILTER (WHERE is_counted)",
    "in_policy_count": "count(*) FILTER (WHERE is_counted AND in_policy)",
    "savings_fen": "coalesce(sum(savings_fen), 0)",
    "missed_savings_fen": "coalesce(sum(missed_savings_fen), 0)",
}
GROUP_COLUMNS = "company_id, month, dimension, key"


def build_subtotal_insert(source: str, sums: Iterable[str]) -> str:
    return f"""INSERT INTO report_subtotals (id, {GROUP_COLUMNS}, {", ".join(SUM_BY_COLUMN)})
        SELECT gen_random_uuid(), {GROUP_COLUMNS}, {", ".join(sums)} FROM {source} GROUP BY {GROUP_COLUMNS}"""


def add_to_subtotals(statement: str, *, sign: int) -> str:
    """Extend `statement`, an INSERT or DELETE on `report_entries`, to add its rows times `sign`."""
    groups = ", ".join(f"('{name}', coalesce({key}::text, ''))" for name, key in KEY_BY_DIMENSION.items())
    source = f"entries, LATERAL (VALUES {groups}) groups (dimension, key)"
    sums = [f"{sign} * {value}" for value in SUM_BY_COLUMN.values()]
    return f"WITH entries AS ({statement} RETURNING *) {build_subtotal_insert(source, sums)}"


DELETE_ORDER_ENTRIES = "DELETE FROM report_entries WHERE company_id = NEW.company_id AND order_id = NEW.id"
FILL_REPORT_TABLES = add_to_subtotals(f"{INSERT_ENTRIES} ORDER BY posted_at", sign=1)
MERGE_SUBTOTALS = f"""
WITH parts AS (
    DELETE FROM report_subtotals WHERE ({GROUP_COLUMNS}) IN
        (SELECT {GROUP_COLUMNS} FROM report_subtotals GROUP BY {GROUP_COLUMNS} HAVING count(*) > 1)
    RETURNING *
) {build_subtotal_insert("parts", [f"sum({name})" for name in SUM_BY_COLUMN])}
"""
# An order has one charge. A cancelled order that has a charge was refunded by its supplier.
INSTALL_REPORT_ENTRIES = f"""
CREATE VIEW report_entry_values ({COLUMN_NAMES}) AS
SELECT {", ".join(VALUE_BY_COLUMN.values())}
FROM ledger_entries entry
    JOIN orders ON orders.id = entry.order_id
    JOIN companies ON companies.id = entry.company_id,
    LATERAL (SELECT entry.kind = 'charge' AND orders.status NOT IN ('refunded', 'cancelled'))
        counting (is_counted);

CREATE FUNCTION add_report_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    {add_to_subtotals(f"{INSERT_ENTRIES} WHERE id = NEW.id", sign=1)};
    RETURN NULL;
END $$;
CREATE TRIGGER add_report_entry AFTER INSERT ON ledger_entries
    FOR EACH ROW EXECUTE FUNCTION add_report_entry();

CREATE FUNCTION refresh_report_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    {add_to_subtotals(DELETE_ORDER_ENTRIES, sign=-1)};
    {add_to_subtotals(f"{INSERT_ENTRIES} WHERE order_id = NEW.id", sign=1)};
    RETURN NULL;
END $$;
CREATE TRIGGER refresh_report_entries AFTER UPDATE OF {", ".join(SOURCE_COLUMNS)} ON orders
    FOR EACH ROW EXECUTE FUNCTION refresh_report_entries();
CREATE TRIGGER refresh_report_entries_on_refund AFTER UPDATE OF status ON orders
    FOR EACH ROW WHEN (NEW.status IN ('refunded', 'cancelled')) EXECUTE FUNCTION refresh_report_entries();

TRUNCATE report_subtotals;
{FILL_REPORT_TABLES};
ANALYZE report_entries, report_subtotals
"""
REMOVE_REPORT_ENTRIES = """
DROP FUNCTION add_report_entry, refresh_report_entries CASCADE;
DROP VIEW report_entry_values;
TRUNCATE report_entries
"""
