/** React Native's `AbortSignal` lacks the standard method of this name. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The import was aborted.');
}
