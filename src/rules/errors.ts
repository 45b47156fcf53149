/** Why something can't be done or used, in words written for the user. */
export class UserFacingError extends Error {}

/** The phone's disk refused a write. No other error may blame a full disk. */
export class StorageError extends UserFacingError {
  readonly cause: unknown;

  constructor(cause: unknown) {
    super(
      'Your phone’s storage may be full. Free up some space and try again.',
    );
    this.cause = cause;
  }
}

/** An error's type and call stack. Its message is left out, since that can quote the user's data. */
export const redactedTrace = (error: unknown): string => {
  if (!(error instanceof Error)) {
    return `A thrown ${typeof error}`;
  }
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length);
  return [error.name, ...frames].join('\n');
};
