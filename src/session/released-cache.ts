/** Version 0.1.0 of the app cached responses that lack the fields added since. This module supplies them. */
import type { CitySummary, CompanySummary, Permission, Person, Role, TripView } from '@/api/schema';

type CachedObject = Record<string, unknown>;

/** What the roles of 0.1.0 may do, until the account is fetched again. */
const PERMISSIONS_BY_ROLE: Partial<Record<Role, Permission[]>> = {
  approver: ['decide_requests', 'view_reports'],
  agent: ['answer_tickets'],
  admin: [
    'decide_requests',
    'view_reports',
    'view_company_travel',
    'manage_finance',
    'manage_orders',
    'manage_company',
    'answer_tickets',
  ],
};

/** Each key is a field that, in the cache of 0.1.0, only one type of object has. */
const ADDED_FIELDS_BY_MARKER: Record<string, (cached: CachedObject) => CachedObject> = {
  // Account
  invitations: () => ({ declining_company_name: null, former_company_name: null }),
  // Profile
  company: ({ role, company, approver }) => ({
    permissions: PERMISSIONS_BY_ROLE[role as Role] ?? [],
    invoice_title: { name: (company as CompanySummary).name, credit_code: '' },
    approver: approver && { ...approver, is_in_effect: true },
    employee_number: '',
    mobile: '',
    grade: null,
    legal_entity: null,
    is_invitation_undeliverable: false,
  }),
  // Home
  upcoming_trips: ({ upcoming_trips: trips }) => ({
    has_trips: (trips as TripView[]).length > 0,
    disruptions: [],
    live_ride: null,
    tonights_stay: null,
    unsubmitted_claim: null,
  }),
  // OrderView
  linked_order_id: ({ id }) => ({
    booking_id: id,
    approval_id: null,
    guest_id: null,
    guest_name: null,
    shared_room_id: null,
    transfer_city_id: null,
  }),
  // OrderDetail
  ledger_entries: () => ({ document: null, is_approval_shared: false, roommate_name: null }),
  // ApprovalProgress
  assignees: ({ assignees }) => ({
    assignees: (assignees as Person[]).map((person) => ({ ...person, on_behalf_of: null })),
    steps: [],
    step_index: null,
    earlier_rejection: null,
  }),
  // Verdict
  violations: () => ({ fees_fen: 0, flight_context: null }),
  // PolicyLimit
  max_cabin: () => ({
    policy_name: '',
    max_total_fen: null,
    max_above_lowest_fen: null,
    min_advance_days: null,
  }),
  // Hotel
  star_count: () => ({ phone: null, photo_urls: [], review_count: null }),
  // CarDetails
  drop_off: ({ pickup, drop_off: dropOff }) => ({
    pickup: { ...(pickup as object), address: '', is_approximate: false },
    drop_off: { ...(dropOff as object), address: '', is_approximate: false },
    pickup_time: null,
    flight_number: null,
  }),
  // Driver
  plate: () => ({ phone: null }),
  // TripView
  destinations: () => ({ legs: [] }),
  // TripDetail
  can_edit: () => ({ change: null, can_change: false }),
  // RouteGap
  destination: ({ origin, destination }) => ({
    flight_route: {
      origin_city_id: (origin as CitySummary).id,
      destination_city_id: (destination as CitySummary).id,
    },
    has_rail_route: true,
  }),
};

/** A `JSON.parse` reviver. */
export function addMissingFields(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  for (const [marker, getAddedFields] of Object.entries(ADDED_FIELDS_BY_MARKER)) {
    if (marker in value) Object.assign(value, getAddedFields(value as CachedObject));
  }
  return value;
}
