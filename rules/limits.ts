/** Every limit of the product. docs/limits.md explains them to users. */
export const limits = {
  nameCharacters: 80,
  titleCharacters: 120,
  lineLabelCharacters: 40,
  noteCharacters: 100_000,
  emailCharacters: 254,
  phoneCharacters: 60,
  phoneDigits: {min: 7, max: 15},
  years: {min: 1900, max: 2200},
  maxAge: {min: 20, max: 150},
  interval: {min: 1, max: 25},

  jsonBodyBytes: 2_000_000,
  photoBytes: 15 * 1024 * 1024,
  photoMegapixels: 120,
  heicMegapixels: 52,
  photoEdge: 4096,
  poolEdge: 1024,
  thumbnailEdge: 480,

  pointsPerLine: 500,
  linesPerPhoto: 100,
  photosPerClient: 2_000,
  eventsPerClient: 5_000,
  clientsPerAccount: 100_000,

  dictationSeconds: 5 * 60,
  dictationBytes: 30_000_000,
  intakeImages: {min: 1, max: 10},

  codeMinutes: 10,
  guessesPerCode: 5,
  codesPerHour: 10,
  wrongGuessesPerDay: 20,
  accessTokenMinutes: 15,
  idleSignInDays: 365,
  accountRequestsPerMinute: 6_000,
  addressRequestsPerMinute: 600,
  linkUploadsPerHour: 60,
} as const;

/** A count as messages and docs write it: 100,000. */
export const withCommas = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

const capacities = {
  client: [limits.clientsPerAccount, 'An account', 'clients'],
  image: [limits.photosPerClient, 'A client', 'photos'],
  event: [limits.eventsPerClient, 'A client', 'life events'],
  line: [limits.linesPerPhoto, 'A photo', 'lines'],
} as const;
export type CountedKind = keyof typeof capacities;

/** Why one more record does not fit beside `count` others, or null when it does. */
export function roomProblem(kind: CountedKind, count: number) {
  const [max, holder, things] = capacities[kind];
  return count >= max
    ? `${holder} can have at most ${withCommas(max)} ${things}.`
    : null;
}
