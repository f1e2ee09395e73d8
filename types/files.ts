/** A file that the user picked, dropped or opened with the app. Nothing is read until asked. */
export interface IncomingFile {
  name: string;
  sizeBytes: () => number;
  read: () => Promise<Uint8Array>;
  /** Removes the copy that the system made for the app, never the user's own file. */
  discard?: () => void;
}

export interface IncomingFileListener {
  onFiles: (files: IncomingFile[]) => void;
  /** Files are being dragged over the window. */
  onHover: (isHovering: boolean) => void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}
