/** Matches the list row of the flag with `key`, whose name starts with the key. */
export function matchFlagRow(key: string) {
  return new RegExp(`^${key.replaceAll('.', '\\.')}\\. `);
}
