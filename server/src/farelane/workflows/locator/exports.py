from collections.abc import AsyncIterator

from fastapi.responses import StreamingResponse

from farelane.cities.catalog import get_city
from farelane.core.csv_files import Cell, stream_csv
from farelane.core.language import Language, LocalizedText
from farelane.workflows.locator.schemas import LocatedTraveller, LocatorQuery, Presence

FILE_NAME = LocalizedText(en="travellers-{city}-{date}.csv", zh="员工位置-{city}-{date}.csv")
HEADER = [
    LocalizedText(en="Name", zh="姓名"),
    LocalizedText(en="Department", zh="部门"),
    LocalizedText(en="Mobile", zh="手机号"),
    LocalizedText(en="Status", zh="状态"),
    LocalizedText(en="Flights and trains", zh="航班和车次"),
    LocalizedText(en="Hotel", zh="酒店"),
    LocalizedText(en="Hotel address", zh="酒店地址"),
    LocalizedText(en="Hotel phone", zh="酒店电话"),
    LocalizedText(en="Trip", zh="出差事由"),
    LocalizedText(en="Guest of", zh="访客接待人"),
]
PRESENCE_LABELS = {
    Presence.STAYING: LocalizedText(en="In the city", zh="在当地"),
    Presence.ARRIVING: LocalizedText(en="Arriving", zh="当天抵达"),
    Presence.LEAVING: LocalizedText(en="Leaving", zh="当天离开"),
    Presence.PASSING: LocalizedText(en="Arriving and leaving", zh="当天往返"),
}


def build_row(located: LocatedTraveller, language: Language) -> list[Cell]:
    hotel = located.hotel
    return [
        located.traveller.name,
        located.department,
        located.mobile,
        PRESENCE_LABELS[located.presence].translate(language),
        "; ".join(
            f"{ticket.title.translate(language)} {ticket.starts_at:%H:%M}-{ticket.ends_at:%H:%M}"
            for ticket in located.tickets
        ),
        hotel.name.translate(language) if hotel else None,
        hotel.address.translate(language) if hotel else None,
        hotel.phone if hotel else None,
        located.trip.purpose if located.trip else None,
        located.host_name,
    ]


def export_travellers(
    travellers: list[LocatedTraveller], query: LocatorQuery, language: Language
) -> StreamingResponse:
    async def generate_rows() -> AsyncIterator[list[Cell]]:
        for located in travellers:
            yield build_row(located, language)

    file_name = FILE_NAME.interpolate(city=get_city(query.city_id).name, date=query.date)
    return stream_csv(file_name=file_name, header=HEADER, rows=generate_rows(), language=language)
