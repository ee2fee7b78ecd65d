import {z} from 'zod';
import {plainText} from '../../rules/text';

const withScheme = (typed: string) =>
  plainText(typed)
    .replace(/^(?![a-z]+:\/\/)/i, 'https://')
    .replace(/^[a-z]+/i, scheme => scheme.toLowerCase());

/** An address as people type it, or copy it from a browser's address bar. */
export const serverAddressSchema = (allowHttp: boolean) =>
  z
    .string()
    .overwrite(typed => withScheme(typed).replace(/\/*([?#].*)?$/, ''))
    .regex(/^https?:\/\/[^\s/@]+(\/\S*)?$/, {
      message: 'Enter an address such as https://records.example.com.',
      abort: true,
    })
    .refine(
      address => allowHttp || address.startsWith('https:'),
      'The address must start with https://, which keeps your records private on the way.',
    );
