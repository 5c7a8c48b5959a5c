"""Selects claims into a batch. The claims' row locks keep each in one batch, and out of a single payment."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.companies.access import list_finance_staff, lock_company
from farelane.companies.models import Company, LegalEntity, User
from farelane.companies.queries import build_invoice_title, get_legal_entity
from farelane.core.database import generate_id, match_ids
from farelane.core.errors import InvalidFieldError
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.expenses.bank_accounts.models import BankAccount
from farelane.expenses.models import REIMBURSABLE_SUM_FEN, Claim
from farelane.expenses.payment_batches.auditing import record_batch_change
from farelane.expenses.payment_batches.errors import SelectionChangedError
from farelane.expenses.payment_batches.models import PaymentBatch, PaymentRow
from farelane.expenses.payment_batches.schemas import (
    BatchCandidate,
    ClaimSelection,
    PaymentBatchForm,
    PaymentBatchPreview,
)
from farelane.expenses.payouts import PayoutStatus, build_payout_filter
from farelane.expenses.queries import is_payer

UNKNOWN_CLAIM = LocalizedText(
    en="A selected claim no longer exists. Select the claims again.", zh="所选报销单已不存在，请重新选择。"
)


async def build_selection_filter(
    session: AsyncSession, actor: User, selection: ClaimSelection
) -> ColumnElement[bool]:
    condition = and_(
        build_payout_filter(actor, PayoutStatus.APPROVED), ~match_ids(Claim.id, selection.excluded_claim_ids)
    )
    if selection.claim_ids is None:
        return condition
    is_selected = match_ids(Claim.id, selection.claim_ids)
    known_count = await session.scalar(
        select(func.count()).where(is_selected, Claim.company_id == actor.company_id)
    )
    if known_count != len(set(selection.claim_ids)):
        raise InvalidFieldError("claim_ids", UNKNOWN_CLAIM)
    return and_(condition, is_selected)


async def build_own_claim_filter(session: AsyncSession, actor: User) -> ColumnElement[bool]:
    """Match the actor's claims, if someone else must pay them."""
    staff = await list_finance_staff(session, actor.company_id)
    return false() if is_payer(actor, staff, actor.id) else Claim.user_id == actor.id


async def preview_batches(
    session: AsyncSession, *, actor: User, selection: ClaimSelection
) -> PaymentBatchPreview:
    is_selected = await build_selection_filter(session, actor, selection)
    is_own = await build_own_claim_filter(session, actor)
    company = await session.get_one(Company, actor.company_id)
    has_account = BankAccount.id.is_not(None)
    claims = select(Claim).outerjoin(BankAccount, BankAccount.user_id == Claim.user_id).where(is_selected)
    omissions = claims.with_only_columns(
        func.count().filter(~has_account, ~is_own), func.count().filter(is_own)
    )
    no_account_claim_count, own_claim_count = (await session.execute(omissions)).one()
    groups = await session.execute(
        claims.with_only_columns(
            LegalEntity.id.label("legal_entity_id"),
            func.coalesce(LegalEntity.name, build_invoice_title(company).name).label("payer_name"),
            func.count(Claim.user_id.distinct()).label("row_count"),
            func.count().label("claim_count"),
            func.count().filter(func.cardinality(Claim.flags) > 0).label("flagged_claim_count"),
            func.count(Claim.user_id.distinct())
            .filter(BankAccount.is_changed)
            .label("changed_account_count"),
            REIMBURSABLE_SUM_FEN.label("total_fen"),
        )
        .outerjoin(LegalEntity, LegalEntity.id == Claim.legal_entity_id)
        .where(has_account, ~is_own)
        .group_by(LegalEntity.id)
        .order_by(LegalEntity.id)
    )
    return PaymentBatchPreview(
        candidates=[BatchCandidate.model_validate(group) for group in groups],
        no_account_claim_count=no_account_claim_count,
        own_claim_count=own_claim_count,
    )


async def insert_rows(session: AsyncSession, *, company_id: UUID, batch_id: UUID) -> int:
    """Add a row for each claimant of the batch's claims, and return the number of rows."""
    payees = await session.execute(
        select(
            User.id.label("user_id"),
            User.name.label("employee_name"),
            User.employee_number,
            func.count().label("claim_count"),
            REIMBURSABLE_SUM_FEN.label("amount_fen"),
            BankAccount.encrypted_bank_details,
            BankAccount.label.label("account_label"),
            BankAccount.revision.label("account_revision"),
            BankAccount.is_changed.label("is_account_changed"),
        )
        .join_from(Claim, User, User.id == Claim.user_id)
        .join(BankAccount, BankAccount.user_id == User.id)
        .where(Claim.payment_batch_id == batch_id)
        .group_by(User.id, BankAccount.id)
        .order_by(BankAccount.is_changed.desc(), User.employee_number, User.name, User.id)
    )
    rows = [
        payee._asdict()
        | {"id": generate_id(), "company_id": company_id, "batch_id": batch_id, "row_number": row_number}
        for row_number, payee in enumerate(payees, start=1)
    ]
    await session.execute(insert(PaymentRow), rows)
    return len(rows)


async def create_batch(
    session: AsyncSession,
    *,
    actor: User,
    form: PaymentBatchForm,
    idempotency: IdempotentRequest,
    now: datetime,
) -> UUID:
    batch_id, company_id = generate_id(), actor.company_id
    if previous_id := await reserve_idempotency_key(
        session, idempotency, user_id=actor.id, company_id=company_id, resource_id=batch_id, now=now
    ):
        return previous_id
    company = await lock_company(session, company_id)
    entity = await get_legal_entity(session, company_id=company_id, legal_entity_id=form.legal_entity_id)
    assignment = (
        update(Claim)
        .where(
            await build_selection_filter(session, actor, form),
            ~await build_own_claim_filter(session, actor),
            Claim.legal_entity_id == form.legal_entity_id,
            select(BankAccount.id).where(BankAccount.user_id == Claim.user_id).exists(),
        )
        .values(payment_batch_id=batch_id)
        .returning(Claim.reimbursable_fen)
        .execution_options(synchronize_session=False)
    )
    amounts_fen = (await session.scalars(assignment)).all()
    if not amounts_fen or sum(amounts_fen) != form.total_fen:
        raise SelectionChangedError
    last_number = await session.scalar(
        select(func.max(PaymentBatch.sequence_number)).where(PaymentBatch.company_id == company_id)
    )
    batch = PaymentBatch(
        id=batch_id,
        company_id=company_id,
        sequence_number=(last_number or 0) + 1,
        legal_entity_id=form.legal_entity_id,
        payer_name=build_invoice_title(company, entity).name,
        row_count=await insert_rows(session, company_id=company_id, batch_id=batch_id),
        claim_count=len(amounts_fen),
        total_fen=form.total_fen,
        creator_name=actor.name,
        created_at=now,
    )
    session.add(batch)
    record_batch_change(session, AuditAction.PAYMENT_BATCH_CREATED, batch, actor=actor, now=now)
    return batch_id
