import { useViewport } from '@/hooks/useViewport';

const MIN_TALL_VIEWPORT_HEIGHT = 700;

/** True where the large readout or two rows of buttons would push the note out of view. */
export function useIsShortViewport(): boolean {
  return useViewport().height < MIN_TALL_VIEWPORT_HEIGHT;
}
