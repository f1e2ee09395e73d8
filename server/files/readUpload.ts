import type { FastifyRequest } from 'fastify';
import { FILE_NAME_MAX_CHARS } from '@/config/sync';
import { GpxError } from '@/core/gpx/content';
import { gpxText } from '@/core/gpx/decodeGpx';
import { storableText } from '@/core/sync/recordRules';
import { shorten } from '@/core/text';
import { invalidInput } from '@/server/errors';

const DEFAULT_NAME = 'track.gpx';
const HOW_TO_SEND = 'Send one GPX file, as the body or in a multipart form.';

interface Upload {
  name: string;
  content: Buffer;
}

/** Clients give GPX all sorts of types, so it is judged by its content, as an import is. */
export async function readUpload({ body, headers }: FastifyRequest): Promise<Upload> {
  const content = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
  const type = headers['content-type'] ?? '';
  const upload = /^multipart\//i.test(type)
    ? await fileInForm(content, type)
    : { name: DEFAULT_NAME, content };
  try {
    gpxText(upload.content);
  } catch (error) {
    throw error instanceof GpxError ? invalidInput(`${error.message} ${HOW_TO_SEND}`) : error;
  }
  return upload;
}

async function fileInForm(body: Buffer, type: string): Promise<Upload> {
  const form = await new Response(body as BodyInit, { headers: { 'content-type': type } })
    .formData()
    .catch(() => {
      throw invalidInput(`The form cannot be read. ${HOW_TO_SEND}`);
    });
  // The project's FormData type is React Native's, which cannot be read. Node's can.
  const values = (form as unknown as Map<string, File | string>).values();
  const [file, ...others] = [...values].filter((value) => value instanceof File);
  if (!file || others.length > 0) throw invalidInput(HOW_TO_SEND);
  return {
    name: shorten(storableText(file.name).trim(), FILE_NAME_MAX_CHARS) || DEFAULT_NAME,
    content: Buffer.from(await file.arrayBuffer()),
  };
}
