import {isIP} from 'node:net';
import path from 'node:path';
import {z} from 'zod';
import {limits} from '../rules/limits';
import {distDir} from './paths';

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
};
const url = (protocol: RegExp, example: string) =>
  z.url({protocol, error: `must be an address such as ${example}`});

function isAddressRange(range: string) {
  const [address = '', bits = '1'] = range.split('/');
  const maxBits = isIP(address) === 4 ? 32 : 128;
  return (
    ['loopback', 'linklocal', 'uniquelocal'].includes(range) ||
    (isIP(address) !== 0 && /^[1-9]\d*$/.test(bits) && Number(bits) <= maxBits)
  );
}

/** Every setting, by its environment variable. `--help` prints the descriptions. */
export const settings = {
  PORT: wholeNumber(0, 65_535).default(4680).describe('Port (4680)'),
  HOST: z.string().default('127.0.0.1').describe('Address (127.0.0.1)'),
  DATA_DIR: z
    .string()
    .default('./data')
    .describe('Folder for the database and photos (./data)'),
  PUBLIC_URL: url(/^https?$/, 'https://palms.example.com')
    .optional()
    .describe("Base of intake links (the server's own address)"),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com')
    .optional()
    .describe('Mail server (unset: codes appear in the terminal)'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an e-mail address')
    .optional()
    .describe('Sender of sign-in codes'),
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user@host/database')
    .optional()
    .describe('PostgreSQL, in place of SQLite'),
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example.com')
    .optional()
    .describe('S3-compatible storage, in place of the photos folder'),
  S3_BUCKET: z.string().optional().describe('Its bucket, which must exist'),
  S3_ACCESS_KEY_ID: z.string().optional().describe('Its access key'),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe('Its secret key'),
  S3_REGION: z.string().default('us-east-1').describe('Its region (us-east-1)'),
  SPEECH_MODEL_DIR: z
    .string()
    .default(path.join(distDir, 'speech-model'))
    .describe('Another speech model for dictation'),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(range => range.trim()))
    .refine(
      ranges => ranges.every(isAddressRange),
      'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional()
    .describe('Proxies whose forwarded address counts'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9)
    .default(limits.accountRequestsPerMinute)
    .describe(`Requests per account (${limits.accountRequestsPerMinute})`),
};

const usedTogether = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
] as const;

const environmentSchema = z.object(settings).superRefine((env, context) => {
  for (const names of usedTogether) {
    const given = names.find(name => env[name]);
    for (const name of names.filter(each => given && !env[each])) {
      const message = `is needed with ${given}`;
      context.addIssue({code: 'custom', path: [name], message});
    }
  }
});

export type Config = ReturnType<typeof readConfig>;

/** Throws an error that names each bad setting. An empty variable counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  const {data: env, error} = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (error) {
    throw new Error(
      error.issues
        .map(issue => `${String(issue.path[0])} ${issue.message}.`)
        .join('\n'),
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    mail: env.SMTP_URL ? {url: env.SMTP_URL, from: env.MAIL_FROM!} : undefined,
    databaseUrl: env.DATABASE_URL,
    s3: env.S3_ENDPOINT
      ? {
          endpoint: `${env.S3_ENDPOINT.replace(/\/+$/, '')}/${env.S3_BUCKET}`,
          accessKeyId: env.S3_ACCESS_KEY_ID!,
          secretAccessKey: env.S3_SECRET_ACCESS_KEY!,
          region: env.S3_REGION,
        }
      : undefined,
    speechModelDir: path.resolve(env.SPEECH_MODEL_DIR),
    webDir: path.join(distDir, 'web'),
    trustProxy: env.TRUST_PROXY,
    accountRequestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    addressRequestsPerMinute: limits.addressRequestsPerMinute as number,
  };
}
