import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareOutcome, Sharing } from './sharing.types';

const A4_POINTS = { width: 595, height: 842 };
// iOS takes its margins from here, and Android from the page's own CSS.
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
// Android also refuses an address that holds a square bracket or a caret.
const UNSAFE_IN_FILE_NAME = /[\\/:*?"<>|#%[\]^]/g;

/** The receiver sees the file's name, so it is written under that name first. */
async function offer(
  name: string,
  mimeType: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<ShareOutcome> {
  const file = new File(Paths.cache, name.replace(UNSAFE_IN_FILE_NAME, '-'));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return 'offered';
}

export const sharing: Sharing = {
  shareFile: ({ name, mimeType, text }) => offer(name, mimeType, text, 'utf8'),

  // expo-sharing takes only files, and a chat should get the words themselves.
  async shareText(message) {
    await Share.share({ message });
    return 'offered';
  },

  async sharePicture({ name, view }) {
    return offer(name, 'image/png', await captureRef(view, { format: 'png', result: 'base64' }), 'base64');
  },

  async sharePdf({ name, html }) {
    const { base64 = '' } = await printToFileAsync({
      html,
      ...A4_POINTS,
      margins: MARGIN_POINTS,
      base64: true,
    });
    return offer(name, 'application/pdf', base64, 'base64');
  },
};
