"""What each role may do. Routes check these, and `GET /me` sends them for the app's navigation."""

from enum import StrEnum
from uuid import UUID, uuid5

from farelane.companies.models import Role, User


class Permission(StrEnum):
    # Be an employee's approver or a department's head.
    DECIDE_REQUESTS = "decide_requests"
    # Without `VIEW_COMPANY_TRAVEL`, reports cover only the viewer's team and departments.
    VIEW_REPORTS = "view_reports"
    # Read every employee's orders, trips and submitted claims.
    VIEW_COMPANY_TRAVEL = "view_company_travel"
    # Bills, ticket batches, payouts and the review of claims.
    MANAGE_FINANCE = "manage_finance"
    # Book, change and refund on behalf of an employee.
    MANAGE_ORDERS = "manage_orders"
    # The policy, employees, departments, settings, integrations and the audit log.
    MANAGE_COMPANY = "manage_company"
    ANSWER_TICKETS = "answer_tickets"


ROLES_BY_PERMISSION = {
    Permission.DECIDE_REQUESTS: (Role.APPROVER, Role.FINANCE, Role.ADMIN),
    Permission.VIEW_REPORTS: (Role.APPROVER, Role.FINANCE, Role.ADMIN),
    Permission.VIEW_COMPANY_TRAVEL: (Role.FINANCE, Role.ADMIN),
    Permission.MANAGE_FINANCE: (Role.FINANCE, Role.ADMIN),
    Permission.MANAGE_ORDERS: (Role.ADMIN,),
    Permission.MANAGE_COMPANY: (Role.ADMIN,),
    Permission.ANSWER_TICKETS: (Role.AGENT, Role.ADMIN),
}
APPROVING_ROLES = ROLES_BY_PERMISSION[Permission.DECIDE_REQUESTS]


def has_permission(user: User, permission: Permission) -> bool:
    return user.role in ROLES_BY_PERMISSION[permission]


def list_permissions(role: Role) -> list[Permission]:
    return [permission for permission, roles in ROLES_BY_PERMISSION.items() if role in roles]


def build_audience_id(company_id: UUID, permission: Permission) -> UUID:
    """Return the id under which `publish_topic` reaches the company's users who have `permission`."""
    return uuid5(company_id, permission)
