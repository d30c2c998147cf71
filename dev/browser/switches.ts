import { SWITCH_KEY_PREFIX } from '../protocol';
import { SAMPLE_IDS } from '../samples/sampleCatalog';

/** The states that the stand-ins can show, as in `/?camera=denied`. The first value is the default. */
const SWITCH_VALUES = {
  model: ['unsupportedDevice', 'available', 'disabledInSystem', 'notReady'],
  modelAnswer: ['normal', 'slow', 'paused'],
  camera: ['granted', 'denied', 'failing'],
  scanner: ['available', 'unavailable'],
  /** The sample in front of the plain camera. */
  preview: SAMPLE_IDS,
  /** `slow` and `paused` delay writes. Picking a directory ends `accessLost`. */
  vault: ['normal', 'slow', 'paused', 'accessLost', 'diskFull', 'writeRefused'],
  /** The app's private files. */
  storage: ['normal', 'diskFull'],
  decoding: ['normal', 'slow', 'paused'],
  recognition: ['normal', 'slow', 'paused', 'failing'],
  /** `locked` makes every PDF ask for SAMPLE_PDF_PASSWORD. */
  pdf: ['normal', 'locked'],
  share: ['none', 'images', 'pdf', 'unsupported'],
  notesApp: ['installed', 'missing'],
} as const;

const SLOW_DELAY_MS = 3000;
const POLL_INTERVAL_MS = 100;

type SwitchName = keyof typeof SWITCH_VALUES;
export type Switches = { [Name in SwitchName]: (typeof SWITCH_VALUES)[Name][number] };

export function readSwitch<Name extends SwitchName>(name: Name): Switches[Name] {
  const storedValue = localStorage.getItem(SWITCH_KEY_PREFIX + name);
  const values: readonly string[] = SWITCH_VALUES[name];
  return (values.find((value) => value === storedValue) ?? values[0]) as Switches[Name];
}

export function writeSwitch<Name extends SwitchName>(name: Name, value: Switches[Name]): void {
  localStorage.setItem(SWITCH_KEY_PREFIX + name, value);
  // The browser sends this event only to other tabs.
  window.dispatchEvent(new Event('storage'));
}

export function subscribeToSwitches(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** Stores the switches of the URL's query, and removes them before the router reads the URL. */
export function storeSwitchesFromUrl(): void {
  const url = new URL(location.href);
  for (const name of Object.keys(SWITCH_VALUES)) {
    const value = url.searchParams.get(name);
    if (value !== null) localStorage.setItem(SWITCH_KEY_PREFIX + name, value);
    url.searchParams.delete(name);
  }
  history.replaceState(history.state, '', url);
}

function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs));
}

/** Waits SLOW_DELAY_MS for `slow`, and for as long as the switch is `paused`. */
export async function applySwitchDelay(name: SwitchName): Promise<void> {
  if (readSwitch(name) === 'slow') await waitForTimeout(SLOW_DELAY_MS);
  while (readSwitch(name) === 'paused') await waitForTimeout(POLL_INTERVAL_MS);
}
