/** `name`, or the first of `name (2)`, `name (3)` and so on that is not taken. */
export function unusedName(name: string, taken: readonly string[]): string {
  let candidate = name;
  for (let copy = 2; taken.includes(candidate); copy += 1) candidate = `${name} (${copy})`;
  return candidate;
}
