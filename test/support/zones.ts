export const TOKYO = () => 540;

/** With the clock changes of 2027. */
export const BERLIN = instant =>
  instant >= Date.UTC(2027, 2, 28, 1) && instant < Date.UTC(2027, 9, 31, 1)
    ? 120
    : 60;
