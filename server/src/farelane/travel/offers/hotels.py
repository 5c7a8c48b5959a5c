"""Narrows and orders a hotel search by name and distance."""

from farelane.cities.catalog import get_city
from farelane.cities.distances import compute_distance_metres
from farelane.cities.places import normalize_text
from farelane.cities.schemas import Coordinates
from farelane.suppliers.details import Hotel, HotelDetails
from farelane.suppliers.schemas import HotelQuery
from farelane.travel.offers.schemas import OfferView, SearchResponse


def matches_name(hotel: Hotel, text: str) -> bool:
    """Every word of `text` must occur in the name of `hotel` or of its chain, in either language."""
    names = [hotel.name, hotel.chain.name] if hotel.chain else [hotel.name]
    search_text = " ".join(normalize_text(name.en) + " " + normalize_text(name.zh) for name in names)
    return all(normalize_text(word) in search_text for word in text.split())


def arrange_hotels(response: SearchResponse, query: HotelQuery) -> None:
    """Apply the name and the point of `query` to `response`, whose offers are in ascending order of price."""
    point = None
    if query.latitude is not None and query.longitude is not None:
        point = Coordinates(latitude=query.latitude, longitude=query.longitude)
    centre = point or get_city(query.city_id).coordinates
    views: list[tuple[str, OfferView]] = []
    hotel_by_id: dict[str, Hotel] = {}
    for view in response.offers:
        if isinstance(details := view.offer.details, HotelDetails):
            views.append((details.hotel.id, view))
            hotel_by_id[details.hotel.id] = details.hotel
    distances = {
        hotel.id: compute_distance_metres(centre, hotel.coordinates)
        for hotel in hotel_by_id.values()
        if matches_name(hotel, query.hotel_name)
    }
    matches = [(distances[hotel_id], view) for hotel_id, view in views if hotel_id in distances]
    if point:
        matches.sort(key=lambda match: match[0])
    response.offers = [view for _, view in matches]
    response.distance_metres_by_hotel_id = distances
