from tests.factories import list_items

AUDIT_PATH = "/admin/audit-log"


async def list_actions(admin, **filters):
    """Newest first."""
    return [entry["action"] for entry in await list_items(admin, AUDIT_PATH, **filters)]


async def get_latest_entry(admin):
    return (await list_items(admin, AUDIT_PATH))[0]


def read_changes(entry):
    return {change["field"]: (change["before"], change["after"]) for change in entry["changes"]}


async def get_latest_changes(admin):
    """Return the newest entry's action and changes."""
    entry = await get_latest_entry(admin)
    return entry["action"], read_changes(entry)
