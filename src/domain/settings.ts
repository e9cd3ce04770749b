import type { Units } from './units';

export const LANGUAGES = ['en', 'es', 'fr', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  units: Units;
  /** Restricts automatic uploads to Wi-Fi. */
  wifiOnly: boolean;
  /** Null follows the phone's language. */
  language: Language | null;
  mapLayer: 'standard' | 'satellite' | 'grid';
  hasSeenIntroduction: boolean;
  /** Shows field keys and default values in the form builder. */
  isAdvancedFormMode: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  wifiOnly: false,
  language: null,
  mapLayer: 'standard',
  hasSeenIntroduction: false,
  isAdvancedFormMode: false,
};
