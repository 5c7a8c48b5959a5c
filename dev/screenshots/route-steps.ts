import { randomUUID } from 'node:crypto';

import { getToday } from '@/lib/dates';
import type { Routes, SignInParamList, TabParamList } from '@/navigation/routes';

import type { SceneContext } from './scene';
import { chooseFromPicker } from './search-steps';
import {
  addTravellerDetails,
  bookFlight,
  createCompany,
  createMember,
  createTrip,
  decideApproval,
  type Member,
  TRAVEL_DATE,
} from '../factories/common';
import { createGradePolicy } from '../factories/policy';
import { advancePastTravelDate, createTicket, rateOrder } from '../factories/support';

export type RouteName = keyof (SignInParamList & TabParamList & Routes);

type Action = (context: SceneContext, admin: Member) => Promise<unknown>;
/** An action, or the name of a control to press. */
type Step = Action | string | RegExp;

/** The id in a link need not exist, since its request never reaches the server. */
const ANY_ID = randomUUID();

const openHome: Action = ({ openApp }, admin) => openApp(admin);

const holdRequests: Action = async ({ traffic, waitUntilSettled }) => {
  await waitUntilSettled();
  await traffic.holdRequests();
};

const createOrder: Action = async (_context, admin) => {
  await addTravellerDetails(admin);
  return bookFlight(admin);
};

const openNewOrder: Action = async ({ openApp }, admin) => {
  await addTravellerDetails(admin);
  await openApp(admin, `orders/${(await bookFlight(admin)).id}`);
};

const openApprovedTrip: Action = async ({ server, openApp, page }) => {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip);
  await openApp(traveller, `trips/${trip.id}`);
  await page.getByText('Change trip').waitFor();
};

const createRating: Action = async ({ server }, admin) => {
  await addTravellerDetails(admin);
  const order = await bookFlight(admin);
  await advancePastTravelDate(server);
  await rateOrder(admin, order, 4);
};

/** Support links to the full list once there are more tickets than it shows. */
const createTickets: Action = (_context, admin) =>
  Promise.all(Array.from({ length: 4 }, () => createTicket(admin)));

/** Lets the order be placed, and holds the requests of the screen that follows. */
const pressBook: Action = async ({ page, press }) => {
  await page.route('**/bookings', (route) => route.continue());
  await press(/^Book$/);
};

function openLink(path: string): Step[] {
  return [({ traffic }) => traffic.holdRequests(), ({ openApp }, admin) => openApp(admin, path)];
}

/** Follows `steps` from Home, and holds requests before the last one. */
function followFromHome(...steps: Step[]): Step[] {
  const waitForHome: Action = ({ page }) => page.getByRole('tablist').waitFor();
  return [openHome, waitForHome, ...steps.slice(0, -1), holdRequests, ...steps.slice(-1)];
}

function followFromConsole(...steps: Step[]): Step[] {
  return followFromHome('Profile', 'Admin console', ...steps);
}

function chooseOption(label: string, name: string): Action {
  return (context) => chooseFromPicker(context, label, name);
}

/** Like `chooseOption`, but leaves the press on the option to a later step. */
function findOption(label: string, name: string): Action {
  return async ({ page, press }) => {
    await press(new RegExp(`^${label}:`));
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('dialog').getByText(name).first().waitFor();
  };
}

const OPEN_SIGN_IN: Step[] = [({ openApp }) => openApp()];
const SEARCH_FLIGHTS = [
  /^Flight$/,
  chooseOption('From', 'Beijing'),
  chooseOption('To', 'Shanghai'),
  'Search flights',
];
const SEARCH_HOTELS = [/^Hotel$/, chooseOption('City', 'Shanghai'), 'Search hotels'];
const SEARCH_TRAINS = [
  /^Train$/,
  chooseOption('From', 'Yangzhou'),
  chooseOption('To', 'Luoyang'),
  'Search trains',
];
const FLIGHT_FARE = /¥620/;
const REPORTS_ROW = 'Spend, savings and compliance';
const EMPLOYEES_ROW = 'Roles, approvers and departments';

/** How the admin of a new company reaches each route, with the route's own requests held. */
export const ROUTE_STEPS: Record<RouteName, Step[]> = {
  Email: OPEN_SIGN_IN,
  Code: [...OPEN_SIGN_IN, ({ page }) => page.getByLabel('Work e-mail').fill('li@newco.example'), 'Send code'],

  // The document's title names no route until the first navigation.
  Home: [...openLink(''), 'Profile', 'Home'],
  Trips: [...openLink(''), /^\W*Trips$/],
  Orders: [...openLink(''), /^\W*Orders$/],
  Expenses: [...openLink(''), 'Expenses'],
  Profile: [...openLink(''), 'Profile'],

  FlightSearch: followFromHome(/^Flight$/),
  FlightResults: followFromHome(...SEARCH_FLIGHTS),
  HotelSearch: followFromHome(/^Hotel$/),
  HotelResults: followFromHome(...SEARCH_HOTELS),
  // The route shares the results' query, so it loads only for other dates.
  HotelDetail: followFromHome(
    ...SEARCH_HOTELS,
    /¥\d/,
    /^Check-out:/,
    ({ page }) => page.getByLabel('YYYY-MM-DD').fill(TRAVEL_DATE),
    'Done',
  ),
  TrainSearch: followFromHome(/^Train$/),
  TrainResults: followFromHome(...SEARCH_TRAINS),
  RideSearch: followFromHome(
    /^Car$/,
    chooseOption('Pickup', 'Shanghai Hongqiao Airport'),
    findOption('Drop-off', 'Lujiazui'),
    /^Lujiazui/,
  ),
  MealSearch: followFromHome(/^Meal$/, findOption('Near', 'Lujiazui'), /^Lujiazui/),

  Checkout: followFromHome(...SEARCH_FLIGHTS, FLIGHT_FARE),
  GuestForm: followFromHome(/^Flight$/, /^Travellers:/, 'Add a guest'),
  Arrangers: followFromHome('Profile', 'Arrangers'),
  OrderConfirmation: [
    (_context, admin) => addTravellerDetails(admin),
    ...followFromHome(...SEARCH_FLIGHTS, FLIGHT_FARE, pressBook),
  ],
  OrderDetail: openLink(`orders/${ANY_ID}`),
  OrderChange: [openNewOrder, /^Change$/, holdRequests, FLIGHT_FARE],

  TripForm: followFromHome(/^\W*Trips$/, 'New trip'),
  TripDetail: openLink(`trips/${ANY_ID}`),
  TripChange: [openApprovedTrip, holdRequests, 'Change trip'],
  TripProposal: [openApprovedTrip, holdRequests, 'Book the whole trip'],
  ClaimForm: followFromHome('Expenses', 'New claim'),
  ReceiptInbox: openLink('receipts'),
  ExpenseCategories: followFromConsole('Expense categories'),
  ExchangeRates: followFromConsole('Exchange rates'),
  ClaimDetail: openLink(`expenses/${ANY_ID}`),
  Reports: followFromConsole(REPORTS_ROW),
  CustomReport: followFromConsole(REPORTS_ROW, 'Customise a report'),
  SavedReports: followFromConsole(REPORTS_ROW, 'Saved reports'),
  ReportOrders: [createOrder, ...followFromConsole(REPORTS_ROW, 'Customise a report', 'All orders')],

  Approvals: followFromHome('Profile', 'Approvals'),
  Delegation: followFromHome('Profile', 'Approvals', 'Delegate while away'),
  ApprovalChains: followFromConsole('Approval chains'),
  ApprovalChainEditor: followFromConsole('Approval chains', /Trip request/),
  ApprovalDetail: openLink(`approvals/${ANY_ID}`),
  Notifications: followFromHome('Notifications'),
  Points: followFromHome('Profile', /Points$|Points\W+$/),
  TravellerDetails: followFromHome('Profile', 'Traveller details'),
  DocumentForm: followFromHome('Profile', 'Traveller details', 'Add a document'),
  TravelPolicy: followFromHome('Profile', 'My travel policy'),

  Support: followFromHome('Profile', 'Help and support'),
  Tickets: [createTickets, ...followFromHome('Profile', 'Help and support', 'See all')],
  TicketForm: followFromHome('Profile', 'Help and support', 'New ticket'),
  TicketThread: openLink(`tickets/${ANY_ID}`),
  SupportInbox: followFromHome('Profile', 'Support inbox'),

  AdminConsole: followFromConsole(),
  TravellerLocator: followFromConsole('Who is where', findOption('City', 'Shanghai'), /^Shanghai/),
  AuditLog: followFromConsole('Audit log'),
  CompanyOrders: followFromConsole('Company orders'),
  BookForEmployee: [
    ({ server }, admin) => createMember(server, admin, { name: 'Zhang Wei' }),
    ...followFromConsole('Company orders', 'Book for an employee', 'zhang.wei@'),
  ],
  GradePolicyEditor: [
    (_context, admin) => createGradePolicy(admin, []),
    ...followFromConsole('Limits and trip requests', /Senior managers/),
  ],
  PolicyEditor: followFromConsole('Limits and trip requests'),
  CompanySettings: followFromConsole('Company and invite code'),
  Employees: openLink('admin/employees'),
  EmployeeEditor: followFromConsole(EMPLOYEES_ROW, 'Chen Jing'),
  Departments: followFromConsole(/^Departments:/),
  DepartmentEditor: followFromConsole(/^Departments:/, 'Add a department'),
  Grades: followFromConsole(/^Grades:/),
  LegalEntities: followFromConsole(/^Legal entities:/),
  NewEmployee: followFromConsole(EMPLOYEES_ROW, 'Add employee'),
  EmployeeImport: followFromConsole(EMPLOYEES_ROW, 'Import / export'),
  SupportSettings: followFromConsole('Support contacts'),
  SupplierRatings: followFromConsole('Supplier ratings'),
  SupplierRatingDetail: [createRating, ...followFromConsole('Supplier ratings', '1 rating')],
  CostCentres: openLink('admin/cost-centres'),
  Bills: followFromConsole('Bills and invoices'),
  BillDetail: openLink(`admin/bills/${getToday().slice(0, 7)}`),
  BillLines: [createOrder, ...followFromConsole('Bills and invoices', 'Preview', /^Flights:/)],
  BillingSettings: followFromConsole('Bills and invoices', 'Billing settings'),
  TicketBatches: followFromConsole('Paper tickets'),
  TicketBatchDetail: openLink(`admin/ticket-batches/${ANY_ID}`),
  OrphanedOrders: followFromConsole('Bookings to refund'),
  AccountMapping: followFromConsole(/^Account mapping:/),
  BankAccount: openLink('bank-account'),
  MonthEnd: openLink('admin/month-end'),
  PaymentBatch: openLink(`admin/payment-batches/${ANY_ID}`),
  Payouts: followFromConsole('Reimbursements'),
  Integrations: openLink('admin/integrations'),
  IntegrationDetail: openLink('admin/integrations/finance'),
  IntegrationEditor: followFromConsole('Office, finance and chat', 'Finance'),
  Agreements: followFromConsole(/^Agreement rates:/),
  AgreementEditor: followFromConsole(/^Agreement rates:/, 'Add an agreement'),
};
