"""Loads and requotes the offers that a booking's items name."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, replace

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.runtime import Runtime
from farelane.suppliers.details import Details, TravelType
from farelane.travel.checkout.errors import InvalidConnectionError
from farelane.travel.checkout.schemas import ItemSelection
from farelane.travel.offers.connections import Connection
from farelane.travel.offers.store import StoredOffer, get_stored_offer, requote_offer


@dataclass(frozen=True)
class Item:
    index: int
    stored: StoredOffer
    is_connection: bool
    pays_excess: bool
    shares_room: bool

    @property
    def details(self) -> Details:
        return self.stored.offer.details


async def load_items(
    session: AsyncSession, selections: Sequence[ItemSelection], *, booker: User
) -> list[Item]:
    items: list[Item] = []
    for index, selection in enumerate(selections):
        stored = await get_stored_offer(session, user=booker, offer_id=selection.offer_id)
        if selection.is_connection and not (
            items
            and not items[-1].is_connection
            and Connection(items[-1].stored.offer, stored.offer).is_valid()
        ):
            raise InvalidConnectionError
        shares_room = selection.shares_room and stored.offer.details.type is TravelType.HOTEL
        items.append(Item(index, stored, selection.is_connection, selection.pays_excess, shares_room))
    return items


def group_journeys(items: list[Item]) -> list[list[Item]]:
    """Put the two legs of a transfer in one list, and every other item in its own."""
    journeys: list[list[Item]] = []
    for item in items:
        if item.is_connection:
            journeys[-1].append(item)
        else:
            journeys.append([item])
    return journeys


async def requote_items(runtime: Runtime, selections: Sequence[ItemSelection], *, booker: User) -> list[Item]:
    async with runtime.read_sessions() as session:
        items = await load_items(session, selections, booker=booker)
    offers = await asyncio.gather(
        *(requote_offer(runtime, user=booker, stored=item.stored) for item in items)
    )
    return [replace(item, stored=stored) for item, stored in zip(items, offers, strict=True)]
