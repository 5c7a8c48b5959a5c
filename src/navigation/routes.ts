import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type {
  Cabin,
  DocumentType,
  IntegrationSystem,
  LocalizedText,
  operations,
  ReportDefinition,
  SavedReportView,
  TravelType,
  TripForm,
} from '@/api/schema';

export type SignInParamList = {
  Email: undefined;
  Code: { email: string };
};

export type TabParamList = {
  Home: undefined;
  Trips: undefined;
  Orders: undefined;
  Expenses: undefined;
  Profile: undefined;
};

/** With `changeOrderId`, choosing an offer quotes a change of that order instead of a new order. */
export interface BookingPurpose {
  changeOrderId?: string;
}

export interface FlightQuery {
  origin_city_id: string;
  destination_city_id: string;
  departure_date: string;
  cabin: Cabin;
}

export interface HotelQuery {
  city_id: string;
  check_in_date: string;
  check_out_date: string;
}

/** A station limits the results to that station of its city. */
export interface TrainQuery {
  origin_city_id: string;
  destination_city_id: string;
  origin_station_id?: string;
  destination_station_id?: string;
  departure_date: string;
}

export type TripPrefill = Partial<
  Pick<TripForm, 'origin_city_id' | 'destination_city_ids' | 'start_date' | 'end_date'>
>;

export type BillLineFilter = NonNullable<operations['list_bill_lines']['parameters']['query']>;

export type ReportRowQuery = NonNullable<operations['export_report_orders']['parameters']['query']>;

export type MemberParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  FlightSearch: { prefill?: Partial<FlightQuery> } | undefined;
  FlightResults: BookingPurpose & { query: FlightQuery };
  HotelSearch: { prefill?: Partial<HotelQuery> } | undefined;
  HotelResults: BookingPurpose & { query: HotelQuery; districtId?: string };
  HotelDetail: BookingPurpose & { query: HotelQuery; hotelId: string };
  TrainSearch: { prefill?: Partial<TrainQuery> } | undefined;
  TrainResults: BookingPurpose & { query: TrainQuery };
  RideSearch: { cityId?: string } | undefined;
  MealSearch: { cityId?: string } | undefined;

  /** `paysExcess` is the traveller's choice for a meal above the cap. */
  Checkout: { offerId: string; paysExcess?: boolean };
  TransferCheckout: { transferId: string };
  OrderConfirmation: { orderId: string };
  OrderDetail: { orderId: string };
  OrderChange: { orderId: string; offerId: string };

  TripForm: { tripId?: string; prefill?: TripPrefill } | undefined;
  TripDetail: { tripId: string };

  ClaimForm: { claimId?: string; tripId?: string } | undefined;
  ClaimDetail: { claimId: string };
  Reports: undefined;
  /** Saving replaces `view` if it is given. */
  CustomReport: { definition: ReportDefinition; view?: SavedReportView };
  SavedReports: undefined;
  ReportOrders: { title: string; query: ReportRowQuery };

  Approvals: undefined;
  ApprovalDetail: { approvalId: string };
  Notifications: undefined;
  Points: undefined;

  TravellerDetails: undefined;
  DocumentForm: { type?: DocumentType } | undefined;
  TravelPolicy: undefined;

  Support: undefined;
  Tickets: undefined;
  TicketForm: { orderId?: string } | undefined;
  TicketThread: { ticketId: string };
  SupportInbox: undefined;
};

export type AdminParamList = {
  AdminConsole: undefined;
  AuditLog: undefined;
  CompanyOrders: undefined;
  BookForEmployee: { employeeId: string; name: string };
  PolicyEditor: undefined;
  CompanySettings: undefined;
  Employees: undefined;
  EmployeeEditor: { employeeId: string };
  NewEmployee: undefined;
  EmployeeImport: undefined;
  SupportSettings: undefined;
  SupplierRatings: undefined;
  SupplierRatingDetail: { supplierId: string; travelType: TravelType };
  CostCentres: undefined;
  Bills: undefined;
  BillDetail: { month: string };
  BillLines: { month: string; filter?: BillLineFilter; filterName?: LocalizedText };
  BillingSettings: undefined;
  TicketBatches: undefined;
  TicketBatchDetail: { batchId: string };
  OrphanedOrders: undefined;
  Payouts: undefined;
  Integrations: undefined;
  IntegrationDetail: { system: IntegrationSystem };
  IntegrationEditor: { system: IntegrationSystem };
  Agreements: undefined;
  AgreementEditor: { agreementId?: string } | undefined;
};

export type MainParamList = MemberParamList & AdminParamList;

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;
export type ScreenProps<Name extends keyof MainParamList> = NativeStackScreenProps<MainParamList, Name>;

export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof MainParamList]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MainParamList {}
  }
}
