import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {nanoid} from '@reduxjs/toolkit';
import type {AppFileSystem, StoredFile} from './AppFileSystem';

const UPLOAD_DIRECTORY = `${DocumentDirectoryPath}/uploads`;

function ensureDirectory(): Promise<void> {
  return mkdir(UPLOAD_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
}

export class NativeFileSystem implements AppFileSystem {
  async storeFile(temporaryUri: string): Promise<string> {
    // The iOS players select a decoder by the extension.
    const extension = temporaryUri.match(/\.\w+$/)?.[0] ?? '';
    const fileName = nanoid() + extension;
    await ensureDirectory();
    // react-native-fs removes the file:// scheme but does not decode the path.
    await moveFile(
      decodeURIComponent(temporaryUri),
      `${UPLOAD_DIRECTORY}/${fileName}`,
    );
    return fileName;
  }

  getFileUri(fileName: string): string {
    return `file://${UPLOAD_DIRECTORY}/${fileName}`;
  }

  /** React Native reads a part that has a `uri` natively, so the bytes never enter JavaScript. */
  appendToForm(
    form: FormData,
    fieldName: string,
    {fileName, mimeType}: StoredFile,
  ): void {
    form.append(fieldName, {
      uri: this.getFileUri(fileName),
      name: fileName,
      type: mimeType,
    });
  }

  async listFileNames(): Promise<string[]> {
    await ensureDirectory();
    return readdir(UPLOAD_DIRECTORY);
  }

  deleteFile(fileName: string): Promise<void> {
    return unlink(`${UPLOAD_DIRECTORY}/${fileName}`);
  }
}
