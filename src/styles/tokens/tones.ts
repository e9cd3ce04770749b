import type { RegistrationStatus } from '@/domain/registration';

export type Tone = 'success' | 'warning' | 'info' | 'neutral' | 'danger' | 'attention' | 'muted';

export type ToneColors = Record<Tone, { foreground: string; background: string }>;

export const lightTones: ToneColors = {
  success: { foreground: '#29722D', background: '#E7F2E7' },
  warning: { foreground: '#8A5A00', background: '#FFF3D6' },
  info: { foreground: '#1565C0', background: '#E3F0FC' },
  neutral: { foreground: '#455A64', background: '#ECEFF1' },
  danger: { foreground: '#B3261E', background: '#FDECEA' },
  attention: { foreground: '#7B3FA0', background: '#F3E9F8' },
  muted: { foreground: '#55635A', background: '#F0F2F0' },
};

export const darkTones: ToneColors = {
  success: { foreground: '#93D596', background: '#203823' },
  warning: { foreground: '#F2C565', background: '#3A2E10' },
  info: { foreground: '#94C5FA', background: '#152E4A' },
  neutral: { foreground: '#BCCBD3', background: '#283339' },
  danger: { foreground: '#FFB0A8', background: '#451C19' },
  attention: { foreground: '#D9B3F0', background: '#362347' },
  muted: { foreground: '#B2BFB5', background: '#29322B' },
};

export const STATUS_TONES: Record<RegistrationStatus, Tone> = {
  draft: 'muted',
  local: 'neutral',
  pending: 'warning',
  uploading: 'info',
  uploaded: 'success',
  error: 'danger',
  corrupt: 'attention',
};
