import type { BrowserControlsProps } from './BrowserControls';

const EVENT_NAME = 'standInsCreated';

/** Hands the app's stand-ins to the page that frames it, which has the same origin. */
export function announceStandIns(standIns: BrowserControlsProps): void {
  window.parent.dispatchEvent(new CustomEvent(EVENT_NAME, { detail: standIns }));
}

/** Calls `listener` each time that the framed app loads, until the result is called. */
export function addStandInListener(listener: (standIns: BrowserControlsProps) => void): () => void {
  const handleEvent = (event: Event): void => listener((event as CustomEvent).detail);
  window.addEventListener(EVENT_NAME, handleEvent);
  return () => window.removeEventListener(EVENT_NAME, handleEvent);
}
