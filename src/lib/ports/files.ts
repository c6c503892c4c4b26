export interface PickedFile {
  /** In bytes; null when the file's provider does not tell. */
  size: number | null;
  /** Decodes the file as UTF-8. */
  read(): Promise<string>;
}

export interface Files {
  /** Null when the owner cancels. */
  pick(): Promise<PickedFile | null>;
  /** Writes a JSON file and offers it through the share sheet. */
  share(name: string, text: string): Promise<void>;
}
