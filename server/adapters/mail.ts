import {limits} from '../../rules/limits';
import type {Config} from '../config';
import {Refusal} from '../refusal';

export type CodeSender = (email: string, code: string) => Promise<void>;

const patience = 10_000;

export const terminalSender =
  (log: (line: string) => void): CodeSender =>
  async (email, code) =>
    log(`Sign-in code for ${email}: ${code}`);

export function mailSender({
  url,
  from,
}: NonNullable<Config['mail']>): CodeSender {
  // Beside a `url`, nodemailer takes its options only from that URL's query.
  const address = new URL(url);
  for (const wait of ['connection', 'greeting', 'socket']) {
    address.searchParams.set(`${wait}Timeout`, String(patience));
  }
  return async (to, code) => {
    const {createTransport} = await import('nodemailer');
    try {
      await createTransport(address.href).sendMail({
        from,
        to,
        subject: `${code} is your Palmistry Client Records code`,
        text: `Your sign-in code is ${code}. It works once, for ${limits.codeMinutes} minutes.\n\nIf you did not ask for it, you can ignore this message.\n`,
      });
    } catch (cause) {
      throw new Refusal(
        503,
        'mail_unavailable',
        'The code could not be e-mailed. Check the address, or try again in a moment.',
        {cause},
      );
    }
  };
}
