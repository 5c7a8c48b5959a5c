from datetime import datetime, timedelta
from random import Random

from dev.gateway.geography import convert_to_local_time
from farelane.cities.catalog import get_city
from farelane.suppliers.details import FlightDetails, FlightEndpoint
from farelane.suppliers.schemas import FlightState, FlightStatus

GATE_LEAD_TIME = timedelta(hours=3)


def estimate_time(endpoint: FlightEndpoint, delay_minutes: int) -> datetime:
    instant = endpoint.local_time + timedelta(minutes=delay_minutes)
    return convert_to_local_time(instant, get_city(endpoint.city.id))


def generate_gate(details: FlightDetails) -> str:
    random = Random(f"{details.flight_number} {details.starts_at.date()}")
    return f"{random.choice('ABCD')}{random.randint(1, 48)}"


def compute_flight_status(
    details: FlightDetails, *, now: datetime, delay_minutes: int, is_cancelled: bool
) -> FlightStatus:
    departure_time = estimate_time(details.departure, delay_minutes)
    arrival_time = estimate_time(details.arrival, delay_minutes)
    if is_cancelled:
        state = FlightState.CANCELLED
    elif now >= arrival_time:
        state = FlightState.LANDED
    elif now >= departure_time:
        state = FlightState.DEPARTED
    else:
        state = FlightState.DELAYED if delay_minutes else FlightState.ON_TIME
    has_gate = not is_cancelled and now >= details.starts_at - GATE_LEAD_TIME
    return FlightStatus(
        state=state,
        delay_minutes=delay_minutes,
        estimated_departure_time=departure_time,
        estimated_arrival_time=arrival_time,
        gate=generate_gate(details) if has_gate else None,
    )
