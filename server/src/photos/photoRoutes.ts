import { canSeeCommunity, DomainError, idSchema, LIMITS } from '@lintel/domain';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { storePhoto } from './storePhoto';

const JPEG_TYPE = 'image/jpeg';
const params = z.object({ id: idSchema });

export function registerPhotoRoutes(app: App, dependencies: Dependencies): void {
  app.addContentTypeParser(JPEG_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put(
    '/photos/:id',
    { onRequest: app.requireMember, bodyLimit: LIMITS.repairPhotoBytes, schema: { params } },
    async (request, reply) => {
      if (!Buffer.isBuffer(request.body)) throw new DomainError('photo_invalid', `Content-Type must be ${JPEG_TYPE}`);
      await storePhoto(dependencies, request.member, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  // Only repair photos are served. An unattached upload may be a face.
  app.get('/photos/:id', { onRequest: app.requireMember, schema: { params } }, async (request, reply) => {
    const { id } = request.params;
    const photo = await dependencies.database
      .selectFrom('photos')
      .select(['bytes', 'communityId'])
      .where((expression) => expression.and({ orgId: request.member.orgId, id, kind: 'repair' }))
      .executeTakeFirst();
    if (!photo?.communityId || !canSeeCommunity(request.member, photo.communityId)) {
      throw new DomainError('not_found', `photos has no record with id ${id}`);
    }
    return reply.type(JPEG_TYPE).header('cache-control', 'private, max-age=31536000, immutable').send(photo.bytes);
  });
}
