"""An offer id is its query's values and an index, such as `hotel~shanghai~2027-03-10~2027-03-12~4`."""

from pydantic import ValidationError

from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import CarQuery, FlightQuery, HotelQuery, MealQuery, SearchQuery, TrainQuery

SEPARATOR = "~"
QUERY_CLASSES: dict[str, type[SearchQuery]] = {
    TravelType.FLIGHT: FlightQuery,
    TravelType.HOTEL: HotelQuery,
    TravelType.TRAIN: TrainQuery,
    TravelType.CAR: CarQuery,
    TravelType.MEAL: MealQuery,
}


def encode_query(query: SearchQuery) -> str:
    return SEPARATOR.join(str(value) for _, value in query)


def encode_offer_id(encoded_query: str, index: int) -> str:
    return f"{encoded_query}{SEPARATOR}{index}"


def decode_query(offer_id: str) -> SearchQuery | None:
    """Return the query that produced `offer_id`, or None if the id is malformed."""
    values = offer_id.split(SEPARATOR)
    query_class = QUERY_CLASSES.get(values[0])
    if query_class is None:
        return None
    try:
        return query_class.model_validate(dict(zip(query_class.model_fields, values, strict=False)))
    except ValidationError:
        return None
