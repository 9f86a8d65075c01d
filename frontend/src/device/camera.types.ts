export type PhotoSource = 'camera' | 'library';

/** An upright JPEG on this device. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface Camera {
  /** False in a browser, which opens a picker only from a tap. */
  opensWithoutTap: boolean;
  /** The addresses of the chosen photos: none when the person backs out. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'refused'>;
  /** Makes a photo ready to upload. Throws when the file is not a picture. */
  shrink(uri: string): Promise<LocalPhoto>;
  /** A multipart body with the photo as `image`. */
  asUpload(uri: string): Promise<FormData>;
  openSettings(): Promise<void>;
}
