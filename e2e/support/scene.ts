import type { Preview, PreviewOptions } from './openPreview';

/** Saves `screenshots/<size>/<name>.png`: at phone size, or at every size for a main screen. */
export type CaptureFunction = (name: string, options?: { isMain?: boolean }) => Promise<void>;

/** Steps through some states of the app. Each file in e2e/scenes exports `scenes: Scene[]`. */
export interface Scene extends PreviewOptions {
  name: string;
  run(app: Preview, capture: CaptureFunction): Promise<void>;
}
