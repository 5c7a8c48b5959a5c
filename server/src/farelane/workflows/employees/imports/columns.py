"""The columns of an employee file, and the spellings that HR uses for headers, roles and statuses."""

import re
import unicodedata
from collections.abc import Mapping
from enum import StrEnum
from typing import TypeVar

from farelane.companies.models import EmployeeStatus, Role
from farelane.core.language import LocalizedText

Key = TypeVar("Key", bound=StrEnum)


class Column(StrEnum):
    NAME = "name"
    EMAIL = "email"
    ROLE = "role"
    DEPARTMENT = "department"
    APPROVER = "approver"
    COST_CENTRE = "cost_centre"
    STATUS = "status"
    EMPLOYEE_NUMBER = "employee_number"
    MOBILE = "mobile"
    GRADE = "grade"
    LEGAL_ENTITY = "legal_entity"
    APPROVER_EMAIL = "approver_email"
    COST_CENTRE_CODE = "cost_centre_code"


# A file can have both a name's column and the column that identifies the record.
GENERAL_COLUMN_BY_EXACT_COLUMN = {
    Column.APPROVER_EMAIL: Column.APPROVER,
    Column.COST_CENTRE_CODE: Column.COST_CENTRE,
}
EXACT_COLUMN_LABELS = {
    Column.APPROVER_EMAIL: LocalizedText(en="Approver e-mail", zh="审批人邮箱"),
    Column.COST_CENTRE_CODE: LocalizedText(en="Cost centre code", zh="成本中心编码"),
}
# The columns of an export.
COLUMN_LABELS = {
    Column.NAME: LocalizedText(en="Name", zh="姓名"),
    Column.EMAIL: LocalizedText(en="E-mail", zh="邮箱"),
    Column.ROLE: LocalizedText(en="Role", zh="角色"),
    Column.DEPARTMENT: LocalizedText(en="Department", zh="部门"),
    Column.APPROVER: LocalizedText(en="Approver", zh="审批人"),
    Column.COST_CENTRE: LocalizedText(en="Cost centre", zh="成本中心"),
    Column.STATUS: LocalizedText(en="Status", zh="状态"),
    Column.EMPLOYEE_NUMBER: LocalizedText(en="Employee number", zh="工号"),
    Column.MOBILE: LocalizedText(en="Mobile", zh="手机号"),
    Column.GRADE: LocalizedText(en="Grade", zh="职级"),
    Column.LEGAL_ENTITY: LocalizedText(en="Legal entity", zh="法人主体"),
}
COLUMN_ALIASES = {
    Column.NAME: "full name, employee name, 员工姓名, 名字, 中文名",
    Column.EMAIL: "mail, email address, work email, company email, employee email, "
    "电子邮箱, 电子邮件, 邮箱地址, 工作邮箱, 企业邮箱, 公司邮箱, 员工邮箱",
    Column.ROLE: "权限, 系统角色",
    Column.DEPARTMENT: "dept, department name, 所属部门, 所在部门, 部门名称",
    Column.APPROVER: "approver name, manager, line manager, reports to, 审批人姓名, 上级, 直属上级, 直属主管",
    Column.APPROVER_EMAIL: "manager email, 上级邮箱, 直属上级邮箱",
    Column.COST_CENTRE: "cost center, cost centre name, cost center name, 成本中心名称",
    Column.COST_CENTRE_CODE: "cost center code, 成本中心代码",
    Column.STATUS: "employment status, 员工状态, 在职状态",
    Column.EMPLOYEE_NUMBER: "employee no, employee id, staff number, staff no, staff id, "
    "员工编号, 员工工号, 员工号",
    Column.MOBILE: "mobile number, mobile phone, cell phone, 手机, 手机号码, 移动电话",
    Column.GRADE: "job grade, job level, 职等, 职位级别, 岗位级别",
    Column.LEGAL_ENTITY: "entity, 法人实体, 法人公司, 合同主体, 签约主体, 公司主体",
}
ROLE_LABELS = {
    Role.TRAVELLER: LocalizedText(en="Traveller", zh="员工"),
    Role.APPROVER: LocalizedText(en="Approver", zh="审批人"),
    Role.FINANCE: LocalizedText(en="Finance", zh="财务"),
    Role.ADMIN: LocalizedText(en="Admin", zh="管理员"),
    Role.AGENT: LocalizedText(en="Agent", zh="客服"),
}
ROLE_ALIASES = {
    Role.TRAVELLER: "traveler, employee, staff, 普通员工, 出差人, 出行人",
    Role.APPROVER: "manager, 审批者, 经理, 主管",
    Role.FINANCE: "accountant, 财务人员, 会计, 出纳",
    Role.ADMIN: "administrator, travel admin, 差旅管理员",
    Role.AGENT: "support, support agent, 客服专员",
}
STATUS_LABELS = {
    EmployeeStatus.ACTIVE: LocalizedText(en="Active", zh="在职"),
    EmployeeStatus.INVITED: LocalizedText(en="Invited", zh="已邀请"),
    EmployeeStatus.DEACTIVATED: LocalizedText(en="Deactivated", zh="已停用"),
}
STATUS_ALIASES = {
    EmployeeStatus.ACTIVE: "employed, probation, on leave, 启用, 正常, 正式, 试用, 试用期, 实习",
    EmployeeStatus.INVITED: "待入职",
    EmployeeStatus.DEACTIVATED: "inactive, left, terminated, resigned, 停用, 离职, 已离职",
}
# A sheet named "离职" or "Leavers" needs no status column. "在职及离职" lists both.
LEAVERS_SHEET_NAME = re.compile(
    r"^(已?离职(人员|员工)?(名单|花名册)?|leavers?|former employees)$", re.IGNORECASE
)


def normalize_label(label: str) -> str:
    """Ignore case, width, punctuation and remarks in parentheses: "E-Mail (required) *" gives "email"."""
    return re.sub(r"\([^()]*\)|[\W_]", "", unicodedata.normalize("NFKC", label).casefold())


def build_lookup(labels: Mapping[Key, LocalizedText], aliases: Mapping[Key, str]) -> dict[str, Key]:
    """Also accepts a label in both languages, such as "姓名 Name"."""
    return {
        normalize_label(spelling): key
        for key, label in labels.items()
        for spelling in (
            label.en,
            label.zh,
            label.en + label.zh,
            label.zh + label.en,
            *aliases[key].split(","),
        )
    }


COLUMN_BY_LABEL = build_lookup(COLUMN_LABELS | EXACT_COLUMN_LABELS, COLUMN_ALIASES)
ROLE_BY_LABEL = build_lookup(ROLE_LABELS, ROLE_ALIASES)
STATUS_BY_LABEL = build_lookup(STATUS_LABELS, STATUS_ALIASES)
