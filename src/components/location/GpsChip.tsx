import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/base';
import type { FixState } from '@/domain/locationFix';
import { useFormatters } from '@/hooks/useFormatters';

import { useGpsStatus } from './useGpsStatus';

export function GpsChip({ fixState }: { fixState: FixState }): ReactElement {
  const { t } = useTranslation('location');
  const { formatDistance } = useFormatters();
  const { icon, tone, text } = useGpsStatus(fixState);
  const accuracyM = fixState.fix?.accuracyM;
  const fallbackLabel = t(fixState.fix ? 'unknownAccuracy' : 'searching');

  return (
    <View accessible aria-label={text}>
      <Badge
        icon={icon}
        tone={tone}
        label={accuracyM ? formatDistance(accuracyM) : fallbackLabel}
      />
    </View>
  );
}
