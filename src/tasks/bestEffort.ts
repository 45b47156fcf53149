/** For tidying up, where a failure harms nothing and the user could do nothing about it. */
export const bestEffort = (chore: Promise<unknown>): Promise<unknown> =>
  chore.catch(() => undefined);
