import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput } from 'react-native';

import { DIAMETER_RANGE_CM, HEIGHT_RANGE_M } from '@common/limits.ts';

import { Row } from '@/components/base';
import { DecimalField } from '@/components/DecimalField';
import { parseDecimal, type ParseResult } from '@/domain/input/numberParsing';
import { parseDiameter, parseHeight } from '@/domain/input/sizeInput';
import { DIAMETER_UNITS, HEIGHT_UNITS, toDisplayValue, type Units } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

type SizeName = 'height' | 'diameter';

interface SizeFieldsProps {
  heightText: string;
  diameterText: string;
  /** The units in which the text was typed. */
  units: Units;
  onChange: (changes: { heightText?: string; diameterText?: string }) => void;
  /** True after a save attempt: half-typed text such as "0," is not an error yet. */
  showsErrors: boolean;
  /** Replace the "Saved as" hints. */
  hints?: Partial<Record<SizeName, string>>;
}

/** At the default text size. Larger text stacks the two fields. */
const MIN_FIELD_WIDTH = 130;

const SIZES = {
  height: { parse: parseHeight, displayUnits: HEIGHT_UNITS, range: HEIGHT_RANGE_M },
  diameter: { parse: parseDiameter, displayUnits: DIAMETER_UNITS, range: DIAMETER_RANGE_CM },
};

/** The text is never rewritten while the user types; a hint shows the rounded value instead. */
export function SizeFields({
  heightText,
  diameterText,
  units,
  onChange,
  showsErrors,
  hints,
}: SizeFieldsProps): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const diameterInput = useRef<TextInput>(null);

  function buildFieldProps(name: SizeName, text: string) {
    const { parse, displayUnits, range } = SIZES[name];
    const unit = displayUnits[units];
    const unitLabel = t(`common:units.${unit.symbol}`);
    const result: ParseResult = parse(text, units);
    const formatSize = (size: number) => `${formatNumber(size, unit.decimals)}\u00a0${unitLabel}`;
    const savedSize = result.value === null ? null : toDisplayValue(result.value, unit);
    const isRounded = savedSize !== null && savedSize !== parseDecimal(text).value;
    const limits = {
      min: formatSize(Math.max(toDisplayValue(range.min, unit), 10 ** -unit.decimals)),
      max: formatSize(toDisplayValue(range.max, unit)),
    };
    return {
      label: t(`size.${name}`),
      unit: unitLabel,
      value: text,
      hint:
        hints?.[name] ??
        (isRounded ? t('size.savedAs', { size: formatSize(savedSize) }) : undefined),
      hintTone: hints?.[name] ? ('primary' as const) : undefined,
      error: showsErrors && result.error ? t(`size.errors.${result.error}`, limits) : null,
      inputMode: 'decimal' as const,
      style: { flex: 1, minWidth: MIN_FIELD_WIDTH * fontScale },
    };
  }

  return (
    <Row gap="md" wrap style={styles.row}>
      <DecimalField
        {...buildFieldProps('height', heightText)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => diameterInput.current?.focus()}
        onChangeText={(text) => onChange({ heightText: text })}
      />
      <DecimalField
        {...buildFieldProps('diameter', diameterText)}
        ref={diameterInput}
        returnKeyType="done"
        onChangeText={(text) => onChange({ diameterText: text })}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({ row: { alignItems: 'flex-start' } }));
