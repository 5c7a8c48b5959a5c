from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator

from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema

UNKNOWN_CURRENCY = LocalizedText(en="Choose a foreign currency from the list.", zh="请从列表中选择外币币种。")
# The ISO 4217 code and number of decimals, then the names. The most used come first.
CURRENCY_ROWS = [
    ("USD", 2, "US dollar", "美元"),
    ("EUR", 2, "Euro", "欧元"),
    ("HKD", 2, "Hong Kong dollar", "港币"),
    ("JPY", 0, "Japanese yen", "日元"),
    ("GBP", 2, "Pound sterling", "英镑"),
    ("SGD", 2, "Singapore dollar", "新加坡元"),
    ("KRW", 0, "South Korean won", "韩元"),
    ("MOP", 2, "Macao pataca", "澳门元"),
    ("TWD", 2, "New Taiwan dollar", "新台币"),
    ("AED", 2, "UAE dirham", "阿联酋迪拉姆"),
    ("ARS", 2, "Argentine peso", "阿根廷比索"),
    ("AUD", 2, "Australian dollar", "澳大利亚元"),
    ("BDT", 2, "Bangladeshi taka", "孟加拉塔卡"),
    ("BHD", 3, "Bahraini dinar", "巴林第纳尔"),
    ("BRL", 2, "Brazilian real", "巴西雷亚尔"),
    ("CAD", 2, "Canadian dollar", "加拿大元"),
    ("CHF", 2, "Swiss franc", "瑞士法郎"),
    ("CLP", 0, "Chilean peso", "智利比索"),
    ("COP", 2, "Colombian peso", "哥伦比亚比索"),
    ("CZK", 2, "Czech koruna", "捷克克朗"),
    ("DKK", 2, "Danish krone", "丹麦克朗"),
    ("EGP", 2, "Egyptian pound", "埃及镑"),
    ("ETB", 2, "Ethiopian birr", "埃塞俄比亚比尔"),
    ("HUF", 2, "Hungarian forint", "匈牙利福林"),
    ("IDR", 2, "Indonesian rupiah", "印度尼西亚卢比"),
    ("ILS", 2, "Israeli shekel", "以色列新谢克尔"),
    ("INR", 2, "Indian rupee", "印度卢比"),
    ("KES", 2, "Kenyan shilling", "肯尼亚先令"),
    ("KHR", 2, "Cambodian riel", "柬埔寨瑞尔"),
    ("KWD", 3, "Kuwaiti dinar", "科威特第纳尔"),
    ("KZT", 2, "Kazakhstani tenge", "哈萨克斯坦坚戈"),
    ("LAK", 2, "Lao kip", "老挝基普"),
    ("LKR", 2, "Sri Lankan rupee", "斯里兰卡卢比"),
    ("MAD", 2, "Moroccan dirham", "摩洛哥迪拉姆"),
    ("MMK", 2, "Myanmar kyat", "缅甸元"),
    ("MNT", 2, "Mongolian tugrik", "蒙古图格里克"),
    ("MXN", 2, "Mexican peso", "墨西哥比索"),
    ("MYR", 2, "Malaysian ringgit", "马来西亚林吉特"),
    ("NGN", 2, "Nigerian naira", "尼日利亚奈拉"),
    ("NOK", 2, "Norwegian krone", "挪威克朗"),
    ("NPR", 2, "Nepalese rupee", "尼泊尔卢比"),
    ("NZD", 2, "New Zealand dollar", "新西兰元"),
    ("OMR", 3, "Omani rial", "阿曼里亚尔"),
    ("PEN", 2, "Peruvian sol", "秘鲁索尔"),
    ("PHP", 2, "Philippine peso", "菲律宾比索"),
    ("PKR", 2, "Pakistani rupee", "巴基斯坦卢比"),
    ("PLN", 2, "Polish zloty", "波兰兹罗提"),
    ("QAR", 2, "Qatari riyal", "卡塔尔里亚尔"),
    ("RON", 2, "Romanian leu", "罗马尼亚列伊"),
    ("RSD", 2, "Serbian dinar", "塞尔维亚第纳尔"),
    ("RUB", 2, "Russian rouble", "俄罗斯卢布"),
    ("SAR", 2, "Saudi riyal", "沙特里亚尔"),
    ("SEK", 2, "Swedish krona", "瑞典克朗"),
    ("THB", 2, "Thai baht", "泰铢"),
    ("TRY", 2, "Turkish lira", "土耳其里拉"),
    ("UZS", 2, "Uzbekistani som", "乌兹别克斯坦苏姆"),
    ("VND", 0, "Vietnamese dong", "越南盾"),
    ("ZAR", 2, "South African rand", "南非兰特"),
]


class Currency(ResponseSchema):
    code: str
    decimal_count: int
    name: LocalizedText


CURRENCIES = {
    code: Currency(code=code, decimal_count=decimal_count, name=LocalizedText(en=en, zh=zh))
    for code, decimal_count, en, zh in CURRENCY_ROWS
}


def validate_currency_code(code: str) -> str:
    if code not in CURRENCIES:
        raise FieldValueError(UNKNOWN_CURRENCY)
    return code


CurrencyCode = Annotated[str, AfterValidator(validate_currency_code)]


def convert_to_fen(amount_minor: int, currency: Currency, yuan_per_unit: Decimal) -> int:
    amount_fen = Decimal(amount_minor).scaleb(2 - currency.decimal_count) * yuan_per_unit
    return int(amount_fen.to_integral_value(ROUND_HALF_UP))
