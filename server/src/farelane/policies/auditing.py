from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject
from farelane.cities.catalog import get_city
from farelane.core.language import LocalizedText, join_texts
from farelane.core.money import format_fen
from farelane.policies.models import Policy
from farelane.policies.schemas import CityCap, PolicyRules

CITY_CAP = LocalizedText(en="{city} {amount}", zh="{city} {amount}")
DATED_CITY_CAP = LocalizedText(
    en="{city} {amount} ({start} to {end})", zh="{city} {amount}（{start} 至 {end}）"
)


def describe_city_cap(cap: CityCap) -> LocalizedText:
    return (DATED_CITY_CAP if cap.start_date else CITY_CAP).interpolate(
        city=get_city(cap.city_id).name,
        amount=format_fen(cap.max_per_night_fen),
        start=cap.start_date,
        end=cap.end_date,
    )


def capture_rules(rules: PolicyRules) -> Snapshot:
    values = rules.model_dump(mode="json")
    values |= {f"hotel_max_{tier}_fen": cap for tier, cap in values.pop("hotel_max_per_night_fen").items()}
    per_diem = values.pop("per_diem") or {}
    values |= {f"per_diem_{tier}_fen": rate for tier, rate in per_diem.pop("daily_fen", {}).items()}
    values |= per_diem
    city_caps = [describe_city_cap(cap) for cap in rules.hotel_city_caps]
    values["hotel_city_caps"] = join_texts(city_caps, LocalizedText(en="; ", zh="；")) if city_caps else None
    return {AuditField(name): value for name, value in values.items()}


def find_subject(policy: Policy) -> Subject | None:
    return Subject(policy.id, policy.name) if policy.name else None
