from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from farelane.companies.access import lock_user
from farelane.companies.models import Company, JoinRequest, User
from farelane.companies.permissions import list_permissions
from farelane.companies.queries import build_invoice_title, select_invited_users
from farelane.profiles.schemas import Account, EmployeeView, Invitation, Profile, ProfileForm


def select_employees() -> Select[User]:
    """Select users with everything that `EmployeeView` reads."""
    return select(User).options(
        joinedload(User.approver),
        joinedload(User.grade),
        joinedload(User.legal_entity),
        joinedload(User.cost_centre),
    )


async def get_account(session: AsyncSession, email: str) -> Account:
    user = await session.scalar(
        select_employees().options(joinedload(User.company)).where(User.email == email, User.is_active)
    )
    if user:
        profile = Profile(
            **dict(EmployeeView.model_validate(user)),
            company=user.company,
            language=user.language,
            points_balance=user.points_balance,
            permissions=list_permissions(user.role),
            invoice_title=build_invoice_title(user.company, user.legal_entity),
        )
        return Account(email=email, profile=profile, requested_company_name=None, invitations=[])
    request = await session.scalar(
        select(JoinRequest).options(joinedload(JoinRequest.company)).where(JoinRequest.email == email)
    )
    former_company_name = await session.scalar(
        select(Company.name)
        .join(User, User.company_id == Company.id)
        .where(User.email == email, User.has_joined, User.invited_at.is_(None))
        .order_by(User.id.desc())
        .limit(1)
    )
    invited_users = await session.scalars(
        select_invited_users(email).options(joinedload(User.company)).order_by(User.invited_at.desc())
    )
    invitations = [
        Invitation(id=row.id, company_name=row.company.name, role=row.role) for row in invited_users
    ]
    return Account(
        email=email,
        profile=None,
        requested_company_name=request.company.name if request and not request.declined_at else None,
        declining_company_name=request.company.name if request and request.declined_at else None,
        former_company_name=former_company_name,
        invitations=invitations,
    )


async def update_profile(session: AsyncSession, *, user: User, form: ProfileForm) -> None:
    locked_user = await lock_user(session, user.id)
    locked_user.name = form.name or locked_user.name
    locked_user.language = form.language or locked_user.language
