const TIME_SLICE_MS = 25;

/** Divides a long computation into short tasks, so that rendering and input run between them. */
export class TimeSlicer {
  private startTime = Date.now();

  isSliceOver(): boolean {
    return Date.now() - this.startTime >= TIME_SLICE_MS;
  }

  async yieldIfNeeded(): Promise<void> {
    if (!this.isSliceOver()) return;
    // React Native's setImmediate is a microtask; only a timer ends the task.
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.startTime = Date.now();
  }
}
