import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useLiveUpdates } from '@/api/use-live-updates';
import { AdminConsoleScreen } from '@/features/admin/admin-console-screen';
import { AgreementEditorScreen } from '@/features/admin/agreement-editor-screen';
import { AgreementsScreen } from '@/features/admin/agreements-screen';
import { CompanySettingsScreen } from '@/features/admin/company-settings-screen';
import { CostCentresScreen } from '@/features/admin/cost-centres-screen';
import { EmployeeEditorScreen } from '@/features/admin/employee-editor-screen';
import { EmployeesScreen } from '@/features/admin/employees-screen';
import { PolicyEditorScreen } from '@/features/admin/policy-editor-screen';
import { ApprovalDetailScreen } from '@/features/approvals/approval-detail-screen';
import { ApprovalsScreen } from '@/features/approvals/approvals-screen';
import { useProfile } from '@/features/auth/profile-context';
import { useLanguageSync } from '@/features/auth/use-language-sync';
import { CheckoutScreen } from '@/features/checkout/checkout-screen';
import { OrderConfirmationScreen } from '@/features/checkout/order-confirmation-screen';
import { FlightResultsScreen } from '@/features/flights/flight-results-screen';
import { FlightSearchScreen } from '@/features/flights/flight-search-screen';
import { HotelDetailScreen } from '@/features/hotels/hotel-detail-screen';
import { HotelResultsScreen } from '@/features/hotels/hotel-results-screen';
import { HotelSearchScreen } from '@/features/hotels/hotel-search-screen';
import { NotificationsScreen } from '@/features/notifications/notifications-screen';
import { OrderChangeScreen } from '@/features/orders/order-change-screen';
import { OrderDetailScreen } from '@/features/orders/order-detail-screen';
import { PointsScreen } from '@/features/points/points-screen';
import { TravelPolicyScreen } from '@/features/policy/travel-policy-screen';
import { DocumentFormScreen } from '@/features/profile/document-form-screen';
import { TravellerDetailsScreen } from '@/features/profile/traveller-details-screen';
import { TripDetailScreen } from '@/features/trips/trip-detail-screen';
import { TripFormScreen } from '@/features/trips/trip-form-screen';

import { usePendingLink } from './links';
import type { MainParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<MainParamList>();

export function MainNavigator(): ReactNode {
  const { role } = useProfile();
  useLiveUpdates();
  useLanguageSync();
  usePendingLink();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FlightSearch" component={FlightSearchScreen} />
      <Stack.Screen name="FlightResults" component={FlightResultsScreen} />
      <Stack.Screen name="HotelSearch" component={HotelSearchScreen} />
      <Stack.Screen name="HotelResults" component={HotelResultsScreen} />
      <Stack.Screen name="HotelDetail" component={HotelDetailScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="OrderChange" component={OrderChangeScreen} />
      <Stack.Screen name="TripForm" component={TripFormScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="Approvals" component={ApprovalsScreen} />
      <Stack.Screen name="ApprovalDetail" component={ApprovalDetailScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Points" component={PointsScreen} />
      <Stack.Screen name="TravellerDetails" component={TravellerDetailsScreen} />
      <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
      <Stack.Screen name="TravelPolicy" component={TravelPolicyScreen} />

      {role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="AdminConsole" component={AdminConsoleScreen} />
          <Stack.Screen name="PolicyEditor" component={PolicyEditorScreen} />
          <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
          <Stack.Screen name="Employees" component={EmployeesScreen} />
          <Stack.Screen name="EmployeeEditor" component={EmployeeEditorScreen} />
          <Stack.Screen name="CostCentres" component={CostCentresScreen} />
          <Stack.Screen name="Agreements" component={AgreementsScreen} />
          <Stack.Screen name="AgreementEditor" component={AgreementEditorScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
