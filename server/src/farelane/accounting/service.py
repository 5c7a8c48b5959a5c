"""Records and voids exports, under the company's lock. A record is in at most one valid export."""

from collections.abc import Iterable, Iterator
from dataclasses import fields
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.accounting import sources, vouchers
from farelane.accounting.mapping import AccountMapping, load_mapping
from farelane.accounting.models import VoucherExport, VoucherLine, VoucherSource
from farelane.accounting.schemas import MappingSection, VoucherExportForm
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import list_finance_staff, lock_company
from farelane.companies.models import User
from farelane.companies.queries import build_invoice_title, get_legal_entity
from farelane.core.database import generate_id
from farelane.core.errors import ApiError, require_found
from farelane.core.language import Language, LocalizedText
from farelane.core.periods import Period
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.models import Claim

INSERT_ROW_COUNT = 2000
POSTING_FIELD_NAMES = [field.name for field in fields(vouchers.Posting)]


class NothingToExportError(ApiError):
    code = "nothing_to_export"
    message = LocalizedText(
        en="There is nothing to book for this month. A bill can be booked once it has closed.",
        zh="本月没有可生成凭证的记录。账单出账后才能生成凭证。",
    )


async def get_export(session: AsyncSession, *, company_id: UUID, export_id: UUID) -> VoucherExport:
    statement = select(VoucherExport).where(
        VoucherExport.id == export_id, VoucherExport.company_id == company_id
    )
    return require_found(await session.scalar(statement))


async def get_latest_export(
    session: AsyncSession, company_id: UUID, form: VoucherExportForm
) -> VoucherExport:
    statement = select(VoucherExport).filter_by(company_id=company_id, voided_at=None, **dict(form))
    export = await session.scalar(statement.order_by(VoucherExport.sequence_number.desc()).limit(1))
    if export is None:
        raise NothingToExportError
    return export


async def reserve_records(
    session: AsyncSession, export: VoucherExport, period: Period, mapping: AccountMapping
) -> Iterator[vouchers.Voucher] | None:
    """Assign the unbooked records to `export`, and set its total. Return None if there are none."""
    company_id, source = export.company_id, export.source
    last_day = (period.ends_at - timedelta(days=1)).date()
    day = min(last_day, export.created_at.astimezone(period.ends_at.tzinfo).date())
    if source is VoucherSource.BILL:
        spends = await sources.list_bill_spends(
            session, company_id=company_id, period=period, legal_entity_id=export.legal_entity_id
        )
        export.total_fen = sum(spend.gross_fen for spend in spends)
        return vouchers.generate_bill_vouchers(spends, mapping, day) if spends else None
    amounts_fen = await session.scalars(
        update(Claim)
        .where(sources.build_unbooked_claim_filter(company_id, period, source))
        .where(Claim.legal_entity_id == export.legal_entity_id)
        .values({sources.EXPORT_ID_BY_SOURCE[source]: export.id})
        .returning(Claim.reimbursable_fen)
        .execution_options(synchronize_session=False)
    )
    export.total_fen = sum(amounts_fen)
    if export.total_fen == 0:
        return None
    if source is VoucherSource.CLAIMS:
        return vouchers.generate_claim_vouchers(
            await sources.fetch_claim_spends(session, export.id), mapping, day
        )
    payments = await sources.fetch_payments(session, export.id, period.time_zone)
    return vouchers.generate_payment_vouchers(payments, mapping)


async def fetch_last_voucher_number(session: AsyncSession, export: VoucherExport) -> int:
    """Records without a legal entity are booked under the company's name, which an entity can have too."""
    statement = (
        select(func.max(VoucherLine.voucher_number))
        .join(VoucherExport, VoucherExport.id == VoucherLine.export_id)
        .where(VoucherExport.company_id == export.company_id, VoucherExport.month == export.month)
        .where(
            (VoucherExport.legal_entity_id == export.legal_entity_id)
            | (VoucherExport.entity_name == export.entity_name)
        )
    )
    return await session.scalar(statement) or 0


async def insert_lines(
    session: AsyncSession, export: VoucherExport, new_vouchers: Iterable[vouchers.Voucher]
) -> None:
    last_number, connection = await fetch_last_voucher_number(session, export), await session.connection()
    rows: list[dict[str, Any]] = []
    for voucher in new_vouchers:
        if len(rows) >= INSERT_ROW_COUNT:
            await connection.execute(insert(VoucherLine), rows)
            rows = []
        export.voucher_count += 1
        rows += [
            {name: getattr(posting, name) for name in POSTING_FIELD_NAMES}
            | {
                "id": generate_id(),
                "company_id": export.company_id,
                "export_id": export.id,
                "voucher_number": last_number + export.voucher_count,
                "line_number": line_number,
                "voucher_date": voucher.voucher_date,
            }
            for line_number, posting in enumerate(voucher.postings, start=1)
        ]
    if rows:
        await connection.execute(insert(VoucherLine), rows)


async def record_export_change(
    session: AsyncSession, action: AuditAction, export: VoucherExport, *, actor: User, now: datetime
) -> None:
    after = {AuditField.LEGAL_NAME: export.entity_name, AuditField.BILL_MONTH: export.month}
    record_audit_entry(
        session,
        action,
        actor=actor,
        subject=Subject(export.id, export.reference),
        after={**after, AuditField.AMOUNT_FEN: export.total_fen},
        now=now,
    )
    publish_topic(
        session, Topic.EXPENSES, [user.id for user in await list_finance_staff(session, actor.company_id)]
    )


async def create_export(
    session: AsyncSession, *, actor: User, form: VoucherExportForm, language: Language, now: datetime
) -> VoucherExport:
    """Book what no export has booked yet. If there is nothing new, return the latest export."""
    company = await lock_company(session, actor.company_id)
    entity = await get_legal_entity(session, company_id=company.id, legal_entity_id=form.legal_entity_id)
    mapping = await load_mapping(session, company.id)
    last_number = await session.scalar(
        select(func.max(VoucherExport.sequence_number)).where(VoucherExport.company_id == company.id)
    )
    export = VoucherExport(
        **dict(form),
        company_id=company.id,
        sequence_number=(last_number or 0) + 1,
        entity_name=build_invoice_title(company, entity).name,
        book_code=mapping.get_code(MappingSection.BOOK, form.legal_entity_id),
        language=language,
        voucher_count=0,
        total_fen=0,
        creator_name=actor.name,
        created_at=now,
    )
    new_vouchers = await reserve_records(session, export, Period(form.month, company.time_zone), mapping)
    if new_vouchers is None:
        return await get_latest_export(session, company.id, form)
    await insert_lines(session, export, new_vouchers)
    session.add(export)
    await record_export_change(session, AuditAction.VOUCHERS_EXPORTED, export, actor=actor, now=now)
    return export


async def void_export(session: AsyncSession, *, actor: User, export_id: UUID, now: datetime) -> VoucherExport:
    """Release its records for another export. A repeat changes nothing."""
    await lock_company(session, actor.company_id)
    export = await get_export(session, company_id=actor.company_id, export_id=export_id)
    if export.voided_at:
        return export
    export.voided_at = now
    if (column := sources.EXPORT_ID_BY_SOURCE.get(export.source)) is not None:
        release = update(Claim).where(column == export_id).values({column: None})
        await session.execute(release.execution_options(synchronize_session=False))
    await record_export_change(session, AuditAction.VOUCHERS_VOIDED, export, actor=actor, now=now)
    return export
