export type PickedDocument = {
  name: string;
  /** In bytes. Some providers don't say. */
  size: number | null;
  /** Copies it to where `Files` can read it, until `sweepPickerCopies`, and gives that path. */
  copyIn: () => Promise<string>;
};

/** Files that the user controls, outside the app. A call that fails rejects. */
export type Documents = {
  /** True on iOS, where an open save or share sheet is still there above a lock. */
  sheetsStayAboveApp: boolean;
  /** Null if the user cancels. */
  pick: () => Promise<PickedDocument | null>;
  /** Copies a scratch file to a place that the user chooses. False if they cancel. */
  save: (path: string, mimeType: string) => Promise<boolean>;
  /** Offers a scratch file to other apps. False unless one is known to have taken it. */
  share: (path: string, mimeType: string) => Promise<boolean>;
};
