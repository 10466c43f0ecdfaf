/** Returns the place in an IANA zone name: "New York" for "America/New_York". */
export function describeTimeZone(timeZone: string): string {
  // The sign in a name such as "Etc/GMT+5" is the opposite of the offset, so its last part alone would mislead.
  if (timeZone.startsWith('Etc/')) return timeZone;
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
