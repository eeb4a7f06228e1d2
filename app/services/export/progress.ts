/** The longest time that an export holds the JavaScript thread between two slips. */
const TIME_SLICE_MS = 30;

/** Adds `slipCount` to the progress, yields to the UI when the time slice has ended, and throws once cancelled. */
export type AdvanceProgress = (slipCount: number) => Promise<void>;

export function createProgressTracker(
  signal: AbortSignal,
  onProgress: (completedSlipCount: number) => void,
): AdvanceProgress {
  let completedSlipCount = 0;
  let sliceEndTime = 0;
  return async (slipCount) => {
    completedSlipCount += slipCount;
    if (slipCount > 0) onProgress(completedSlipCount);
    if (performance.now() >= sliceEndTime) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
    if (signal.aborted) throw new Error(`export was cancelled after ${completedSlipCount} slips`);
  };
}
