import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../lib/fields.ts';
import { companyAuthorizationSchema } from '../schemas.ts';
import { reviewPhoto } from './review.ts';
import { photoReviewSchema } from './schemas.ts';

export const photoRoutes = [
  defineRoute({
    operationId: 'reviewPhoto',
    summary: "Approve or decline a representative's photo for all of their cards from the company",
    method: 'post',
    path: '/company/authorizations/:id/photo-review',
    access: 'admin',
    params: idParamsSchema,
    body: photoReviewSchema,
    response: companyAuthorizationSchema,
    errors: ['not_found', 'photo_changed'],
    handle: ({ context, caller, params, body }) => reviewPhoto(context, caller, params.id, body),
  }),
];
