"""The fake's suppliers. All names are invented."""

from farelane.core.language import LocalizedText
from farelane.suppliers.details import NamedEntity, TravelType
from farelane.suppliers.schemas import RideFeature, Supplier


def create_entity(entity_id: str, en: str, zh: str) -> NamedEntity:
    return NamedEntity(id=entity_id, name=LocalizedText(en=en, zh=zh))


AIRLINES = [
    create_entity("2Q", "Cloudcrane Air", "云鹤航空"),
    create_entity("4X", "Azure Ridge Airlines", "青岭航空"),
    create_entity("6Y", "Morning Tide Air", "晨汐航空"),
    create_entity("7Z", "Silver Ginkgo Airlines", "银杏航空"),
    create_entity("8J", "Amberwing Airways", "珀翼航空"),
]
FLIGHT_AGENCIES = [
    create_entity("skyferry", "Skyferry Travel", "云渡商旅"),
    create_entity("wingpost", "Wingpost Ticketing", "翼驿票务"),
]

MAPLEWICK = create_entity("maplewick", "Maplewick Hotels", "枫驿酒店集团")
LANTERN_BAY = create_entity("lantern-bay", "Lantern Bay Hotels", "灯湾酒店集团")
HARBOURLIGHT = create_entity("harbourlight", "Harbourlight Hotels", "港辉酒店集团")
HOTEL_CHAINS = [MAPLEWICK, LANTERN_BAY, HARBOURLIGHT]
HOTEL_AGENCIES = [
    create_entity("staybrook", "Staybrook Rooms", "溪宿订房"),
    create_entity("keyharbor", "Keyharbor Travel", "钥港商旅"),
    create_entity("nightfinch", "Nightfinch", "夜雀旅宿"),
]

RAIL_AGENCY = create_entity("railbridge", "Railbridge Ticketing", "轨桥票务")
RIDE_PROVIDERS = [
    create_entity("swiftreed", "Swiftreed Rides", "迅苇出行"),
    create_entity("jadeway", "Jadeway Cars", "翠途专车"),
    create_entity("mooncab", "Mooncab", "月行打车"),
]
DINING_AGENCY = create_entity("tablefern", "Tablefern Dining", "蕨席企业餐")

SUPPLIERS_BY_TRAVEL_TYPE = {
    TravelType.FLIGHT: AIRLINES + FLIGHT_AGENCIES,
    TravelType.HOTEL: HOTEL_CHAINS + HOTEL_AGENCIES,
    TravelType.TRAIN: [RAIL_AGENCY],
    TravelType.CAR: RIDE_PROVIDERS,
    TravelType.MEAL: [DINING_AGENCY],
}
SUPPLIERS = [
    Supplier(
        id=supplier.id,
        name=supplier.name,
        travel_type=travel_type,
        ride_features=list(RideFeature) if travel_type is TravelType.CAR else [],
    )
    for travel_type, suppliers in SUPPLIERS_BY_TRAVEL_TYPE.items()
    for supplier in suppliers
]
