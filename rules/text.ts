import {z} from 'zod';
import {withCommas} from './limits';

const decimalDigit = /\p{Nd}/u;

/** Unicode lays each script's digits out as runs of ten that start at zero. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let runStart = code;
  while (decimalDigit.test(String.fromCodePoint(runStart - 1))) {
    runStart--;
  }
  return (code - runStart) % 10;
}

/** Drops invisible marks and writes any script's digits and full-width signs in ASCII. */
export const plainText = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, digit => String(digitValue(digit)))
    .trim();

/** A number as people type or paste it; NaN when it is not one. */
export function parseNumber(typed: string): number {
  const text = plainText(typed).replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

export const isBlank = (text: string | null) => plainText(text ?? '') === '';

/** Text of at most `max` characters, where an emoji counts once. */
export const boundedText = (what: string, max: number) =>
  z
    .string(`${what} must be text.`)
    .refine(
      text => text.length <= max || [...text].length <= max,
      `${what} can have at most ${withCommas(max)} characters.`,
    );

/** A whole number with its own message for each way of being wrong. */
export const boundedInteger = (
  what: string,
  {min, max}: {min: number; max: number},
) =>
  z
    .number(`${what} must be a number.`)
    .int(`${what} must be a whole number.`)
    .min(min, `${what} must be at least ${min}.`)
    .max(max, `${what} must be at most ${max}.`);
