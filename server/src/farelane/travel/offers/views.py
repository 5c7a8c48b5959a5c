from farelane.policies.schemas import PolicyRules
from farelane.policies.verdicts import evaluate_offer
from farelane.suppliers.details import SeatAvailability, TravelType, get_availability
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.offers.schemas import ExcessOption, OfferView
from farelane.travel.offers.store import StoredOffer


def find_excess_option(rules: PolicyRules, offer: SupplierOffer) -> ExcessOption | None:
    if offer.details.type is not TravelType.MEAL:
        return None
    verdict = evaluate_offer(rules, offer, pays_excess=True)
    if verdict.traveller_paid_fen == 0:
        return None
    return ExcessOption(
        company_paid_fen=verdict.cap_fen,
        traveller_paid_fen=verdict.traveller_paid_fen,
        in_policy=verdict.in_policy,
    )


def build_offer_view(stored: StoredOffer, rules: PolicyRules, *, pays_excess: bool = False) -> OfferView:
    offer = stored.offer
    verdict = evaluate_offer(rules, offer, pays_excess=pays_excess)
    is_available = get_availability(offer.details) is SeatAvailability.AVAILABLE
    return OfferView(
        id=stored.id,
        offer=offer,
        verdict=verdict,
        is_lowest_price=is_available and offer.price_fen <= stored.lowest_price_fen,
        company_paid_fen=offer.price_fen - verdict.traveller_paid_fen,
        excess_option=find_excess_option(rules, offer),
    )
