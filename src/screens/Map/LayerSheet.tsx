import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Note,
  Row,
  Section,
  SegmentedControl,
  Sheet,
  Text,
  useDialogs,
  useIsTextLarge,
} from '@/components/base';
import { getBoundaryPaint } from '@/components/map/paints';
import { MapSymbol } from '@/components/map/symbols/MapSymbol';
import { useMapLayer } from '@/components/map/useMapLayer';
import { REGISTRATION_STATUSES } from '@/domain/registration';
import { useDependencies } from '@/hooks/useDependencies';
import { useSettings, useUpdateSetting } from '@/hooks/useSettings';
import { createStyles, useTheme } from '@/styles';

const LAYERS = ['standard', 'satellite', 'grid'] as const;
const BOUNDARY_KINDS = ['site', 'project'] as const;
const EXAMPLE_CLUSTER_COUNT = 12;

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const width = useIsTextLarge() ? '100%' : '50%';
  return (
    <Row gap="sm" style={{ width }}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

function LayerChoice(): ReactElement {
  const { t } = useTranslation('map');
  const { showSaveFailure } = useDialogs();
  const { GoogleMap } = useDependencies();
  const { mapLayer } = useSettings();
  const { mutate: updateSetting } = useUpdateSetting();
  if (!GoogleMap) return <Note icon="grid" text={t('layers.gridOnly')} />;

  return (
    <>
      <SegmentedControl
        label={t('layers.label')}
        options={LAYERS.map((layer) => ({ value: layer, label: t(`layers.${layer}`) }))}
        value={mapLayer}
        onChange={(layer) => updateSetting({ mapLayer: layer }, { onError: showSaveFailure })}
      />
      <Note icon="grid" text={t('layers.hint')} />
    </>
  );
}

export function LayerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const theme = useTheme();
  const layer = useMapLayer();
  const styles = useStyles();

  return (
    <Sheet visible title={t('layers.title')} onClose={onClose}>
      <LayerChoice />
      <Section title={t('legend.statuses')}>
        <View style={styles.entries}>
          {REGISTRATION_STATUSES.map((status) => (
            <LegendEntry key={status} label={t(`common:status.${status}`)}>
              <MapSymbol appearance={{ type: 'marker', kind: status }} />
            </LegendEntry>
          ))}
        </View>
      </Section>
      <Section title={t('legend.other')}>
        <View style={styles.entries}>
          <LegendEntry label={t('legend.cluster')}>
            <MapSymbol appearance={{ type: 'cluster', count: EXAMPLE_CLUSTER_COUNT }} />
          </LegendEntry>
          <LegendEntry label={t('symbols.user')}>
            <MapSymbol appearance={{ type: 'user' }} />
          </LegendEntry>
          {BOUNDARY_KINDS.map((kind) => {
            const { strokeColor, strokeWidth, lineDashPattern } = getBoundaryPaint(theme, kind);
            const borderStyle = lineDashPattern && layer === 'grid' ? 'dashed' : 'solid';
            return (
              <LegendEntry key={kind} label={t(`legend.${kind}`)}>
                <View
                  style={[
                    styles.boundary,
                    { borderColor: strokeColor, borderWidth: strokeWidth, borderStyle },
                  ]}
                />
              </LegendEntry>
            );
          })}
        </View>
      </Section>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  symbol: { width: 46, minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
  boundary: { width: 28, height: 22, borderRadius: 4 },
}));
