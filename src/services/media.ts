export interface MediaFile {
  uri: string;
  mimeType: string;
  ownerId: string;
}

export interface MediaStore {
  /**
   * Stores the file under a new key that starts with `${ownerId}/`, and returns that key.
   * Progress runs from 0 to 1.
   */
  upload(file: MediaFile, onProgress: (fraction: number) => void): Promise<string>;
  /** Always the same address for the same key, since phones cache videos by address. */
  urlFor(key: string): string;
  remove(key: string): Promise<void>;
}
