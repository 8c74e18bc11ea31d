const LEADING_TITLE =
  /^(?:\p{L}{2,4}\.|Count(?:ess)?|Don|Lady|Lord|Miss|Prince(?:ss)?|Sir|[Tt]he) +/u;

/** Skips a title, or every Mr., Mrs. and Miss would have the same initial. */
export function getInitial(name: string): string {
  const [initial = ''] = name.replace(LEADING_TITLE, '');
  return initial;
}
