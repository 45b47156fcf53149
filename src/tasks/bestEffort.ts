/** For a chore whose failure loses nothing, and which the user could do nothing about. */
export const bestEffort = (chore: Promise<unknown>): Promise<unknown> =>
  chore.catch(() => undefined);
