import pLimit from 'p-limit';

/**
 * Queues password hashing and image encoding. Otherwise a burst of either would occupy every core
 * and the whole libuv thread pool, which token checks and file reads also need.
 */
export const runCpuIntensiveTask = pLimit(2);
