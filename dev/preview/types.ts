import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { Position } from '@common/types.ts';

import type { Dependencies } from '@/dependencies';
import type { CameraAccess, ConnectionType, LocationAccess } from '@/device/types';
import type { Language } from '@/domain/settings';
import type { RootStackParamList } from '@/navigation/types';

/** The simulated conditions. They survive a reload. */
export interface PreviewControls {
  point: Position;
  accuracyM: number | null;
  hasSignal: boolean;
  isWalking: boolean;
  locationAccess: LocationAccess;
  cameraAccess: CameraAccess;
  connectionType: ConnectionType;
  isDiskFull: boolean;
}

/** A phone's storage. Files are base64 text. */
export interface StorageSnapshot {
  database: string;
  photos: Record<string, string>;
  token: string | null;
}

/** Set by Playwright before the page loads. */
export interface PreviewOptions {
  apiBaseUrl: string;
  /** Added to the browser's time. */
  clockOffsetMs?: number;
  languageTags: string[];
  /** The phone's text size setting, where 2 is 200%. */
  fontScale?: number;
  /** The controls and the storage of the first load. A reload keeps what has changed since. */
  initialControls?: Partial<PreviewControls>;
  initialStorage?: StorageSnapshot;
}

export interface PreviewHandle {
  dependencies: Dependencies;
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>;
  setControls(changes: Partial<PreviewControls>): void;
  /** Changes only the cached settings, so it also works while the database is blocked. */
  setLanguage(language: Language): void;
  /** Resolves when every commit so far would survive a reload. */
  flushStorage(): Promise<void>;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** Set once the app's dependencies exist. */
    preview: PreviewHandle;
    /** Defined by public/sqlite/sqlite3.js. */
    sqlite3InitModule(): Promise<Sqlite3Static>;
  }
}
