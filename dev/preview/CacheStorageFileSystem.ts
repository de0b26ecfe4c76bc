import type {AppFileSystem, StoredFile} from '@core/fileSystem/AppFileSystem';

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export class CacheStorageFileSystem implements AppFileSystem {
  private readonly files = new Map<string, {blob: Blob; uri: string}>();

  private constructor(private readonly cache: Cache) {}

  /** Loads the stored files, because `getFileUri` is synchronous. */
  static async open(): Promise<CacheStorageFileSystem> {
    const cache = await caches.open('baton-uploads');
    const fileSystem = new CacheStorageFileSystem(cache);
    for (const request of await cache.keys()) {
      const [response] = await cache.matchAll(request);
      const fileName = new URL(request.url).pathname.slice(1);
      fileSystem.registerFile(fileName, await response.blob());
    }
    return fileSystem;
  }

  async storeFile(temporaryUri: string): Promise<string> {
    const fileName = crypto.randomUUID();
    const blob = await (await fetch(temporaryUri)).blob();
    await this.cache.put(`/${fileName}`, new Response(blob));
    this.registerFile(fileName, blob);
    return fileName;
  }

  getFileUri(fileName: string): string {
    return this.files.get(fileName)?.uri ?? '';
  }

  appendToForm(
    form: FormData,
    fieldName: string,
    {fileName}: StoredFile,
  ): void {
    const file = this.files.get(fileName);
    if (!file) {
      throw new Error(`fileName (${fileName}) is not stored`);
    }
    form.append(fieldName, file.blob);
  }

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async deleteFile(fileName: string): Promise<void> {
    URL.revokeObjectURL(this.getFileUri(fileName));
    this.files.delete(fileName);
    await this.cache.delete(`/${fileName}`);
  }

  private registerFile(fileName: string, blob: Blob): void {
    this.files.set(fileName, {blob, uri: URL.createObjectURL(blob)});
  }
}
