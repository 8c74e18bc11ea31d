export function findRepeatedValues(values: string[]): Set<string> {
  const seenValues = new Set<string>();
  const repeatedValues = new Set<string>();
  for (const value of values) (seenValues.has(value) ? repeatedValues : seenValues).add(value);
  return repeatedValues;
}
