import { type ComponentType, createContext, type Ref, use } from 'react';

import type { Coordinates } from '@/api/schema';

import type { Region } from './map-region';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Dates are calendar dates in the form YYYY-MM-DD. The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onSelect(date: string): void;
  onClose(): void;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  label: string;
  accessibilityLabel: string;
  isSelected?: boolean;
}

/** The map fills its parent and frames all markers. */
export interface MapProps {
  markers: MapMarker[];
  /** Framed instead if there is no marker. */
  centre?: Coordinates;
  isInMainland: boolean;
  onSelectMarker?(id: string): void;
  /** For a map with one marker. Called with the point that the user tapped or dragged it to. */
  onMoveMarker?(coordinates: Coordinates): void;
  /** Called with the visible region after a pan or a zoom has ended. */
  onChangeRegion?(region: Region): void;
  /** Called if the map does not load, as on an Android phone without Google Play services. */
  onUnavailable(): void;
}

export interface MapDestination {
  name: string;
  coordinates: Coordinates;
  isInMainland: boolean;
}

export interface PickedFile {
  name: string;
  /** What `FormData` uploads. React Native takes a reference to a file where a browser takes a `Blob`. */
  formValue: Blob;
}

export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface RemoteFile extends Omit<DownloadedFile, 'bytes'> {
  url: string;
  headers: Record<string, string>;
}

export interface LocationFailure {
  /** `blocked` is a denial that only the phone's settings can reverse. */
  status: 'denied' | 'blocked' | 'unavailable';
}

export type LocationResult = LocationFailure | { status: 'found'; coordinates: Coordinates };

/** `blocked` is a denial that only the phone's settings can reverse. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface CameraHandle {
  /** Resolves to a resized JPEG. Call it after `onReady`. */
  takePhoto(): Promise<PickedFile>;
}

/** The preview fills its parent. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  /** Called repeatedly while a QR code is in view. */
  onScanCode(text: string): void;
  onUnavailable(): void;
}

export interface DeviceCamera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
}

/** The phone's features. An entry point passes them to `App`. */
export interface Device {
  secureStorage: SecureStorage;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null if the build has no map. */
  Map: ComponentType<MapProps> | null;
  /** Reports the current state, then each change. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Reports the path of the link that opened the app, then of each later link. */
  subscribeToLinks(listener: (path: string) => void): Unsubscribe;
  /** Prompts for the foreground permission if necessary. */
  getCurrentLocation(): Promise<LocationResult>;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: DownloadedFile): Promise<void>;
  /** Downloads to disk and then shares, for a file that may not fit in memory. Rejects unless the status is 2xx. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Offers files of every type, since phones know no type for OFD. Resolves to none if the user cancels. */
  pickDocuments(): Promise<PickedFile[]>;
  /** Resolves to resized JPEGs from the photo library, or to none if the user cancels. */
  pickPhotos(): Promise<PickedFile[]>;
  camera: DeviceCamera;
  /** Opens a `tel:` or `mailto:` address in the phone's own app. */
  openUrl(url: string): Promise<void>;
  /** Shows `destination` in the phone's map app. Rejects if the phone has none. */
  openMap(destination: MapDestination): Promise<void>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}
