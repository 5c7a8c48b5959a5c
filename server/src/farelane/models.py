"""Registers every table. Import this before any query or loader option is built.

SQLAlchemy resolves foreign keys in no fixed order, so with only some models imported it fails intermittently.
"""

import farelane.accounting.models
import farelane.approvals.models
import farelane.audit.models
import farelane.auth.models
import farelane.billing.models
import farelane.companies.models
import farelane.core.idempotency
import farelane.expenses.bank_accounts.models
import farelane.expenses.models
import farelane.expenses.payment_batches.models
import farelane.ledger.models
import farelane.notifications.models
import farelane.points.models
import farelane.policies.models
import farelane.profiles.models
import farelane.reports.models
import farelane.support.models
import farelane.travel.offers.models
import farelane.travel.orders.models
import farelane.travel.places.models
import farelane.travel.trips.models
import farelane.webhooks.models  # noqa: F401
