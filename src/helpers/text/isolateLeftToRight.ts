/** Keeps a signed number, a phone number or an address in order in Arabic. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
