"""Stores and shows transfers, and keeps their legs connected."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.policies.schemas import TravelPolicy
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.budgets.checks import RemainingBudget
from farelane.travel.offers.connections import SHORT_CONNECTION_THRESHOLD, Connection, get_train_details
from farelane.travel.offers.schemas import OfferView, TransferView
from farelane.travel.offers.store import store_offers
from farelane.travel.offers.views import apply_order_budget, build_offer_view
from farelane.travel.orders.models import Order
from farelane.travel.orders.overlaps import ScheduleConflictError
from farelane.travel.orders.transfer_legs import is_first_leg

MINUTE = timedelta(minutes=1)


class MissedConnectionError(ScheduleConflictError):
    code = "missed_connection"
    message = LocalizedText(
        en="This doesn't connect with {title}, running from {departure:%Y-%m-%d %H:%M} to {arrival:%H:%M}. "
        "Allow 20 minutes, or 2 hours between stations, or change or refund that ticket first.",
        zh="与另一程无法衔接：{title}，{departure:%Y-%m-%d %H:%M} 发车，{arrival:%H:%M} 到达。"
        "同站换乘需留 20 分钟，异站需留 2 小时，也可先改签或退掉另一程。",
    )


def build_transfer_view(first: OfferView, second: OfferView) -> TransferView:
    connection = Connection(first.offer, second.offer)
    return TransferView(
        id=f"{first.id}_{second.id}",
        legs=[first, second],
        transfer_city=get_train_details(first.offer).arrival.city,
        price_fen=connection.price_fen,
        duration_minutes=connection.duration // MINUTE,
        connection_minutes=connection.connection_time // MINUTE,
        is_same_station=connection.is_same_station,
        is_short_connection=connection.connection_time < SHORT_CONNECTION_THRESHOLD,
        is_overnight=second.offer.details.starts_at.date() > first.offer.details.ends_at.date(),
        in_policy=first.verdict.in_policy and second.verdict.in_policy,
        points=first.verdict.points + second.verdict.points,
    )


def store_transfer(
    session: AsyncSession,
    connection: Connection,
    *,
    user: User,
    rules: TravelPolicy,
    budget: RemainingBudget | None,
    now: datetime,
) -> TransferView:
    """Each leg is the cheapest available class of its train, so it is its own lowest price."""
    first, second = (
        build_offer_view(
            store_offers(session, [leg], user=user, lowest_price_fen=leg.price_fen, now=now)[0],
            rules,
            now=now,
        )
        for leg in (connection.first, connection.second)
    )
    apply_order_budget([first, second], budget)
    return build_transfer_view(first, second)


def find_missed_connection(offer: SupplierOffer, other_leg: Order | None) -> MissedConnectionError | None:
    """Return the refusal if `offer` and `other_leg` break the connection rule of their transfer."""
    if other_leg is None:
        return None
    legs = (other_leg.offer, offer) if is_first_leg(other_leg) else (offer, other_leg.offer)
    return (
        None if Connection(*legs).is_valid() else MissedConnectionError(other_leg.id, other_leg.offer.details)
    )
