import express, { type RequestHandler } from 'express';

/** Serves files whose names change with their content, so clients may cache them indefinitely. */
export function serveImmutableFiles(directory: string): RequestHandler {
  return express.static(directory, {
    redirect: false,
    setHeaders: (response) => {
      response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    },
  });
}
