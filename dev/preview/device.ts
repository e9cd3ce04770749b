import { systemClock } from '@/device/systemClock';
import type { Device } from '@/device/types';

import { createFakeCamera } from '../../test/fakes/camera';
import { createFakeDocuments } from '../../test/fakes/documents';
import { createFakeLocation } from '../../test/fakes/location';
import { createFakeNetwork, type FakeNetwork } from '../../test/fakes/network';
import { createFakeSystem } from '../../test/fakes/system';
import { downloadFile, fetchText, pickFile } from './browserFiles';
import { compressPhoto, drawTreePhoto, pickPhoto } from './camera';
import { useControls } from './controls';
import { DatePicker } from './DatePicker';
import { openPreviewStorage } from './storage';
import type { PreviewControls, PreviewOptions } from './types';

interface PreviewDevice extends Device {
  network: FakeNetwork;
  flushStorage(): Promise<void>;
}

/** The test stand-ins, driven by the control panel and backed by the browser's files. */
export async function createPreviewDevice(options: PreviewOptions): Promise<PreviewDevice> {
  const clock = { ...systemClock, getTimeMs: () => Date.now() + (options.clockOffsetMs ?? 0) };
  const disk = { isFull: false };
  const location = createFakeLocation(clock);
  const camera = createFakeCamera();
  const network = createFakeNetwork();
  const system = createFakeSystem();
  system.languageTags = options.languageTags;

  function applyControls(controls: PreviewControls, previous?: PreviewControls): void {
    disk.isFull = controls.isDiskFull;
    camera.access = controls.cameraAccess;
    location.access = controls.locationAccess;
    location.hasSignal = controls.hasSignal;
    location.setPosition(controls.point, controls.accuracyM);
    if (controls.connectionType !== previous?.connectionType) {
      network.setConnectionType(controls.connectionType);
    }
    // On a phone, the user changes a permission in the system settings and then returns.
    if (
      controls.locationAccess !== previous?.locationAccess ||
      controls.cameraAccess !== previous.cameraAccess
    ) {
      system.enterForeground();
    }
  }
  applyControls(useControls.getState());
  useControls.subscribe(applyControls);

  return {
    ...(await openPreviewStorage(disk, options.initialStorage)),
    clock,
    network,
    DatePicker,
    system: { ...system, shareLink: async (url) => void window.open(url) },
    location: {
      ...location,
      async requestAccess() {
        useControls.setState({ locationAccess: await location.requestAccess() });
        return location.access;
      },
    },
    camera: {
      ...camera,
      async requestAccess() {
        useControls.setState({ cameraAccess: await camera.requestAccess() });
        return camera.access;
      },
      takePhoto: async () => drawTreePhoto(),
      pickPhoto,
      compressPhoto,
    },
    documents: {
      ...createFakeDocuments(disk, fetchText, downloadFile),
      async pickDocument() {
        const file = await pickFile('*/*');
        return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
      },
    },
  };
}
