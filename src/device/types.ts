import type { ComponentType } from 'react';

import type { CalendarDate, Position } from '@common/types.ts';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** One SQLite connection. Only `createDatabase` calls it. */
export interface SqliteConnection {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<{ changedRowCount: number }>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Clock {
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

/** `blocked`: denied, and only the system settings can change it. */
export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'servicesDisabled' | 'denied' | 'blocked';

export interface LocationFix {
  point: Position;
  /** Null when the platform reports no usable accuracy. */
  accuracyM: number | null;
  timestampMs: number;
}

export interface LocationDevice {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
}

export type CameraAccess = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** An image in temporary storage. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface CameraDevice {
  getAccess(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
  /** Resolves to null when the user cancels. */
  takePhoto(): Promise<ImageFile | null>;
  pickPhoto(): Promise<ImageFile | null>;
  /** The photo that was being taken when Android killed the app, if any. */
  getPendingPhoto(): Promise<ImageFile | null>;
  /** Re-encodes `image` as JPEG at quality 0.7, with a long edge of at most 1,600 px. */
  compressPhoto(image: ImageFile): Promise<ImageFile>;
  /** Deletes the temporary file, which is a copy for a gallery photo. It never rejects. */
  deleteImage(image: ImageFile): Promise<void>;
}

/** Photo files in permanent storage, addressed by file name because the directory can move. */
export interface PhotoStorage {
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  hasFile(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  getUri(fileName: string): string;
  /** The value to append to a `FormData` to upload the file. */
  createUploadPart(fileName: string): Promise<Blob>;
}

/** A temporary file that is written in chunks, then handed to the user. */
export interface ExportFile {
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. It also resolves when the user cancels. */
  openShareSheet(): Promise<void>;
  /** Resolves to false when the user cancels the directory picker. */
  saveToDirectory(): Promise<boolean>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface DownloadSource {
  url: string;
  headers: Record<string, string>;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** The total is unknown, because the server streams its reply. */
  onProgress: (receivedByteCount: number) => void;
}

export interface DocumentDevice {
  createExportFile(fileName: string, mimeType: string): Promise<ExportFile>;
  /** Streams the reply to the file. Rejects on a status other than 2xx, a stall or a full disk. */
  downloadExportFile(
    fileName: string,
    mimeType: string,
    source: DownloadSource,
    options: DownloadOptions,
  ): Promise<ExportFile>;
  pickDocument(): Promise<PickedDocument | null>;
}

export type ConnectionType = 'none' | 'wifi' | 'cellular';

export interface NetworkDevice {
  getConnectionType(): Promise<ConnectionType>;
  watchConnectionType(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}

export interface TokenStorage {
  /** Resolves to null when the token is absent or unreadable. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface SystemDevice {
  createUuid(): string;
  /** The user's preferred BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  getAppVersion(): string;
  watchForeground(listener: () => void): Unsubscribe;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the page with the phone's location switch, where the platform allows it. */
  openLocationSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  shareLink(url: string): Promise<void>;
  playSuccessHaptic(): void;
  keepScreenAwake(): Unsubscribe;
}

/** The platform's calendar. It opens on mount; it then calls `onSelect` or `onDismiss`. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface Device {
  openSqlite(): Promise<SqliteConnection>;
  clock: Clock;
  location: LocationDevice;
  camera: CameraDevice;
  photoStorage: PhotoStorage;
  documents: DocumentDevice;
  network: NetworkDevice;
  tokenStorage: TokenStorage;
  system: SystemDevice;
  DatePicker: ComponentType<DatePickerProps>;
}
