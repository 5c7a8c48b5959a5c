import { ApprovalDetailScreen } from '@/features/approvals/approval-detail-screen';
import { ApprovalsScreen } from '@/features/approvals/approvals-screen';
import { CheckoutScreen } from '@/features/checkout/checkout-screen';
import { OrderConfirmationScreen } from '@/features/checkout/order-confirmation-screen';
import { ClaimDetailScreen } from '@/features/expenses/claim-detail-screen';
import { ClaimFormScreen } from '@/features/expenses/claim-form-screen';
import { FlightResultsScreen } from '@/features/flights/flight-results-screen';
import { FlightSearchScreen } from '@/features/flights/flight-search-screen';
import { HotelDetailScreen } from '@/features/hotels/hotel-detail-screen';
import { HotelResultsScreen } from '@/features/hotels/hotel-results-screen';
import { HotelSearchScreen } from '@/features/hotels/hotel-search-screen';
import { MealSearchScreen } from '@/features/meals/meal-search-screen';
import { NotificationsScreen } from '@/features/notifications/notifications-screen';
import { OrderChangeScreen } from '@/features/orders/order-change-screen';
import { OrderDetailScreen } from '@/features/orders/order-detail-screen';
import { PointsScreen } from '@/features/points/points-screen';
import { TravelPolicyScreen } from '@/features/policy/travel-policy-screen';
import { DocumentFormScreen } from '@/features/profile/document-form-screen';
import { TravellerDetailsScreen } from '@/features/profile/traveller-details-screen';
import { CustomReportScreen } from '@/features/reports/custom-report-screen';
import { ReportOrdersScreen } from '@/features/reports/report-orders-screen';
import { ReportsScreen } from '@/features/reports/reports-screen';
import { SavedReportsScreen } from '@/features/reports/saved-reports-screen';
import { RideSearchScreen } from '@/features/rides/ride-search-screen';
import { SupportInboxScreen } from '@/features/support/support-inbox-screen';
import { SupportScreen } from '@/features/support/support-screen';
import { TicketFormScreen } from '@/features/support/ticket-form-screen';
import { TicketThreadScreen } from '@/features/support/ticket-thread-screen';
import { TicketsScreen } from '@/features/support/tickets-screen';
import { TrainResultsScreen } from '@/features/trains/train-results-screen';
import { TrainSearchScreen } from '@/features/trains/train-search-screen';
import { TripDetailScreen } from '@/features/trips/trip-detail-screen';
import { TripFormScreen } from '@/features/trips/trip-form-screen';

import type { MemberParamList, ScreenMap } from './routes';

export const MEMBER_SCREENS: ScreenMap<Omit<MemberParamList, 'Tabs'>> = {
  ApprovalDetail: ApprovalDetailScreen,
  Approvals: ApprovalsScreen,
  Checkout: CheckoutScreen,
  ClaimDetail: ClaimDetailScreen,
  ClaimForm: ClaimFormScreen,
  CustomReport: CustomReportScreen,
  DocumentForm: DocumentFormScreen,
  FlightResults: FlightResultsScreen,
  FlightSearch: FlightSearchScreen,
  HotelDetail: HotelDetailScreen,
  HotelResults: HotelResultsScreen,
  HotelSearch: HotelSearchScreen,
  MealSearch: MealSearchScreen,
  Notifications: NotificationsScreen,
  OrderChange: OrderChangeScreen,
  OrderConfirmation: OrderConfirmationScreen,
  OrderDetail: OrderDetailScreen,
  Points: PointsScreen,
  ReportOrders: ReportOrdersScreen,
  Reports: ReportsScreen,
  RideSearch: RideSearchScreen,
  SavedReports: SavedReportsScreen,
  Support: SupportScreen,
  SupportInbox: SupportInboxScreen,
  TicketForm: TicketFormScreen,
  Tickets: TicketsScreen,
  TicketThread: TicketThreadScreen,
  TrainResults: TrainResultsScreen,
  TrainSearch: TrainSearchScreen,
  TransferCheckout: CheckoutScreen,
  TravelPolicy: TravelPolicyScreen,
  TravellerDetails: TravellerDetailsScreen,
  TripDetail: TripDetailScreen,
  TripForm: TripFormScreen,
};
