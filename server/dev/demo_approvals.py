"""The demo company's policies, approval chains and delegation, with requests that pass through them."""

from datetime import date, timedelta

from dev.api_client import decide_approval
from dev.demo_history import Team, request_trip

SENIOR_GRADE_NAMES = ("M2", "P8")


async def add_policies(team: Team, today: date) -> None:
    admin = team.admin
    fair_nights = {"start_date": str(today + timedelta(days=40)), "end_date": str(today + timedelta(days=50))}
    optional_rules = {
        "hotel_city_caps": [{"city_id": "guangzhou", "max_per_night_fen": 900_00, **fair_nights}],
        "flight_max_above_lowest_fen": 500_00,
    }
    await admin.send_json("PUT", "/admin/policy", await admin.get_json("/policy") | optional_rules)
    grade_ids = [
        grade["id"] for grade in await admin.get_json("/admin/grades") if grade["name"] in SENIOR_GRADE_NAMES
    ]
    policy = await admin.send_json(
        "POST", "/admin/policies", {"name": "Senior staff", "grade_ids": grade_ids}
    )
    senior_rules = {
        "flight_max_cabin": "premium_economy",
        "flight_max_domestic_price_fen": 3000_00,
        "hotel_max_per_night_fen": {
            "tier_1": 800_00,
            "tier_2": 600_00,
            "tier_3": 450_00,
            "outside_mainland": 1800_00,
        },
        "train_max_seat": "first_class",
        "flight_min_advance_days": 2,
        "require_request": True,
        "request_exempt_types": ["car", "meal"],
    }
    await admin.send_json("PUT", f"/admin/policy?policy_id={policy['id']}", policy["rules"] | senior_rules)


async def add_chains(team: Team, today: date) -> None:
    admin, approver = team.admin, team.approver
    first_step = {"type": "approver"}
    steps_by_kind = {
        "trip": [
            first_step,
            {"type": "department_head", "above_fen": 5000_00},
            {"type": "person", "person_id": admin.id, "above_fen": 10000_00},
        ],
        "claim": [first_step, {"type": "finance", "above_fen": 2000_00}],
    }
    for kind, steps in steps_by_kind.items():
        await admin.send_json("PUT", f"/admin/approval-chains/{kind}", {"steps": steps})
    leave = {"start_date": str(today + timedelta(days=21)), "end_date": str(today + timedelta(days=27))}
    await approver.send_json("PUT", "/me/delegation", {"delegate_id": admin.id, **leave})

    _, engineer, sales_lead = team.travellers
    await request_trip(engineer, "Factory acceptance test", ["wuhan"], today + timedelta(days=9))
    fair = await request_trip(
        sales_lead, "Canton Fair", ["guangzhou"], today + timedelta(days=42), budget_fen=12000_00
    )
    await decide_approval(approver, fair, comment="Our largest order book of the year.")
