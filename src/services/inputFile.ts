/** A file from the camera, a picker or an incoming share. */
export interface InputFile {
  uri: string;
  /** The name to show in messages. */
  name: string;
  mimeType: string | null;
  byteCount: number | null;
  /** Identifies a copy that the system offers again after a kill. No other copy ever has it. */
  resumeKey?: string;
}
