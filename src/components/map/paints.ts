import { STATUS_TONES, type Theme, type Tone } from '@/styles';

import type { MapBoundary, MarkerKind } from './types';

/** The prop names are those of react-native-maps. Only the grid draws dashes. */
export interface Paint {
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
  lineDashPattern?: number[];
}

const MARKER_TONES: Record<MarkerKind, Tone> = {
  ...STATUS_TONES,
  new: 'success',
  alive: 'success',
  dead: 'danger',
  suggested: 'info',
};

/** `color` is `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getMarkerColor({ tones }: Theme, kind: MarkerKind): string {
  return tones[MARKER_TONES[kind]].foreground;
}

export function getShapePaint(theme: Theme, kind: MarkerKind): Paint {
  const strokeColor = getMarkerColor(theme, kind);
  return { strokeColor, strokeWidth: 2.5, fillColor: applyOpacity(strokeColor, 0.24) };
}

export function getBoundaryPaint({ map, colors }: Theme, kind: MapBoundary['kind']): Paint {
  const isSite = kind === 'site';
  return {
    strokeColor: applyOpacity(map.boundary, isSite ? 1 : 0.55),
    strokeWidth: isSite ? 1.5 : 2,
    fillColor: applyOpacity(colors.card, isSite ? 0.35 : 0),
    lineDashPattern: isSite ? [7, 5] : undefined,
  };
}

export function getOutlinePaint({ colors }: Theme): Paint {
  return {
    strokeColor: colors.primary,
    strokeWidth: 3,
    fillColor: applyOpacity(colors.primary, 0.2),
  };
}

export function getGuidePaint(theme: Theme): Paint {
  return { ...getOutlinePaint(theme), strokeWidth: 1.5, lineDashPattern: [6, 6] };
}

export function getAccuracyColor({ map }: Theme): string {
  return applyOpacity(map.userPosition, 0.16);
}
