import type {AppFileSystem, StoredFile} from '@core/fileSystem/AppFileSystem';

export class InMemoryFileSystem implements AppFileSystem {
  readonly fileNames = new Set<string>();
  isFull = false;
  private storedFileCount = 0;

  async storeFile(temporaryUri: string): Promise<string> {
    if (this.isFull) {
      throw new Error(`no space left for ${temporaryUri}`);
    }
    this.storedFileCount += 1;
    const fileName = `file-${this.storedFileCount}`;
    this.fileNames.add(fileName);
    return fileName;
  }

  getFileUri(fileName: string): string {
    return `file:///uploads/${fileName}`;
  }

  appendToForm(form: FormData, fieldName: string, file: StoredFile): void {
    form.append(fieldName, file.fileName);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.fileNames];
  }

  async deleteFile(fileName: string): Promise<void> {
    this.fileNames.delete(fileName);
  }
}
