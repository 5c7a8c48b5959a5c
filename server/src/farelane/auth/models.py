from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from farelane.companies.models import User
from farelane.core.database import Base, Record


class SignInCode(Base, kw_only=True):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SignIn(Record, kw_only=True):
    """Proof that a device's user controls `email`. It exists before that user belongs to a company."""

    __tablename__ = "sign_ins"

    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User | None] = relationship(
        primaryjoin="and_(foreign(SignIn.email) == User.email, User.is_active)",
        viewonly=True,
        lazy="raise",
        init=False,
    )


class RateLimitCounter(Base, kw_only=True):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
