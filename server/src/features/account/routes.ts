import { defineRoute } from '../../http/route.ts';
import { IMAGE_UPLOAD_LIMITS } from '../../http/userLimits.ts';
import { uploadSchema } from '../../lib/fields.ts';
import { MAX_IMAGE_BYTES } from '../media/storage.ts';
import { deleteAccount } from './deletion.ts';
import { formatUser, setDisplayName, setPhoto } from './profile.ts';
import { profileInputSchema, userSchema } from './schemas.ts';

export const accountRoutes = [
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
    userLimits: IMAGE_UPLOAD_LIMITS,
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
    handle: ({ context, caller }) => setPhoto(context, caller.user, null),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Delete the caller's account and revoke their pending and active authorizations",
    method: 'delete',
    path: '/account',
    access: 'user',
    status: 204,
    errors: ['last_company_admin'],
    handle: ({ context, caller }) => deleteAccount(context, caller),
  }),
];
