from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText

DUPLICATE_EMPLOYEE_NUMBER = LocalizedText(en="{name} has this employee number.", zh="该工号已属于{name}。")


class LastAdminError(ApiError):
    code = "last_admin"
    field = "role"
    message = LocalizedText(
        en="The company needs an admin. Appoint another one first.",
        zh="企业至少需要一名管理员，请先指定其他管理员。",
    )


class DuplicateEmployeeError(ApiError):
    code = "duplicate_employee"
    field = "email"
    message = LocalizedText(
        en="{name} already has this address. Search for it in the employee list.",
        zh="{name} 已使用该邮箱，请在员工列表中搜索。",
    )


class NotInvitedError(ApiError):
    code = "not_invited"
    message = LocalizedText(en="This employee has no open invitation.", zh="该员工没有待接受的邀请。")
