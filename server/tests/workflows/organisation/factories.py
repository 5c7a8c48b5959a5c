# Invented, with valid check characters.
CREDIT_CODES = ["91110105MA00EXAM1E", "91310115MA00EXAM2E", "91440300MA00EXAM37"]


async def create_department(admin, name, parent=None, **fields):
    form = {"name": name, "parent_id": parent and parent["id"]} | fields
    return await admin.send_json("POST", "/admin/departments", form)


async def get_department(admin, path):
    return next(item for item in await admin.get_json("/admin/departments") if item["path"] == path)


async def update_department(admin, path, **changes):
    department = await get_department(admin, path)
    form = department | {"head_id": department["head"] and department["head"]["id"]} | changes
    return await admin.send_json("PUT", f"/admin/departments/{department['id']}", form)


async def list_department_paths(admin):
    return [item["path"] for item in await admin.get_json("/admin/departments")]


async def create_grade(admin, name="P5"):
    return await admin.send_json("POST", "/admin/grades", {"name": name})


async def create_legal_entity(admin, name="北京星河科技有限公司", credit_code=CREDIT_CODES[0]):
    return await admin.send_json("POST", "/admin/legal-entities", {"name": name, "credit_code": credit_code})
