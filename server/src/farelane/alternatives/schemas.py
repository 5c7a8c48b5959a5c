from farelane.core.schemas import ResponseSchema
from farelane.policies.schemas import Verdict
from farelane.suppliers.schemas import SupplierOffer


class Alternative(ResponseSchema):
    """A cheaper in-policy offer from the same search as an out-of-policy one."""

    # The stored offer's id, which is valid only for the searching user and until the search is deleted.
    id: str
    offer: SupplierOffer
    verdict: Verdict
    # What the company would pay for the chosen offer, less this offer's price. Always positive.
    saving_fen: int


class AlternativeQuote(ResponseSchema):
    """`offer_id` opens the checkout of the alternative at its current price."""

    offer_id: str
