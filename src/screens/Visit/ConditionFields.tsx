import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEATH_CAUSES } from '@common/types.ts';

import { Chip, Field, SegmentedControl } from '@/components/base';
import { formatChange } from '@/components/monitoring/formatChange';
import { SizeFields } from '@/components/SizeFields';
import { parseDiameter, parseHeight } from '@/domain/input/sizeInput';
import type { RemeasurementInput } from '@/domain/monitoring/remeasurementInput';
import type { Measurement } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

interface ConditionFieldsProps {
  input: RemeasurementInput;
  /** The measurement that the sizes are compared with. */
  previous: Measurement | undefined;
  showsErrors: boolean;
  onChange: (changes: Partial<RemeasurementInput>) => void;
}

/** Alive with sizes, or dead with a cause. */
export function ConditionFields({
  input,
  previous,
  showsErrors,
  onChange,
}: ConditionFieldsProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const styles = useStyles();
  const { formatDiameter, formatHeight, formatMonth } = useFormatters();
  const { alive, heightText, diameterText, deathCause, units } = input;

  function describeChange(
    size: number | null,
    previousSize: number | null | undefined,
    formatSize: (size: number) => string,
  ): string | undefined {
    if (!previous || !size || !previousSize) return undefined;
    const change = formatChange(size - previousSize, formatSize);
    return t('change', { change, month: formatMonth(previous.visitDate) });
  }

  const heightM = parseHeight(heightText, units).value;
  const diameterCm = parseDiameter(diameterText, units).value;

  return (
    <>
      <Field label={t('condition.label')}>
        <SegmentedControl
          label={t('condition.label')}
          value={alive}
          options={[
            { value: true, label: t('condition.alive'), icon: 'sprout' },
            { value: false, label: t('condition.dead'), icon: 'leaf-off' },
          ]}
          onChange={(value) => onChange({ alive: value })}
        />
      </Field>
      {alive ? (
        <SizeFields
          heightText={heightText}
          diameterText={diameterText}
          units={units}
          showsErrors={showsErrors}
          hints={{
            height: describeChange(heightM, previous?.heightM, formatHeight),
            diameter: describeChange(diameterCm, previous?.diameterCm, formatDiameter),
          }}
          onChange={onChange}
        />
      ) : (
        <Field
          label={t('cause.label')}
          error={showsErrors && !deathCause ? t('cause.required') : null}
        >
          <View style={styles.causes}>
            {DEATH_CAUSES.map((cause) => (
              <Chip
                key={cause}
                label={t(`cause.${cause}`)}
                selected={cause === deathCause}
                onPress={() => onChange({ deathCause: cause })}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}

// A chip's touch target already spaces the rows.
const useStyles = createStyles(({ spacing }) => ({
  causes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
