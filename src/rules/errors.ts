/** Why something can't be done or used, in words written for the user. */
export class UserFacingError extends Error {}
