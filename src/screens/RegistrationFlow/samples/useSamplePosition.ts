import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ring } from '@common/types.ts';

import { useDialogs } from '@/components/base';
import { useWeakFixMessage } from '@/components/location/useWeakFixMessage';
import type { LocationFix } from '@/device/types';
import { isPointInRing } from '@/domain/geometry';
import type { FixState } from '@/domain/locationFix';

interface SamplePosition {
  isInside: boolean;
  /** Why the last capture was refused, for as long as that still holds. */
  errorText: string | null;
  /** Resolves to the current fix when a sample tree may stand there, otherwise to null. */
  captureFix: () => Promise<LocationFix | null>;
}

export function useSamplePosition(polygon: Ring, { quality, fix }: FixState): SamplePosition {
  const { t } = useTranslation(['register', 'location', 'common']);
  const { askConfirmation } = useDialogs();
  const getWeakFixMessage = useWeakFixMessage();
  const [wasRefused, setWasRefused] = useState(false);
  const isInside = fix !== null && isPointInRing(fix.point, polygon);

  async function captureFix(): Promise<LocationFix | null> {
    setWasRefused(!isInside);
    if (!isInside) return null;
    const isAccepted =
      quality === 'good' ||
      (await askConfirmation({
        title: t('location:weakFix.title'),
        message: getWeakFixMessage(fix),
        confirmLabel: t('location:weakFix.accept'),
        cancelLabel: t('common:actions.retry'),
      }));
    return isAccepted ? fix : null;
  }

  const errorText = t(fix ? 'samples.errors.outside' : 'samples.errors.noFix');
  return { isInside, errorText: wasRefused && !isInside ? errorText : null, captureFix };
}
