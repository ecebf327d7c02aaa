import type { ComponentType } from "react";

import type { Backend } from "@/helpers/firebase/types";
import type { CalendarDate, Coordinates } from "@gharsa/domain";

export type Unsubscribe = () => void;

export type PermissionState = "undetermined" | "granted" | "denied";

export interface Clock {
  getNow(): number;
  /** The phone's current IANA time zone. */
  getTimeZone(): string;
}

export interface NetworkService {
  /** Calls `listener` with the current state, and then at every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type LocationResult =
  | { status: "found"; coordinates: Coordinates }
  | { status: "denied" | "unavailable" };

export interface LocationService {
  /** Requests the permission if necessary, then reads a coarse position. */
  requestLocation(): Promise<LocationResult>;
}

export interface DailyReminderOptions {
  /** The zone in which each reminder fires at 08:00. */
  timeZone: string;
  /** The channel's name in Android's notification settings. */
  channelName: string;
}

/** The one grouped notification of a morning. */
export interface DueReminder {
  date: CalendarDate;
  title: string;
  body: string;
}

export interface PushService {
  getPermission(): Promise<PermissionState>;
  /** Requests the notification permission. */
  register(): Promise<PermissionState>;
  /** Replaces all scheduled reminders with `dueList`. */
  schedule(
    dailyAt8: DailyReminderOptions,
    dueList: DueReminder[]
  ): Promise<void>;
  cancel(): Promise<void>;
  subscribeToPress(listener: () => void): Unsubscribe;
}

export type LayoutDirection = "ltr" | "rtl";

export interface LayoutDirectionService {
  /** Whether `left` means the right edge of a right-to-left `Text`. */
  swapsLeftAndRight: boolean;
  getDirection(): LayoutDirection;
  /** On a phone, a change of direction reloads the app. */
  setDirection(direction: LayoutDirection): Promise<void>;
}

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type OpenSqlConnection = (fileName: string) => Promise<SqlConnection>;

/** An encoded image. React Native's `Blob` cannot hold binary data. */
export interface MediaFile {
  base64: string;
}

export interface MediaStore {
  /** Rejects with a `BackendError`. `url` is what documents store. */
  upload(file: MediaFile): Promise<{ url: string }>;
  remove(url: string): Promise<void>;
  /** The address from which an image component loads a stored `url`. */
  resolveUri(url: string, size: "full" | "thumbnail"): string;
}

/** Durable storage for photos that wait for their upload. */
export interface PhotoFileStore {
  /** Copies the temporary file at `sourceUri` and returns its new name. */
  saveFile(sourceUri: string): Promise<string>;
  readFile(fileName: string): Promise<MediaFile>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  resolveUri(fileName: string): string;
}

/** An upright JPEG within the upload limits, without EXIF, in a cache file. */
export interface CapturedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoCaptureService {
  /** "undetermined" while the system can still show its prompt. */
  getCameraPermission(): Promise<PermissionState>;
  requestCameraPermission(): Promise<PermissionState>;
  /** The system's picker needs no permission, so none is ever requested. */
  isGalleryDenied(): Promise<boolean>;
  /** Returns the URIs of the originals; none if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns, once, a selection during which Android destroyed the activity. */
  recoverPickedPhotos(): Promise<string[]>;
  compressPhoto(sourceUri: string): Promise<CapturedPhoto>;
  readPhoto(photo: CapturedPhoto): Promise<MediaFile>;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  /** `value` and the limits are instants, displayed in `timeZone`. */
  value: number;
  minimumValue?: number;
  maximumValue?: number;
  timeZone: string;
  onConfirm: (value: number) => void;
  onDismiss: () => void;
}

export interface JsonFile {
  fileName: string;
  json: string;
}

/** The capabilities that need a phone's native modules. */
export interface DeviceServices {
  layoutDirection: LayoutDirectionService;
  location: LocationService;
  /** Opens the app's page in the phone's Settings. */
  openSettings: () => Promise<void>;
  photoCapture: PhotoCaptureService;
  photoFiles: PhotoFileStore;
  push: PushService;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<unknown>;
  /** Offers `file` in the system's share sheet. */
  shareJsonFile: (file: JsonFile) => Promise<void>;
  /** Deletes the last shared file and the downloaded images. */
  deleteCachedFiles: () => Promise<void>;
  /** Resolves once a sheet that has just been closed is off the screen. */
  waitForModalDismissal: () => Promise<void>;
  /** Presents itself when it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything outside the JavaScript process. An entry point supplies it. */
export interface Services extends DeviceServices {
  appVersion: string;
  backend: Backend;
  clock: Clock;
  createUuid: () => string;
  /** The file must have no open connection. */
  deleteSqlFile: (fileName: string) => Promise<void>;
  media: MediaStore;
  network: NetworkService;
  openSqlConnection: OpenSqlConnection;
}
