"""An offer id is its query's values and an index, such as `hotel~shanghai~2027-03-10~2027-03-12~4`."""

from urllib.parse import unquote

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
    """A default value is empty, and trailing empty values are omitted."""
    values = query.model_dump(exclude_defaults=True) | {"type": query.type}
    texts = (str(values.get(name, "")) for name in type(query).model_fields)
    escaped_texts = (text.replace("%", "%25").replace(SEPARATOR, "%7E") for text in texts)
    return SEPARATOR.join(escaped_texts).rstrip(SEPARATOR)


def encode_offer_id(encoded_query: str, index: int) -> str:
    return f"{encoded_query}{SEPARATOR}{index}"


def decode_query(offer_id: str) -> SearchQuery | None:
    """Return the query that produced `offer_id`, or None if the id is malformed."""
    values = offer_id.split(SEPARATOR)
    query_class = QUERY_CLASSES.get(values[0])
    if query_class is None:
        return None
    try:
        fields = zip(query_class.model_fields, values[:-1], strict=False)
        return query_class.model_validate({name: unquote(value) for name, value in fields if value})
    except ValidationError:
        return None
