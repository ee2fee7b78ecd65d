/**
 * A version 7 UUID from a time and a random UUID. Ids that rise with time sit together
 * in every index, so taking in ten times the records takes only ten times as long.
 */
export function timeOrderedId(milliseconds: number, randomUuid: string) {
  const time = Math.max(0, milliseconds).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
