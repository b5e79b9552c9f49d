import { recordId, uploadReply } from '@care-binder/core/api';
import { EXTENSIONS } from '@care-binder/core/files';
import { LIMITS } from '@care-binder/core/records';
import multipart, { type MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { Refusal } from '../errors';
import { openFile } from '../services/files';
import { storeUpload } from '../services/uploads';
import type { Routes } from './routes';

const bytes = z.string().meta({ format: 'binary' });
const uploadForm = z.object({ id: recordId, file: bytes });

async function readForm(request: FastifyRequest): Promise<{ id: string; file: MultipartFile['file'] }> {
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') throw new Refusal('invalid', { file: 'Send the bytes as a form part named "file".' });
  // The form may break before anything reads the file. The reader finds that out, so the event needs no handling.
  part.file.on('error', () => {});
  const id = recordId.safeParse((part.fields.id as { value?: unknown } | undefined)?.value);
  if (!id.success) throw new Refusal('invalid', { id: 'Send the id of the document before the file.' });
  return { id: id.data, file: part.file };
}

export const documentRoutes: Routes = async (app, { services }) => {
  // The parser cuts a file short in silence, so it lets through the one byte that proves a file too large.
  await app.register(multipart, { limits: { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 8, fieldSize: 1024 } });

  app.post(
    '/documents',
    {
      schema: {
        summary: "Upload a document's file",
        consumes: ['multipart/form-data'],
        body: uploadForm,
        response: { 200: uploadReply },
      },
      // The form is a stream, read in the handler.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      const { id, file } = await readForm(request);
      return { id, file: await storeUpload(services, request.session.userId, id, file) };
    },
  );

  app.get(
    '/documents/:id/file',
    {
      schema: { summary: "Download a document's file", params: z.object({ id: z.string() }), response: { 200: bytes } },
    },
    async ({ session, params }, reply) => {
      if (!recordId.safeParse(params.id).success) throw new Refusal('document_missing');
      const { content, mimeType, sizeBytes } = await openFile(services, session.userId, params.id);
      return reply
        .type(mimeType)
        .header('content-length', sizeBytes)
        .header('content-disposition', `attachment; filename="${params.id}.${EXTENSIONS[mimeType]}"`)
        .header('content-security-policy', "default-src 'none'; sandbox")
        .send(content as never);
    },
  );
};
