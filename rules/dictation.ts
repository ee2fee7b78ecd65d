import {z} from 'zod';

/** Reply of `GET /transcribe`: what the server understands, or null when it has no model. */
export const dictationSchema = z.object({language: z.string().nullable()});
export const transcriptSchema = z.object({text: z.string()});

export const TRANSCRIPTION_FAILED = "Couldn't transcribe, try again";

/** Puts a transcript at the cursor, spaced from its neighbours. Nothing typed is replaced. */
export function insertTranscript(note: string, cursor: number, words: string) {
  const before = note.slice(0, cursor);
  const after = note.slice(cursor);
  const lead = /[^\s([“‘]$/.test(before) ? ' ' : '';
  const trail = /^[^\s.,;:!?)\]”’।]/.test(after) ? ' ' : '';
  const head = before + lead + words;
  return {text: head + trail + after, cursor: head.length};
}
