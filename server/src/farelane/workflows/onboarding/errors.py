from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class AlreadyMemberError(ApiError):
    code = "already_member"
    message = LocalizedText(en="This address already belongs to a company.", zh="该邮箱已加入一家企业。")


class InvalidInviteCodeError(ApiError):
    status_code = 422
    code = "invalid_invite_code"
    field = "invite_code"
    message = LocalizedText(
        en="That invite code isn't valid. Ask your travel admin for the current one.",
        zh="邀请码无效，请向差旅管理员索取最新的邀请码。",
    )


class DomainNotAllowedError(ApiError):
    status_code = 403
    code = "domain_not_allowed"
    message = LocalizedText(
        en="This company doesn't accept {domain} addresses. Sign in with your work e-mail.",
        zh="该企业不接受 {domain} 的邮箱，请使用工作邮箱登录。",
    )


class DeactivatedMemberError(ApiError):
    status_code = 403
    code = "deactivated_member"
    message = LocalizedText(
        en="Your account at this company was deactivated. Ask an admin to reactivate it.",
        zh="你在该企业的账号已停用，请联系管理员重新启用。",
    )
