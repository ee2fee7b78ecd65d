import {z} from 'zod';
import {limits} from './limits';
import {fieldSchemas, handSchema, idSchema, type Fields} from './records';
import {boundedInteger} from './text';

export const linkExpiries = [
  {value: 24, title: '24 h'},
  {value: 72, title: '3 days'},
  {value: 168, title: '7 days'},
] as const;
export const DEFAULT_MAX_IMAGES = 6;

export const linkRefusals = {
  expired: {code: 'link_expired', message: 'This link has expired'},
  exhausted: {code: 'upload_limit', message: 'Upload limit reached'},
} as const;

export const maxImagesSchema = boundedInteger(
  'Maximum images',
  limits.intakeImages,
);

export const newLinkSchema = z.object({
  clientId: idSchema,
  expiresInHours: z.literal(
    linkExpiries.map(expiry => expiry.value),
    'A link can last 24, 72 or 168 hours.',
  ),
  maxImages: maxImagesSchema.default(DEFAULT_MAX_IMAGES),
});

export const linkSchema = fieldSchemas.link.extend({id: idSchema});
export type IntakeLink = z.infer<typeof linkSchema>;
export const submissionSchema = fieldSchemas.submission.extend({id: idSchema});

export const acceptSchema = z.object({
  hand: handSchema,
  keepOutOfPool: z.boolean().default(false),
});

/** A link's status now. Time passes without a write, so a stored status may be behind. */
export function linkStatus(link: Fields<'link'>, now: number) {
  if (link.status === 'revoked') {
    return 'revoked';
  }
  if (Date.parse(link.expiresAt) <= now) {
    return 'expired';
  }
  return link.usedCount >= link.maxImages ? 'exhausted' : 'active';
}

/** Whether an address leads to whichever device opens it, and so cannot be sent to a client. */
export const isLocalOnly = (url: string) =>
  /^https?:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?\//i.test(
    url,
  );
