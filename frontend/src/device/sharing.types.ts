import type { View } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** `offered` means that the system's own sheet took over. A browser without one downloads or copies instead. */
export type ShareOutcome = 'offered' | 'downloaded' | 'copied';

export interface Sharing {
  shareFile(file: TextFile): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
  /** Shares a PNG of a mounted view. */
  sharePicture(picture: { name: string; view: View }): Promise<ShareOutcome>;
  /** A browser opens its print dialog, which can save the page as a PDF. */
  sharePdf(page: { name: string; html: string }): Promise<ShareOutcome>;
}
