import gzip
from functools import cache

from fastapi import APIRouter, Request, Response

from farelane.cities.addresses import create_address, match_address
from farelane.cities.catalog import CityId, serialize_cities
from farelane.cities.distances import compute_distance_metres
from farelane.cities.places import Latitude, Longitude, get_nearest_location, search_locations
from farelane.cities.schemas import City, Coordinates, Location, NearestLocation
from farelane.core.schemas import Name, ShortText

router = APIRouter(tags=["cities"])


@cache
def compress_cities() -> bytes:
    return gzip.compress(serialize_cities(), compresslevel=6)


@router.get("/cities", response_model=list[City])
async def list_cities(request: Request) -> Response:
    if "gzip" in request.headers.get("accept-encoding", ""):
        return Response(
            compress_cities(), media_type="application/json", headers={"Content-Encoding": "gzip"}
        )
    return Response(serialize_cities(), media_type="application/json")


@router.get("/places")
async def search_places(text: ShortText = "", city_id: CityId | None = None) -> list[Location]:
    return search_locations(text, city_id=city_id)


@router.get("/places/nearest")
async def get_nearest_place(
    latitude: Latitude, longitude: Longitude, address: ShortText = ""
) -> NearestLocation:
    coordinates = Coordinates(latitude=latitude, longitude=longitude)
    place = get_nearest_location(coordinates)
    return NearestLocation(
        place=place,
        distance_metres=compute_distance_metres(coordinates, place.coordinates),
        point=create_address(place, address=address, coordinates=coordinates),
    )


@router.get("/places/match")
async def match_place(address: Name, city_id: CityId | None = None) -> Location:
    return match_address(address, city_id=city_id)
