export interface StoredFile {
  /** Persist the name, never the URI: iOS moves the app's directories on an update. */
  fileName: string;
  mimeType: string;
}

/** A private directory for files that must survive a restart until they are uploaded. */
export interface AppFileSystem {
  /** Moves a temporary file into the directory and returns its unique name. */
  storeFile(temporaryUri: string): Promise<string>;
  getFileUri(fileName: string): string;
  appendToForm(form: FormData, fieldName: string, file: StoredFile): void;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
}
