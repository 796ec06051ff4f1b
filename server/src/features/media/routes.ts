import express, { Router } from 'express';
import type { Context } from '../../context.ts';
import { findUnusedKeys } from './queries.ts';

/** Serves only the files that a row refers to, so a removal applies even before its file is deleted. */
export function createMediaRouter({ config, verificationDatabase }: Context): Router {
  const router = Router();
  router.use(async (request, _response, next) => {
    const unusedKeys = await findUnusedKeys(verificationDatabase, [request.path.slice(1)]);
    next(unusedKeys.length > 0 ? 'router' : undefined);
  });
  router.use(express.static(config.mediaDirectory));
  return router;
}
