from enum import StrEnum


class AuditCategory(StrEnum):
    POLICY = "policy"
    COMPANY = "company"
    EMPLOYEES = "employees"
    APPROVALS = "approvals"
    PAYMENTS = "payments"
    ORDERS = "orders"
    INTEGRATIONS = "integrations"


class AuditAction(StrEnum):
    POLICY_CREATED = "policy_created"
    POLICY_UPDATED = "policy_updated"
    POLICY_DELETED = "policy_deleted"
    AGREEMENT_CREATED = "agreement_created"
    AGREEMENT_UPDATED = "agreement_updated"
    AGREEMENT_DELETED = "agreement_deleted"
    COMPANY_UPDATED = "company_updated"
    INVITE_CODE_ROTATED = "invite_code_rotated"
    BILLING_SETTINGS_UPDATED = "billing_settings_updated"
    COST_CENTRE_CREATED = "cost_centre_created"
    COST_CENTRE_UPDATED = "cost_centre_updated"
    DEPARTMENT_CREATED = "department_created"
    DEPARTMENT_UPDATED = "department_updated"
    DEPARTMENT_DELETED = "department_deleted"
    GRADE_CREATED = "grade_created"
    GRADE_UPDATED = "grade_updated"
    GRADE_DELETED = "grade_deleted"
    LEGAL_ENTITY_CREATED = "legal_entity_created"
    LEGAL_ENTITY_UPDATED = "legal_entity_updated"
    LEGAL_ENTITY_DELETED = "legal_entity_deleted"
    EMPLOYEE_ADDED = "employee_added"
    EMPLOYEE_UPDATED = "employee_updated"
    EMPLOYEE_DEACTIVATED = "employee_deactivated"
    EMPLOYEE_REACTIVATED = "employee_reactivated"
    EMPLOYEES_IMPORTED = "employees_imported"
    JOIN_REQUEST_CONFIRMED = "join_request_confirmed"
    LOCATIONS_VIEWED = "locations_viewed"
    LOCATIONS_EXPORTED = "locations_exported"
    REQUEST_APPROVED = "request_approved"
    REQUEST_REJECTED = "request_rejected"
    EXPENSE_CATEGORY_SAVED = "expense_category_saved"
    EXCHANGE_RATE_SAVED = "exchange_rate_saved"
    EXCHANGE_RATE_DELETED = "exchange_rate_deleted"
    REQUEST_FORWARDED = "request_forwarded"
    APPROVAL_CHAIN_UPDATED = "approval_chain_updated"
    DELEGATION_SET = "delegation_set"
    DELEGATION_ENDED = "delegation_ended"
    CLAIM_PAID = "claim_paid"
    CLAIM_RETURNED = "claim_returned"
    BANK_ACCOUNT_SAVED = "bank_account_saved"
    PAYMENT_BATCH_CREATED = "payment_batch_created"
    PAYMENT_BATCH_PAID = "payment_batch_paid"
    PAYMENT_BATCH_CANCELLED = "payment_batch_cancelled"
    ACCOUNT_MAPPING_UPDATED = "account_mapping_updated"
    VOUCHERS_EXPORTED = "vouchers_exported"
    VOUCHERS_VOIDED = "vouchers_voided"
    INVOICE_ISSUED = "invoice_issued"
    INVOICE_UPDATED = "invoice_updated"
    ORDER_SUBMITTED = "order_submitted"
    ORDER_CHANGE_REQUESTED = "order_change_requested"
    ORDER_REFUND_REQUESTED = "order_refund_requested"
    ORDER_WITHDRAWN = "order_withdrawn"
    WAITLIST_CANCELLATION_REQUESTED = "waitlist_cancellation_requested"
    INTEGRATION_CONNECTED = "integration_connected"
    INTEGRATION_UPDATED = "integration_updated"
    INTEGRATION_DISCONNECTED = "integration_disconnected"


ACTIONS_BY_CATEGORY = {
    AuditCategory.POLICY: [
        AuditAction.POLICY_CREATED,
        AuditAction.POLICY_UPDATED,
        AuditAction.POLICY_DELETED,
        AuditAction.AGREEMENT_CREATED,
        AuditAction.AGREEMENT_UPDATED,
        AuditAction.AGREEMENT_DELETED,
        AuditAction.EXPENSE_CATEGORY_SAVED,
        AuditAction.EXCHANGE_RATE_SAVED,
        AuditAction.EXCHANGE_RATE_DELETED,
    ],
    AuditCategory.COMPANY: [
        AuditAction.COMPANY_UPDATED,
        AuditAction.INVITE_CODE_ROTATED,
        AuditAction.BILLING_SETTINGS_UPDATED,
        AuditAction.COST_CENTRE_CREATED,
        AuditAction.COST_CENTRE_UPDATED,
        AuditAction.DEPARTMENT_CREATED,
        AuditAction.DEPARTMENT_UPDATED,
        AuditAction.DEPARTMENT_DELETED,
        AuditAction.GRADE_CREATED,
        AuditAction.GRADE_UPDATED,
        AuditAction.GRADE_DELETED,
        AuditAction.LEGAL_ENTITY_CREATED,
        AuditAction.LEGAL_ENTITY_UPDATED,
        AuditAction.LEGAL_ENTITY_DELETED,
    ],
    AuditCategory.EMPLOYEES: [
        AuditAction.EMPLOYEE_ADDED,
        AuditAction.EMPLOYEE_UPDATED,
        AuditAction.EMPLOYEE_DEACTIVATED,
        AuditAction.EMPLOYEE_REACTIVATED,
        AuditAction.EMPLOYEES_IMPORTED,
        AuditAction.JOIN_REQUEST_CONFIRMED,
        AuditAction.LOCATIONS_VIEWED,
        AuditAction.LOCATIONS_EXPORTED,
    ],
    AuditCategory.APPROVALS: [
        AuditAction.REQUEST_APPROVED,
        AuditAction.REQUEST_REJECTED,
        AuditAction.REQUEST_FORWARDED,
        AuditAction.APPROVAL_CHAIN_UPDATED,
        AuditAction.DELEGATION_SET,
        AuditAction.DELEGATION_ENDED,
    ],
    AuditCategory.PAYMENTS: [
        AuditAction.CLAIM_PAID,
        AuditAction.CLAIM_RETURNED,
        AuditAction.BANK_ACCOUNT_SAVED,
        AuditAction.PAYMENT_BATCH_CREATED,
        AuditAction.PAYMENT_BATCH_PAID,
        AuditAction.PAYMENT_BATCH_CANCELLED,
        AuditAction.ACCOUNT_MAPPING_UPDATED,
        AuditAction.VOUCHERS_EXPORTED,
        AuditAction.VOUCHERS_VOIDED,
        AuditAction.INVOICE_ISSUED,
        AuditAction.INVOICE_UPDATED,
    ],
    AuditCategory.ORDERS: [
        AuditAction.ORDER_SUBMITTED,
        AuditAction.ORDER_CHANGE_REQUESTED,
        AuditAction.ORDER_REFUND_REQUESTED,
        AuditAction.ORDER_WITHDRAWN,
        AuditAction.WAITLIST_CANCELLATION_REQUESTED,
    ],
    AuditCategory.INTEGRATIONS: [
        AuditAction.INTEGRATION_CONNECTED,
        AuditAction.INTEGRATION_UPDATED,
        AuditAction.INTEGRATION_DISCONNECTED,
    ],
}
CATEGORY_BY_ACTION = {
    action: category for category, actions in ACTIONS_BY_CATEGORY.items() for action in actions
}
