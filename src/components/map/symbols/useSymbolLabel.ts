import { useTranslation } from 'react-i18next';

import type { SymbolAppearance } from '../scene';

/** Returns a function that gives a symbol's accessible name. */
export function useSymbolLabel(): (appearance: SymbolAppearance) => string {
  const { t } = useTranslation('map');

  return function getSymbolLabel(appearance) {
    switch (appearance.type) {
      case 'label':
        return appearance.text;
      case 'marker':
        return t(`symbols.marker.${appearance.kind}`);
      case 'cluster':
        return t('symbols.cluster', { count: appearance.count });
      case 'vertex':
        return t('symbols.vertex', { number: appearance.number });
      default:
        return t(`symbols.${appearance.type}`);
    }
  };
}
