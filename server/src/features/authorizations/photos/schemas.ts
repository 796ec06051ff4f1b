import { z } from 'zod';

export const photoReviewSchema = z.object({
  photo_url: z.string().meta({
    description: 'The `pending_photo_url` or `rep_photo_url` that the admin has looked at.',
  }),
  decision: z.enum(['approve', 'decline']),
});

export type PhotoReview = z.output<typeof photoReviewSchema>;
