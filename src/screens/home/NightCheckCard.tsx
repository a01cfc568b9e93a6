export function NightCheckCard(): null {
  return null;
}
