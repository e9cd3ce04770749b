import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, useDialogs } from '@/components/base';
import { NEIGHBORHOOD_ZOOM } from '@/components/map/camera';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapPress, MapViewport } from '@/components/map/types';
import { SyncChip } from '@/components/sync/SyncChip';
import { canReceiveFixes } from '@/domain/locationFix';
import type { Registration } from '@/domain/registration';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useMapFeatures, useMapLookups } from '@/hooks/useMapQueries';
import { useProjects } from '@/hooks/useProjects';
import { createStyles } from '@/styles';

import { LayerSheet } from './LayerSheet';
import { MapNotice } from './MapNotice';
import { ScopePicker } from './ScopePicker';
import { listBoundaries } from './scopes';
import { resolvePress } from './pressOutcome';
import { RegistrationChoiceSheet } from './RegistrationChoiceSheet';
import { useHomeCamera } from './useHomeCamera';

type Panel = { type: 'layers' } | { type: 'choose'; registrationIds: string[] } | null;

/** The free height, in points, that the buttons need as a column. With less they form a row. */
const BUTTON_COLUMN_HEIGHT = 204;

export function MapScreen(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const lookups = useMapLookups();
  const [panel, setPanel] = useState<Panel>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [topHeight, setTopHeight] = useState(0);
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);

  const { access } = useLocationAccess();
  const { fix } = useLocationFix();
  const camera = useHomeCamera(fix?.point);
  const { data: features, isError, refetch } = useMapFeatures(viewport);
  const projects = useProjects();
  const boundaries = useMemo(() => listBoundaries(projects), [projects]);
  const isMapShort = viewport !== null && viewport.size.height < BUTTON_COLUMN_HEIGHT;

  function openRegistration({ id, status }: Pick<Registration, 'id' | 'status'>): void {
    setPanel(null);
    const route = status === 'draft' ? 'RegistrationFlow' : 'RegistrationDetail';
    navigation.navigate(route, { registrationId: id });
  }

  async function handlePress(press: MapPress): Promise<void> {
    if (!features || !viewport) return;
    try {
      const outcome = await resolvePress(lookups, press, features, viewport.zoom);
      if (outcome.type === 'open') openRegistration(outcome);
      if (outcome.type === 'choose') setPanel(outcome);
      if (outcome.type === 'zoom') camera.setTarget(outcome.target);
    } catch {
      showToast(t('common:loadFailed.title'), 'danger');
    }
  }

  function showUserPosition(): void {
    if (!canReceiveFixes(access)) return setIsNoticeDismissed(false);
    if (!fix) return showToast(t('findingPosition'), 'danger');
    camera.setTarget({ center: fix.point, zoom: Math.max(viewport?.zoom ?? 0, NEIGHBORHOOD_ZOOM) });
  }

  return (
    <View style={styles.screen}>
      {camera.target && (
        <View style={StyleSheet.absoluteFill} onTouchStart={camera.keepTarget}>
          <MapCanvas
            accessibilityLabel={t('homeMap')}
            cameraTarget={camera.target}
            padding={{ top: insets.top + topHeight, right: 0, bottom: 0, left: 0 }}
            boundaries={boundaries}
            shapes={features?.shapes}
            markers={features?.markers}
            clusters={features?.clusters}
            userPosition={fix}
            onPress={(press) => void handlePress(press)}
            onViewportChange={setViewport}
          />
        </View>
      )}
      <View
        style={[styles.top, { marginTop: insets.top }]}
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
      >
        <ScopePicker onShowTarget={camera.setTarget} />
        <SyncChip />
        <MapNotice
          hasLoadFailed={isError}
          isDismissed={isNoticeDismissed}
          onRetry={() => void refetch()}
          onDismiss={() => setIsNoticeDismissed(true)}
        />
      </View>
      <View style={[styles.buttons, isMapShort && styles.buttonRow]}>
        <IconButton
          variant="floating"
          icon="layers-outline"
          label={t('layers.title')}
          onPress={() => setPanel({ type: 'layers' })}
        />
        <IconButton
          variant="floating"
          icon={fix ? 'crosshairs-gps' : 'crosshairs'}
          label={t('showMyPosition')}
          onPress={showUserPosition}
        />
        <IconButton
          variant="primary"
          icon="plus"
          label={t('newRegistration')}
          onPress={() => navigation.navigate('RegistrationFlow')}
        />
      </View>
      {panel?.type === 'layers' && <LayerSheet onClose={() => setPanel(null)} />}
      {panel?.type === 'choose' && (
        <RegistrationChoiceSheet
          registrationIds={panel.registrationIds}
          onOpen={openRegistration}
          onClose={() => setPanel(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ map, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: map.background },
  top: {
    flexShrink: 1,
    marginBottom: sizes.floatingAction + spacing.xl,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttonRow: { flexDirection: 'row' },
}));
