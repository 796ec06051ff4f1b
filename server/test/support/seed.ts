/** Fixed, so that a failure repeats. Set TEST_SEED to explore other inputs. */
export const SEED = Number(process.env.TEST_SEED ?? 1);
