import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import type { Position, Ring } from '@common/types.ts';

import { BottomPanel, Button, useBackButton } from '@/components/base';
import { WeakFixPanel } from '@/components/location/WeakFixPanel';
import { findZoomInTarget, isTooFarOut } from '@/components/map/camera';
import { CoordinateSheet } from '@/components/map/CoordinateSheet';
import type { MapPress } from '@/components/map/types';
import { applyOutlineEdit, findOutlineProblem } from '@/domain/outline/outline';
import type { Site } from '@/domain/project';
import { useDependencies } from '@/hooks/useDependencies';
import { useLocationFix } from '@/hooks/useLocationFix';
import { createStyles } from '@/styles';

import { GpsCaptureButton } from './GpsCaptureButton';
import { OutlineHeader } from './OutlineHeader';
import { getProblemPoint, OutlineMap } from './OutlineMap';
import { OutlinePanel } from './OutlinePanel';
import { OutlineToolbar } from './OutlineToolbar';
import { getPressAction } from './pressActions';
import { useOutlineCamera } from './useOutlineCamera';
import { useOutlineEditor, type OutlineEditorOptions } from './useOutlineEditor';
import { useWalkRecording } from './useWalkRecording';
import { VertexPanel } from './VertexPanel';

interface PolygonStepProps extends OutlineEditorOptions {
  onSite: boolean;
  site?: Site | null;
  /** Called only with a polygon that passes every rule. */
  onSave: (vertices: Ring) => void;
  onBack: () => void;
}

/** The prompt that temporarily replaces the default panel. */
type Prompt = 'weakFix' | 'coordinates' | 'crosshair' | null;

export function PolygonStep(props: PolygonStepProps): ReactElement {
  const { onSite, site, sampleTrees } = props;
  const { t } = useTranslation('polygon');
  const { system } = useDependencies().device;
  const styles = useStyles();
  const [prompt, setPrompt] = useState<Prompt>(null);
  const [headerBottom, setHeaderBottom] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const panelScrollRef = useRef<ScrollView>(null);

  const editor = useOutlineEditor(props);
  const { vertices, isClosed, selectedIndex, dispatch } = editor;
  const isWalking = onSite && !isClosed;
  const fixState = useLocationFix({ enabled: isWalking });
  const { fix, quality } = fixState;
  const recording = useWalkRecording(editor, fixState);
  const camera = useOutlineCamera(editor, fix?.point, { site, sampleTrees });

  // The position stops updating when the screen locks.
  useEffect(() => (isWalking ? system.keepScreenAwake() : undefined), [isWalking, system]);
  if (prompt === 'weakFix' && quality !== 'weak') setPrompt(null);
  // A recorded fix ends the selection.
  if (prompt === 'crosshair' && selectedIndex === null) setPrompt(null);

  // Leaving the step would discard the undo history, so the open panel closes first.
  useBackButton(prompt !== null || selectedIndex !== null, () => {
    if (prompt) setPrompt(null);
    else dispatch({ type: 'select', vertexIndex: null });
  });

  function appendVertex(point: Position): void {
    setPrompt(null);
    const edit = { type: 'append', point } as const;
    if (!applyOutlineEdit(editor, edit).problem) system.playSuccessHaptic();
    dispatch(edit);
    if (!camera.isInView(point) || !onSite) camera.showWithOutline(point);
  }

  function addPosition(): void {
    if (quality === 'good') appendVertex(fix.point);
    if (quality !== 'weak') return;
    setPrompt('weakFix');
    camera.centerOn(fix.point);
  }

  function handleMapPress(press: MapPress): void {
    const action = getPressAction(press, editor, onSite);
    const zoomInTarget = findZoomInTarget(camera.viewport, press.point);
    if (action.type === 'append' && zoomInTarget) return camera.setTarget(zoomInTarget);
    if (action.type !== 'select') system.playSuccessHaptic();
    else if (action.vertexIndex !== null) recording.pauseRecording();
    dispatch(action);
  }

  function stepHistory(direction: 'undo' | 'redo'): void {
    recording.pauseRecording();
    dispatch({ type: direction });
  }

  function saveOutline(): void {
    recording.pauseRecording();
    const problem = findOutlineProblem(vertices, sampleTrees);
    if (!problem) {
      system.playSuccessHaptic();
      return props.onSave(vertices);
    }
    dispatch({ type: 'refuse', problem });
    // With large text the panel scrolls, and the problem appears above the Save button.
    panelScrollRef.current?.scrollTo({ y: 0, animated: false });
    const problemPoint = getProblemPoint(problem);
    if (problemPoint && !camera.isInView(problemPoint)) camera.centerOn(problemPoint);
  }

  function renderPanel(): ReactElement {
    if (prompt === 'weakFix' && fix) {
      return (
        <WeakFixPanel
          fix={fix}
          onRetry={() => setPrompt(null)}
          onAccept={() => appendVertex(fix.point)}
        />
      );
    }
    if (selectedIndex !== null) {
      return (
        <VertexPanel
          editor={editor}
          camera={camera}
          vertexIndex={selectedIndex}
          isAiming={prompt === 'crosshair'}
          onAimingChange={(isAiming) => setPrompt(isAiming ? 'crosshair' : null)}
        />
      );
    }
    return (
      <OutlinePanel editor={editor} onSite={onSite} onSave={saveOutline}>
        {onSite ? (
          <GpsCaptureButton fixState={fixState} recording={recording} onAddPosition={addPosition} />
        ) : (
          <Button
            variant="secondary"
            icon="keyboard-outline"
            label={t('typeCoordinates')}
            onPress={() => setPrompt('coordinates')}
          />
        )}
      </OutlinePanel>
    );
  }

  const offSiteMode = isTooFarOut(camera.viewport) ? 'find' : 'draw';
  const captureMode = onSite ? 'walk' : offSiteMode;

  return (
    <View style={[styles.screen, { paddingTop: headerBottom }]}>
      <OutlineMap
        editor={editor}
        camera={camera}
        padding={{ top: headerBottom, right: 0, bottom: panelHeight, left: 0 }}
        sampleTrees={sampleTrees}
        site={site}
        userPosition={fix}
        isAiming={prompt === 'crosshair'}
        onPress={handleMapPress}
      />
      <OutlineHeader
        mode={isClosed ? 'edit' : captureMode}
        fixState={fixState}
        recording={recording}
        onBack={props.onBack}
        onBottomChange={setHeaderBottom}
      />
      {prompt !== 'crosshair' && prompt !== 'weakFix' && (
        <OutlineToolbar
          editor={editor}
          onStep={stepHistory}
          canShowAll={vertices.length > 0 || fix !== null}
          onShowAll={() => camera.showWithOutline(fix?.point)}
        />
      )}
      <BottomPanel
        scrollRef={panelScrollRef}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        {renderPanel()}
      </BottomPanel>
      <CoordinateSheet
        visible={prompt === 'coordinates'}
        onSubmit={appendVertex}
        onClose={() => setPrompt(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ map }) => ({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: map.background },
}));
