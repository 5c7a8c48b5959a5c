from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.cities.catalog import CITIES
from farelane.cities.schemas import City

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def list_cities(_user: CurrentUser) -> list[City]:
    return CITIES
