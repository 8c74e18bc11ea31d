export function CoverFan() {
  return null;
}
