// Separate queues, so that uploads cannot delay a sign-in. Together they leave one of libuv's four
// threads free, which token checks and file reads need.
import pLimit from 'p-limit';

export const runHashingTask = pLimit(2);
/** One at a time, because a large image needs much memory while it is decoded. */
export const runImageTask = pLimit(1);
