import multipart, {type MultipartFile} from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {limits} from '../../rules/limits';
import {photoRefusals} from '../../rules/photos';
import {refusePhoto, type Upload} from '../photos/prepare';
import {Refusal} from '../refusal';
import {parseOrRefuse} from './errors';

export type FileLimit = {maxBytes: number; tooLarge(): Refusal};

const photoLimit: FileLimit = {
  maxBytes: limits.photoBytes,
  tooLarge: () => refusePhoto(photoRefusals.bytes),
};

const malformed = (message: string) => new Refusal(400, 'invalid', message);

/** A part that holds JSON, whether or not it was labelled so. */
export const jsonPart = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value, context) => {
    try {
      return typeof value === 'string' ? JSON.parse(value) : value;
    } catch {
      context.addIssue('The part "record" must be JSON.');
    }
  }, schema);

/** Uploads wait for their turn in memory. Past this much, more are told to come back. */
const mostHeldBytes = 200e6;
const heldBy = new WeakMap<FastifyRequest, number>();
let heldBytes = 0;

function release(request: FastifyRequest) {
  heldBytes -= heldBy.get(request) ?? 0;
  heldBy.delete(request);
}

export async function acceptUploads(app: FastifyInstance) {
  await app.register(multipart);
  app.addHook('onSend', (request, _reply, _payload, done) => {
    release(request);
    done();
  });
}

async function readFile(
  request: FastifyRequest,
  {file, filename = ''}: MultipartFile,
  limit: FileLimit,
): Promise<Upload> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    size += chunk.length;
    heldBytes += chunk.length;
    heldBy.set(request, size);
    if (size > limit.maxBytes) {
      throw limit.tooLarge();
    }
    if (heldBytes > mostHeldBytes) {
      // At once, so that the uploads beside it can finish.
      release(request);
      const message = 'The server is busy with uploads. Try again in a moment.';
      throw new Refusal(503, 'busy', message);
    }
  }
  return {bytes: Buffer.concat(chunks), fileName: filename};
}

async function readParts(request: FastifyRequest, limit: FileLimit) {
  const fields = new Map<string, unknown>();
  let file: Upload | undefined;
  try {
    const parts = request.parts({
      limits: {
        files: 1,
        fields: 4,
        fileSize: limit.maxBytes + 1,
        fieldSize: limits.jsonBodyBytes,
      },
      // Going by name takes a file that came with no file name or content type.
      isPartAFile: name => name === 'file',
    });
    for await (const part of parts) {
      if (part.type === 'file') {
        file = await readFile(request, part, limit);
      } else {
        fields.set(part.fieldname, part.value);
      }
    }
  } catch (error) {
    // The rest is dropped as it comes, since some senders hear no answer until they have finished.
    request.raw.unpipe().resume();
    throw error instanceof Refusal
      ? error
      : malformed('The upload is incomplete or is not one file with its form.');
  }
  return {fields: Object.fromEntries(fields), file};
}

/** Reads a multipart body: text parts, checked against `schema`, and one part named `file`. */
export async function readUpload<Schema extends z.ZodType>(
  request: FastifyRequest,
  schema: Schema,
  limit = photoLimit,
): Promise<{fields: z.output<Schema>; file: Upload}> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > limit.maxBytes + limits.jsonBodyBytes) {
    throw limit.tooLarge();
  }
  const {fields, file} = request.isMultipart()
    ? await readParts(request, limit)
    : {};
  if (!file) {
    throw malformed('Send multipart form data with a part named "file".');
  }
  return {fields: parseOrRefuse(schema, fields), file};
}
