from farelane.core.language import LocalizedText

NO_COST_CENTRE = LocalizedText(en="No cost centre", zh="未设成本中心")
TRAVEL_TYPE_NAMES = {
    "flight": LocalizedText(en="Flights", zh="机票"),
    "hotel": LocalizedText(en="Hotels", zh="酒店"),
    "train": LocalizedText(en="Trains", zh="火车票"),
    "car": LocalizedText(en="Car rides", zh="用车"),
    "meal": LocalizedText(en="Meals", zh="用餐"),
}
# The travel types, and the categories that only a claim's items have.
SPEND_CATEGORY_NAMES = TRAVEL_TYPE_NAMES | {
    "per_diem": LocalizedText(en="Per diem", zh="出差补贴"),
    "mileage": LocalizedText(en="Mileage", zh="里程补贴"),
    "other": LocalizedText(en="Other", zh="其他"),
}
