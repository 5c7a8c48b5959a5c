"""The demo company's departments, grades and legal entities, from a file such as HR would send."""

from dev.api_client import Member, read_json

BEIJING, SHANGHAI = "星河科技有限公司", "上海星河智能制造有限公司"
# Invented, with valid check characters.
CREDIT_CODES = {BEIJING: "91110105MA00EXAM1E", SHANGHAI: "91310115MA00EXAM2E"}
# The last two have not accepted their invitations.
ROSTER = f"""姓名,邮箱,工号,手机号,部门,职级,法人主体
Chen Jing,admin@xinghe.example,XH0001,13800138001,Operations,M2,{BEIJING}
Li Na,approver@xinghe.example,XH0002,13800138002,Sales,M2,{BEIJING}
Sun Li,finance@xinghe.example,XH0003,13800138003,Operations/Finance,P6,{BEIJING}
Wang Fang,agent@xinghe.example,XH0004,13800138004,Operations/Travel desk,P5,{BEIJING}
Zhang Wei,traveller@xinghe.example,XH0005,13800138005,Sales/East China,P5,{BEIJING}
Zhao Min,zhao.min@xinghe.example,XH0006,13800138006,Sales/South China,P8,{BEIJING}
Liu Yang,liu.yang@xinghe.example,XH0007,13800138007,Engineering/Platform,P6,{SHANGHAI}
曾晓峰,zeng.xiaofeng@xinghe.example,XH0008,13800138008,Engineering/Platform,P5,{SHANGHAI}
周雨桐,zhou.yutong@xinghe.example,XH0009,13800138009,Engineering/Hardware,P6,{SHANGHAI}
"""


async def add_organisation(admin: Member, *, head_by_department: dict[str, Member]) -> None:
    for name, credit_code in CREDIT_CODES.items():
        await admin.send_json("POST", "/admin/legal-entities", {"name": name, "credit_code": credit_code})
    files = {"file": ROSTER.encode()}
    read_json(await admin.client.post("/admin/employee-import", params={"mode": "apply"}, files=files))
    for department in await admin.get_json("/admin/departments"):
        if head := head_by_department.get(department["path"]):
            await admin.send_json(
                "PUT", f"/admin/departments/{department['id']}", department | {"head_id": head.id}
            )
