import type { Random } from '../../dev/demo/random';
import type { FaultyNetwork } from './faultyNetwork';
import type { SimulatedPhone } from './simulatedPhone';
import type { Member, SimulationServer } from './simulationServer';

/** A registration or remeasurement whose save was acknowledged to the user. */
export interface SavedItem {
  id: string;
  registrationId: string;
  phone: SimulatedPhone;
  /** Null when it was saved while signed out. */
  userId: string | null;
  photoCount: number;
  /** `deletable`: the user deleted it, but the server may have had it or the app was killed. */
  expectation: 'stored' | 'keptLocal' | 'deletable' | 'deleted';
}

/** A record or project that a phone would have shown. */
export interface Observation {
  id: string;
  isUnsent: boolean;
  viewerId: string | null;
}

/** The state of one simulation run. */
export interface World {
  server: SimulationServer;
  random: Random;
  network: FaultyNetwork;
  members: Member[];
  phones: SimulatedPhone[];
  items: SavedItem[];
  observations: Observation[];
}
