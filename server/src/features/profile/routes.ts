import { uploadSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { MAX_IMAGE_BYTES } from '../media/service.ts';
import { profileInputSchema, userSchema } from './schemas.ts';
import { formatUser, setDisplayName, setPhoto } from './service.ts';

export const profileRoutes = [
  defineRoute({
    operationId: 'getProfile',
    summary: "Get the caller's profile",
    method: 'get',
    path: '/me',
    access: 'user',
    response: userSchema,
    handle: async ({ context, caller }) => formatUser(context, caller.user),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: "Set the caller's display name",
    method: 'patch',
    path: '/me',
    access: 'user',
    body: profileInputSchema,
    response: userSchema,
    handle: ({ context, caller, body }) => setDisplayName(context, caller.user, body.display_name),
  }),
  defineRoute({
    operationId: 'uploadPhoto',
    summary: "Set or replace the caller's photo",
    method: 'put',
    path: '/me/photo',
    access: 'user',
    body: uploadSchema,
    maxFileBytes: MAX_IMAGE_BYTES,
    response: userSchema,
    errors: ['unsupported_image', 'media_unavailable'],
    handle: ({ context, caller, body }) => setPhoto(context, caller.user, body.file),
  }),
  defineRoute({
    operationId: 'removePhoto',
    summary: "Remove the caller's photo",
    method: 'delete',
    path: '/me/photo',
    access: 'user',
    response: userSchema,
    errors: ['media_unavailable'],
    handle: ({ context, caller }) => setPhoto(context, caller.user, null),
  }),
];
