import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useBarHeights = create<Record<string, number>>(() => ({}));

/** Keeps toasts above a bar at the window's bottom edge. `barHeight` includes the safe area inset. */
export function useToastClearance(barHeight: number): void {
  const id = useId();
  useEffect(() => {
    useBarHeights.setState({ [id]: barHeight });
    return () => useBarHeights.setState(({ [id]: _removed, ...otherHeights }) => otherHeights, true);
  }, [id, barHeight]);
}

/** The height of the tallest bar that toasts must clear, or 0. */
export function useBottomBarHeight(): number {
  return useBarHeights((barHeights) => Math.max(0, ...Object.values(barHeights)));
}
