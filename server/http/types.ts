import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {idSchema} from '../../rules/records';
import type {Services} from '../services';
import type {Access} from './guard';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
    /** The base of links that leave the app. Never taken from a request. */
    publicUrl(): string;
  }
  interface FastifyRequest {
    /** The signed-in account. */
    accountId: string;
  }
  interface FastifyContextConfig {
    access?: Access;
    /** The text parts that the route gives to `readUpload`, for the API description. */
    upload?: z.ZodObject;
  }
}

/** A feature's routes. */
export type Routes = FastifyPluginAsyncZod;

export const idParams = z.object({id: idSchema});
export const seqParam = z.coerce
  .number()
  .int()
  .min(0)
  .max(Number.MAX_SAFE_INTEGER);

export const jpegResponse = {
  content: {'image/jpeg': {schema: z.unknown().meta({format: 'binary'})}},
};
