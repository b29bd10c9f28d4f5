/** Expo derives `code` from the name of the Kotlin or Swift exception class. */
export function codedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
