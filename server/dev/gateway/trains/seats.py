from random import Random

from farelane.suppliers.details import SeatClass, TrainDetails
from farelane.suppliers.schemas import SeatPreference, TrainSeat

SEAT_LETTERS = {SeatPreference.WINDOW: "AF", SeatPreference.AISLE: "CD", None: "ACDF"}
SLEEPER_CLASSES = (SeatClass.HARD_SLEEPER, SeatClass.SOFT_SLEEPER)


def assign_seat(details: TrainDetails, *, booking_id: str, preference: SeatPreference | None) -> TrainSeat:
    """The result is the same for every read of one booking on one train. A berth has no letter."""
    random = Random(f"{booking_id} {details.train_number} {details.starts_at}")
    letter = "" if details.seat_class in SLEEPER_CLASSES else random.choice(SEAT_LETTERS[preference])
    return TrainSeat(carriage=f"{random.randint(1, 16):02}", number=f"{random.randint(1, 17):02}{letter}")
