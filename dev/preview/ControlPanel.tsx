import { round } from 'lodash';
import type { ReactElement } from 'react';

import { useControls } from './controls';

const CHOICES = {
  locationAccess: [
    'undetermined',
    'granted',
    'approximate',
    'servicesDisabled',
    'denied',
    'blocked',
  ],
  cameraAccess: ['undetermined', 'granted', 'denied', 'blocked'],
  connectionType: ['wifi', 'cellular', 'none'],
};

export function ControlPanel({ isInitiallyOpen }: { isInitiallyOpen: boolean }): ReactElement {
  const { point, accuracyM } = useControls();
  const [longitude, latitude] = point;
  const { setState } = useControls;

  return (
    <details className="control-panel" open={isInitiallyOpen}>
      <summary>Simulate</summary>
      <NumberControl
        label="Latitude"
        value={latitude}
        step={0.0001}
        onChange={(value) => setState({ point: [longitude, value] })}
      />
      <NumberControl
        label="Longitude"
        value={longitude}
        step={0.0001}
        onChange={(value) => setState({ point: [value, latitude] })}
      />
      <NumberControl
        label="Accuracy (m)"
        value={accuracyM ?? 0}
        step={5}
        onChange={(value) => setState({ accuracyM: value > 0 ? value : null })}
      />
      <SwitchControl label="GPS signal" name="hasSignal" />
      <SwitchControl label="Walk in a circle" name="isWalking" />
      <ChoiceControl label="Location permission" name="locationAccess" />
      <ChoiceControl label="Camera permission" name="cameraAccess" />
      <ChoiceControl label="Connection" name="connectionType" />
      <SwitchControl label="Disk full" name="isDiskFull" />
    </details>
  );
}

interface NumberControlProps {
  label: string;
  value: number;
  step: number;
  onChange: (value: number) => void;
}

function NumberControl({ label, value, step, onChange }: NumberControlProps): ReactElement {
  const isWalking = useControls((controls) => controls.isWalking);
  // Uncontrolled, so that partial input such as "-" stays. A walk remounts it on every step.
  return (
    <label>
      {label}
      <input
        key={isWalking ? value : 'typed'}
        type="number"
        step={step}
        defaultValue={round(value, 6)}
        onChange={({ target }) =>
          Number.isFinite(target.valueAsNumber) && onChange(target.valueAsNumber)
        }
      />
    </label>
  );
}

function SwitchControl({
  label,
  name,
}: {
  label: string;
  name: 'hasSignal' | 'isWalking' | 'isDiskFull';
}): ReactElement {
  const isChecked = useControls((controls) => controls[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => useControls.setState({ [name]: target.checked })}
      />
    </label>
  );
}

function ChoiceControl({
  label,
  name,
}: {
  label: string;
  name: keyof typeof CHOICES;
}): ReactElement {
  const value = useControls((controls) => controls[name]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => useControls.setState({ [name]: target.value })}
      >
        {CHOICES[name].map((choice) => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}
