from farelane.core.language import LocalizedText

NO_COST_CENTRE = LocalizedText(en="No cost centre", zh="未设成本中心")
TRAVEL_TYPE_NAMES = {
    "flight": LocalizedText(en="Flights", zh="机票"),
    "hotel": LocalizedText(en="Hotels", zh="酒店"),
    "train": LocalizedText(en="Trains", zh="火车票"),
    "car": LocalizedText(en="Car rides", zh="用车"),
    "meal": LocalizedText(en="Meals", zh="用餐"),
}
