import type { Phone } from '../../test/support/browser/phone';
import type { LocalServer } from '../../test/support/localServer';
import type { PhoneOptions } from '../../test/support/testContext';

/** One screen in one state. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Pick<PhoneOptions, 'seed' | 'hasSeenIntroduction'> {
  /** In kebab case. The picture is screenshots/<file>-<name>-<variant>.png. */
  name: string;
  /** Starts a server for the scene. Without one, every request fails as unreachable. */
  startServer?: () => Promise<LocalServer>;
  /** Brings the app from its first screen to the state, and waits until that is visible. */
  showState?: (phone: Phone) => Promise<unknown>;
}
