from collections.abc import Mapping
from enum import StrEnum

from farelane.core.language import LocalizedText


class AuditField(StrEnum):
    """Every value that an entry can hold. No member is a secret or part of a traveller's details."""

    FLIGHT_MAX_CABIN = "flight_max_cabin"
    FLIGHT_MAX_DOMESTIC_PRICE_FEN = "flight_max_domestic_price_fen"
    FLIGHT_MAX_INTERNATIONAL_PRICE_FEN = "flight_max_international_price_fen"
    HOTEL_MAX_TIER_1_FEN = "hotel_max_tier_1_fen"
    HOTEL_MAX_TIER_2_FEN = "hotel_max_tier_2_fen"
    HOTEL_MAX_TIER_3_FEN = "hotel_max_tier_3_fen"
    HOTEL_MAX_OUTSIDE_MAINLAND_FEN = "hotel_max_outside_mainland_fen"
    TRAIN_MAX_SEAT = "train_max_seat"
    CAR_MAX_PER_RIDE_FEN = "car_max_per_ride_fen"
    MILEAGE_FEN_PER_KM = "mileage_fen_per_km"
    PER_DIEM_TIER_1_FEN = "per_diem_tier_1_fen"
    PER_DIEM_TIER_2_FEN = "per_diem_tier_2_fen"
    PER_DIEM_TIER_3_FEN = "per_diem_tier_3_fen"
    PER_DIEM_OUTSIDE_MAINLAND_FEN = "per_diem_outside_mainland_fen"
    DAY_COUNTING = "day_counting"
    BREAKFAST_DEDUCTION_PERCENT = "breakfast_deduction_percent"
    LUNCH_DEDUCTION_PERCENT = "lunch_deduction_percent"
    DINNER_DEDUCTION_PERCENT = "dinner_deduction_percent"
    IS_TAX_DEDUCTIBLE = "is_tax_deductible"
    EXCHANGE_RATE = "exchange_rate"
    MEAL_MAX_PER_PERSON_FEN = "meal_max_per_person_fen"
    MEAL_MAX_DINER_COUNT = "meal_max_diner_count"
    REQUIRE_REQUEST = "require_request"
    REQUEST_EXEMPT_TYPES = "request_exempt_types"
    HOTEL_CITY_CAPS = "hotel_city_caps"
    FLIGHT_MIN_ADVANCE_DAYS = "flight_min_advance_days"
    FLIGHT_MAX_ABOVE_LOWEST_FEN = "flight_max_above_lowest_fen"
    GRADES = "grades"

    SUPPLIER = "supplier"
    CODE = "code"
    VALID_FROM = "valid_from"
    VALID_UNTIL = "valid_until"

    NAME = "name"
    IS_ACTIVE = "is_active"
    MONTHLY_BUDGET_FEN = "monthly_budget_fen"
    ALLOWED_EMAIL_DOMAINS = "allowed_email_domains"
    SUPPORT_HOTLINE = "support_hotline"
    SUPPORT_EMAIL = "support_email"
    SETTLEMENT_DAY = "settlement_day"
    LEGAL_NAME = "legal_name"
    CREDIT_CODE = "credit_code"
    MAILING_ADDRESS = "mailing_address"

    EMAIL = "email"
    EMPLOYEE_NUMBER = "employee_number"
    # Masked.
    MOBILE = "mobile"
    ROLE = "role"
    APPROVER = "approver"
    ARRANGERS = "arrangers"
    DEPARTMENT = "department"
    HEAD = "head"
    GRADE = "grade"
    LEGAL_ENTITY = "legal_entity"
    COST_CENTRE = "cost_centre"
    EMPLOYEE_STATUS = "employee_status"
    ADDED_COUNT = "added_count"
    UPDATED_COUNT = "updated_count"
    DEACTIVATED_COUNT = "deactivated_count"

    EMPLOYEE = "employee"
    APPROVAL_KIND = "approval_kind"
    APPROVAL_STATUS = "approval_status"
    APPROVAL_STEPS = "approval_steps"
    ON_BEHALF_OF = "on_behalf_of"
    RECIPIENT = "recipient"
    DELEGATE = "delegate"
    COMMENT = "comment"
    AMOUNT_FEN = "amount_fen"
    FEE_FEN = "fee_fen"
    REFERENCE = "reference"
    PAYMENT_REFERENCE = "payment_reference"
    # Masked.
    BANK_ACCOUNT = "bank_account"
    BILL_MONTH = "bill_month"
    FAPIAO_NUMBERS = "fapiao_numbers"
    START_TIME = "start_time"
    DATE = "date"

    WEBHOOK_FORMAT = "webhook_format"
    WEBHOOK_HOST = "webhook_host"
    WEBHOOK_EVENTS = "webhook_events"
    WEBHOOK_LANGUAGE = "webhook_language"
    IS_URL_CHANGED = "is_url_changed"
    IS_SECRET_CHANGED = "is_secret_changed"


# An enum is stored as its value, and a date or time in ISO format.
AuditValue = bool | int | str | list[str] | LocalizedText | None
Snapshot = Mapping[AuditField, AuditValue]


def format_person(*, name: str, email: str) -> str:
    """The address distinguishes two people who have the same name."""
    return f"{name} ({email})"
