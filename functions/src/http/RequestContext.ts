export interface RequestContext {
  /** From the verified ID token. */
  userId: string;
  /** When the request arrived, in milliseconds since the Unix epoch. */
  now: number;
  /** When all waiting, LLM calls and retries of the request stop, in the same unit. */
  deadline: number;
}
