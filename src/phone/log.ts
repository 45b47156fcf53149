/** React Native passes this on to the system's log, in release builds too. */
export const log = (text: string): void => console.error(text);
