"""The view and the triggers that keep `report_entries` equal to the ledger and its orders.

`farelane migrate` removes them and empties the table before it migrates. Afterwards it installs this
definition and refills the table. To add a column, add it to `ReportEntry`, to a migration and to
`VALUE_BY_COLUMN`.
"""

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
    "in_policy": "orders.in_policy",
    "violation_kinds": """CASE WHEN NOT orders.in_policy THEN
        ARRAY(SELECT item ->> 'kind' FROM jsonb_array_elements(orders.verdict -> 'violations') item) END""",
    "is_counted": "is_counted",
    "savings_fen": "CASE WHEN is_counted THEN greatest(0, cap_fen - price_fen) END",
    "missed_savings_fen": "CASE WHEN is_counted THEN greatest(0, price_fen - lowest_price_fen) END",
}
# An update of one of these columns of `orders` refreshes the order's entries.
SOURCE_COLUMNS = [
    *("user_id", "type", "department_id", "cost_centre_id", "offer", "verdict", "in_policy"),
    *("price_fen", "cap_fen", "lowest_price_fen"),
]
COLUMN_NAMES = ", ".join(VALUE_BY_COLUMN)
INSERT_ENTRIES = f"INSERT INTO report_entries ({COLUMN_NAMES}) SELECT {COLUMN_NAMES} FROM report_entry_values"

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
    {INSERT_ENTRIES} WHERE id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER add_report_entry AFTER INSERT ON ledger_entries
    FOR EACH ROW EXECUTE FUNCTION add_report_entry();

CREATE FUNCTION refresh_report_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM report_entries WHERE company_id = NEW.company_id AND order_id = NEW.id;
    {INSERT_ENTRIES} WHERE order_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER refresh_report_entries AFTER UPDATE OF {", ".join(SOURCE_COLUMNS)} ON orders
    FOR EACH ROW EXECUTE FUNCTION refresh_report_entries();
CREATE TRIGGER refresh_report_entries_on_refund AFTER UPDATE OF status ON orders
    FOR EACH ROW WHEN (NEW.status IN ('refunded', 'cancelled')) EXECUTE FUNCTION refresh_report_entries();

{INSERT_ENTRIES} ORDER BY posted_at;
ANALYZE report_entries
"""
REMOVE_REPORT_ENTRIES = """
DROP FUNCTION add_report_entry, refresh_report_entries CASCADE;
DROP VIEW report_entry_values;
TRUNCATE report_entries
"""
