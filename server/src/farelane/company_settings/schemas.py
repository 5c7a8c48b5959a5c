from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from farelane.companies.email_domains import PUBLIC_MAIL_DOMAINS, get_email_domain
from farelane.companies.schemas import CompanySummary
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import Fen, Name, RequestSchema, normalize_email

INVALID_DOMAIN = LocalizedText(
    en="“{domain}” isn't a mail domain. Enter the part after the @.",
    zh="“{domain}”不是邮箱域名，请填写 @ 之后的部分。",
)
PUBLIC_DOMAIN = LocalizedText(
    en="Anyone can get a {domain} address, so an admin confirms each of those instead.",
    zh="{domain} 是公共邮箱，使用它加入的同事须由管理员逐一确认。",
)


def normalize_domain(value: str) -> str:
    try:
        domain = get_email_domain(normalize_email(f"user@{value.removeprefix('@')}"))
    except FieldValueError as error:
        raise FieldValueError(INVALID_DOMAIN.interpolate(domain=value)) from error
    if domain in PUBLIC_MAIL_DOMAINS:
        raise FieldValueError(PUBLIC_DOMAIN.interpolate(domain=domain))
    return domain


def normalize_domains(values: list[str]) -> list[str]:
    return sorted({normalize_domain(value) for value in values})


class CompanySettings(CompanySummary):
    invite_code: str
    allowed_email_domains: list[str]


class CompanySettingsForm(RequestSchema):
    name: Name
    allowed_email_domains: Annotated[
        list[Annotated[str, StringConstraints(max_length=200)]],
        Field(max_length=50),
        AfterValidator(normalize_domains),
    ]


class CostCentreForm(RequestSchema):
    code: Name
    name: Name
    is_active: bool = True
    monthly_budget_fen: Fen | None = None
