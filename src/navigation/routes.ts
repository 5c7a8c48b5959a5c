import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Cabin, ItemSelection, Permission, Person, TripForm } from '@/api/schema';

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

/** An employee, or a guest of the signed-in user. */
export interface Traveller extends Person {
  is_guest?: boolean;
}

export interface RouteLeg {
  type: 'flight' | 'train';
  query: FlightQuery | TrainQuery;
}

export interface Itinerary {
  legCount: number;
  isRoundTrip: boolean;
  /** What the user chose for the earlier legs. */
  chosenItems: ItemSelection[];
  /** The departure date of the previous leg. */
  minDate?: string;
  nextLegs: RouteLeg[];
}

/** The `booking` parameter, which each screen of a booking flow passes unchanged to the next. */
export interface Booking {
  /** Defaults to the signed-in user alone. */
  travellers?: Traveller[];
  /** In a hotel, every two travellers share one room. */
  sharesRoom?: boolean;
  /** Set while the legs of a round trip or a multi-city journey are chosen. */
  itinerary?: Itinerary;
  /** If set, choosing an offer quotes a change of that order instead of a new order. */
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

/** The main stack's routes. Each feature's `routes.ts` adds its own by module augmentation. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

/** React Navigation requires an index signature, which an interface lacks and a mapped type has implicitly. */
export type MainParamList = { [Name in keyof RouteParams]: RouteParams[Name] };

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;
export type ScreenProps<Name extends keyof MainParamList> = NativeStackScreenProps<MainParamList, Name>;

interface RouteDefinition {
  /** Called when the route first opens, so that startup does not evaluate the screen's modules. */
  load(): ComponentType;
  /** What a user needs to have the route. Without it, everyone has the route. */
  permission?: Permission;
  /** The pattern of the deep links and notifications that open the route. */
  path?: string;
}

export type Routes = Record<Exclude<keyof RouteParams, 'Tabs'>, RouteDefinition>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
