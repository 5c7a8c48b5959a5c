from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Index,
    SQLColumnExpression,
    UniqueConstraint,
    func,
    or_,
    select,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship, validates

from farelane.core.database import Record, TenantRecord, create_tenant_foreign_key
from farelane.core.language import Language
from farelane.core.pinyin import build_name_keys


class Role(StrEnum):
    TRAVELLER = "traveller"
    APPROVER = "approver"
    FINANCE = "finance"
    ADMIN = "admin"
    AGENT = "agent"


class EmployeeStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class Company(Record, kw_only=True):
    __tablename__ = "companies"
    __table_args__ = (CheckConstraint("settlement_day BETWEEN 1 AND 28", name="settlement_day"),)

    name: Mapped[str]
    # The invoice title of the employees who have no legal entity. Without `legal_name`, it is `name`.
    legal_name: Mapped[str] = mapped_column(default="", server_default="")
    credit_code: Mapped[str] = mapped_column(default="", server_default="")
    invite_code: Mapped[str] = mapped_column(unique=True)
    allowed_email_domains: Mapped[list[str]]
    support_hotline: Mapped[str] = mapped_column(default="", server_default="")
    support_email: Mapped[str] = mapped_column(default="", server_default="")
    is_setup_checklist_dismissed: Mapped[bool] = mapped_column(default=False, server_default="false")
    settlement_day: Mapped[int] = mapped_column(default=1)
    time_zone: Mapped[str] = mapped_column(default="Asia/Shanghai")
    # A company books on the operator's credit, and only once the operator has activated it.
    is_activated: Mapped[bool]
    created_at: Mapped[datetime]


class CostCentre(TenantRecord, kw_only=True):
    __tablename__ = "cost_centres"
    __table_args__ = (UniqueConstraint("id", "company_id"), UniqueConstraint("company_id", "code"))

    code: Mapped[str]
    name: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    monthly_budget_fen: Mapped[int | None] = mapped_column(default=None)
    # The month ("YYYY-MM") and threshold of the latest budget alert.
    budget_alert_month: Mapped[str] = mapped_column(default="", server_default="")
    budget_alert_percent: Mapped[int] = mapped_column(default=0, server_default="0")


class Department(TenantRecord, kw_only=True):
    __tablename__ = "departments"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        Index(None, "company_id", "path"),
        create_tenant_foreign_key("parent_id", "departments"),
        create_tenant_foreign_key("head_id", "users", closes_cycle=True),
    )

    name: Mapped[str]
    parent_id: Mapped[UUID | None]
    # The names from the top of the tree, joined by "/". Unique among the departments that are not archived.
    path: Mapped[str]
    head_id: Mapped[UUID | None] = mapped_column(default=None, index=True)
    # A deleted department, which has no employees and remains for its orders.
    is_archived: Mapped[bool] = mapped_column(default=False)


class Grade(TenantRecord, kw_only=True):
    __tablename__ = "grades"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "name"),
        create_tenant_foreign_key("policy_id", "policies"),
    )

    name: Mapped[str]
    # None for the company's default policy.
    policy_id: Mapped[UUID | None] = mapped_column(default=None)


class LegalEntity(TenantRecord, kw_only=True):
    __tablename__ = "legal_entities"
    __table_args__ = (UniqueConstraint("id", "company_id"), Index(None, "company_id"))

    name: Mapped[str]
    credit_code: Mapped[str]
    # A deleted entity, which has no employees and remains for its orders.
    is_archived: Mapped[bool] = mapped_column(default=False)


def build_department_path(department_id: SQLColumnExpression[UUID | None]) -> ColumnElement[str]:
    """Return the department's current path, which is empty if `department_id` is NULL."""
    path = select(Department.path).where(Department.id == department_id).correlate_except(Department)
    return func.coalesce(path.scalar_subquery(), "")


class User(TenantRecord, kw_only=True):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "email"),
        Index("uq_users_active_email", "email", unique=True, postgresql_where=text("is_active")),
        Index(None, "company_id", "name", "id"),
        Index(None, "company_id", "role"),
        Index("ix_users_invited_email", "email", postgresql_where=text("invited_at IS NOT NULL")),
        Index(None, "invitation_mail_due_at", postgresql_where=text("invitation_mail_due_at IS NOT NULL")),
        CheckConstraint("NOT is_active OR (has_joined AND invited_at IS NULL)", name="active_has_joined"),
        create_tenant_foreign_key("approver_id", "users"),
        create_tenant_foreign_key("department_id", "departments"),
        create_tenant_foreign_key("grade_id", "grades"),
        create_tenant_foreign_key("legal_entity_id", "legal_entities"),
        create_tenant_foreign_key("cost_centre_id", "cost_centres"),
    )

    email: Mapped[str]
    name: Mapped[str]
    # The pinyin and initials of `name`. Only searches read it.
    name_keys: Mapped[str] = mapped_column(
        init=False, server_default="", deferred=True, deferred_raiseload=True
    )
    employee_number: Mapped[str] = mapped_column(default="", server_default="")
    # From the company's records. The number that suppliers get is in the traveller details.
    mobile: Mapped[str] = mapped_column(default="", server_default="")
    role: Mapped[Role]
    language: Mapped[Language]
    is_active: Mapped[bool] = mapped_column(default=True)
    # Whether the owner of the address has ever agreed to belong to the company.
    has_joined: Mapped[bool] = mapped_column(default=True, server_default="true")
    # Set while an invitation is open.
    invited_at: Mapped[datetime | None] = mapped_column(default=None)
    # The outbox entry of the invitation's mail.
    invitation_mail_due_at: Mapped[datetime | None] = mapped_column(default=None)
    # The SMTP server refused the latest invitation's address permanently.
    is_invitation_undeliverable: Mapped[bool] = mapped_column(default=False, server_default="false")
    approver_id: Mapped[UUID | None] = mapped_column(default=None, index=True)
    department_id: Mapped[UUID | None] = mapped_column(default=None, index=True)
    grade_id: Mapped[UUID | None] = mapped_column(default=None)
    legal_entity_id: Mapped[UUID | None] = mapped_column(default=None)
    cost_centre_id: Mapped[UUID | None] = mapped_column(default=None)
    points_balance: Mapped[int] = mapped_column(default=0)
    encrypted_traveller_details: Mapped[bytes | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    department: Mapped[str] = column_property(build_department_path(department_id), expire_on_flush=False)
    company: Mapped[Company] = relationship(viewonly=True, lazy="raise", init=False)
    approver: Mapped["User | None"] = relationship(
        primaryjoin="foreign(User.approver_id) == remote(User.id)", viewonly=True, lazy="raise", init=False
    )
    grade: Mapped[Grade | None] = relationship(viewonly=True, lazy="raise", init=False)
    legal_entity: Mapped[LegalEntity | None] = relationship(viewonly=True, lazy="raise", init=False)
    cost_centre: Mapped[CostCentre | None] = relationship(viewonly=True, lazy="raise", init=False)

    @validates("name")
    def update_name_keys(self, _field: str, name: str) -> str:
        self.name_keys = build_name_keys(name)
        return name

    @property
    def status(self) -> EmployeeStatus:
        return get_employee_status(is_active=self.is_active, invited_at=self.invited_at)


def build_user_name(user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[str]:
    """Return the user's name, or NULL. It costs far less than loading the user."""
    return select(User.name).where(User.id == user_id).correlate_except(User).scalar_subquery()


def get_employee_status(*, is_active: bool, invited_at: datetime | None) -> EmployeeStatus:
    if is_active:
        return EmployeeStatus.ACTIVE
    return EmployeeStatus.INVITED if invited_at else EmployeeStatus.DEACTIVATED


# Matches the employees who are active or invited.
IS_CURRENT_EMPLOYEE = or_(User.is_active, User.invited_at.is_not(None))


class JoinRequest(TenantRecord, kw_only=True):
    """A join from a public mail domain, which an admin has yet to confirm."""

    __tablename__ = "join_requests"
    __table_args__ = (Index(None, "company_id", "id"),)

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    language: Mapped[Language]
    # A declined request is kept for its applicant to read, until they join or create a company.
    declined_at: Mapped[datetime | None] = mapped_column(default=None)
    decline_mail_due_at: Mapped[datetime | None] = mapped_column(default=None)
    created_at: Mapped[datetime]

    company: Mapped[Company] = relationship(viewonly=True, lazy="raise", init=False)
