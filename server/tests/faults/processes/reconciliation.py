"""Compares the server's records with each other, and with the fake gateway's own tables."""

BOOKED_ORDERS = "orders JOIN fake_gateway.bookings ON bookings.id = orders.booking ->> 'id'"
# The order and, in a shared room, the other guest's.
ROOM_ORDER_IDS = (
    "(SELECT id FROM orders room WHERE room.id = orders.id OR room.shared_room_id = orders.shared_room_id)"
)


def build_entry_sum(*kinds, order_ids=ROOM_ORDER_IDS):
    condition = f"order_id IN {order_ids} AND kind = ANY(ARRAY{list(kinds)})"
    return f"(SELECT coalesce(sum(amount_fen), 0) FROM ledger_entries WHERE {condition})"


TOTALS = {
    "orders": "SELECT count(*) FROM orders",
    "bookings of several orders": "SELECT count(DISTINCT booking_id) FROM orders WHERE id <> booking_id",
    "shared rooms": "SELECT count(DISTINCT shared_room_id) FROM orders",
    "supplier bookings": "SELECT count(*) FROM fake_gateway.bookings",
    "charges": "SELECT count(*) FROM ledger_entries WHERE kind = 'charge'",
    "changes": "SELECT sum(revision) FROM orders",
    "refunds": "SELECT count(*) FROM ledger_entries WHERE kind = 'refund'",
    "ledger total (fen)": "SELECT sum(amount_fen) FROM ledger_entries",
    "bill total (fen)": "SELECT sum(total_fen) FROM bills",
    "points balances": "SELECT sum(points_balance) FROM users",
    "points transactions": "SELECT sum(delta) FROM points_transactions",
}
# Each is the FROM clause of rows that must not exist.
VIOLATIONS = {
    "supplier bookings without exactly one order or shared room": """
        fake_gateway.bookings WHERE 1 <> (
            SELECT count(DISTINCT coalesce(shared_room_id, id))
            FROM orders WHERE booking ->> 'id' = bookings.id
        )
    """,
    "shared rooms whose guests differ in status": """
        orders JOIN orders first ON first.id = orders.shared_room_id WHERE first.status <> orders.status
    """,
    "orders charged twice, or not as booked": """
        orders WHERE CAST(booking IS NOT NULL AS int)
            <> (SELECT count(*) FROM ledger_entries WHERE order_id = orders.id AND kind = 'charge')
    """,
    "orders still processing": "orders WHERE status = 'processing'",
    "refunds and changes still processing": "amendments WHERE status = 'processing'",
    "orders whose state differs from the supplier's": f"""
        {BOOKED_ORDERS} WHERE (orders.status = 'refunded', revision, orders.offer ->> 'id')
            <> (bookings.status = 'refunded', change_count, bookings.offer ->> 'id')
    """,
    "orders whose ledger fare differs from the supplier's": f"""
        {BOOKED_ORDERS} WHERE {build_entry_sum("charge", "fare_difference", "refund")}
            <> CASE bookings.status WHEN 'refunded' THEN 0 ELSE CAST(bookings.offer -> 'price_fen' AS int) END
    """,
    "orders whose ledger fees differ from their quotes": f"""
        orders WHERE {build_entry_sum("supplier_fee")} <> (
            SELECT coalesce(sum(fee_fen), 0) FROM amendments
            WHERE order_id IN {ROOM_ORDER_IDS} AND status = 'completed'
        )
    """,
    "orders whose redemption differs from their spent points": f"""
        orders WHERE {build_entry_sum("points_redemption", order_ids="(orders.id)")}
            <> points_charged_back - points_spent
    """,
    "ledger entries without an equal bill line": """
        ledger_entries LEFT JOIN bill_lines USING (id, amount_fen) WHERE bill_id IS NULL
    """,
    "bills that differ from their lines": """
        bills WHERE total_fen <> (SELECT sum(amount_fen) FROM bill_lines WHERE bill_id = bills.id)
    """,
    "points balances that differ from transactions or orders": """
        users WHERE (points_balance, points_balance) <> (
            (SELECT coalesce(sum(delta), 0) FROM points_transactions WHERE user_id = users.id),
            (
                SELECT coalesce(sum(points_earned + points_charged_back - points_spent), 0)
                FROM orders WHERE user_id = users.id
            )
        )
    """,
    "deadlocks": "pg_stat_database, generate_series(1, deadlocks) WHERE datname = current_database()",
}


async def fetch_totals(cluster):
    return {name: await cluster.fetch_value(statement) for name, statement in TOTALS.items()}


async def count_violations(cluster):
    return {
        name: await cluster.fetch_value(f"SELECT count(*) FROM {rows}") for name, rows in VIOLATIONS.items()
    }
