from fastapi import APIRouter

from farelane.cities.catalog import CITIES, CityId
from farelane.cities.places import Latitude, Longitude, get_nearest_location, search_locations
from farelane.cities.schemas import City, Coordinates, Location, NearestLocation
from farelane.core.schemas import ShortText

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def list_cities() -> list[City]:
    return CITIES


@router.get("/places")
async def search_places(text: ShortText = "", city_id: CityId | None = None) -> list[Location]:
    return search_locations(text, city_id=city_id)


@router.get("/places/nearest")
async def get_nearest_place(latitude: Latitude, longitude: Longitude) -> NearestLocation:
    return get_nearest_location(Coordinates(latitude=latitude, longitude=longitude))
