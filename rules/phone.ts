import {limits} from './limits';
import {boundedText, isBlank, plainText} from './text';

const phoneShape = /^\(?\+?[\d\s\p{Pd}−()./]*$/u;
// Calling codes are prefix-free: these are all of one and two digits, the rest have three.
const callingCode =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

export const phoneDigits = (phone: string | null) =>
  plainText(phone ?? '').replace(/\D/g, '');

export const looksLikePhone = (text: string) =>
  phoneShape.test(plainText(text)) && phoneDigits(text) !== '';

/** Whether the number starts with a country code: +91…, 0091…, or 91… as chat apps copy it. */
export const isInternational = (phone: string) =>
  /^\(?\+/.test(plainText(phone)) || /^(00|91\d{10}$)/.test(phoneDigits(phone));

/** The number without country code or trunk zero, the same for every way of writing it. */
export function nationalNumber(phone: string | null): string {
  const digits = phoneDigits(phone).replace(/^0+/, '');
  return isInternational(phone ?? '')
    ? digits.replace(callingCode, '').replace(/^0+/, '')
    : digits;
}

/** What a dialler takes. */
export const dialString = (phone: string) =>
  isInternational(phone)
    ? `+${phoneDigits(phone).replace(/^0+/, '')}`
    : phoneDigits(phone);

const {min, max} = limits.phoneDigits;

export const phoneSchema = boundedText('Phone', limits.phoneCharacters)
  .refine(phone => isBlank(phone) || looksLikePhone(phone), {
    message: 'Phone can have only digits, spaces, dashes and a leading +.',
    abort: true,
  })
  .refine(phone => {
    const count = phoneDigits(phone).length;
    return isBlank(phone) || (count >= min && count <= max);
  }, `Phone must have ${min} to ${max} digits.`);
