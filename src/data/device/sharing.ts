import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Sharing } from '../services/device';

const A4_POINTS = { width: 595, height: 842 };

async function pdfOf(html: string): Promise<string> {
  return (await printToFileAsync({ html, ...A4_POINTS })).uri;
}

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export const deviceSharing: Sharing = {
  async print(html) {
    await printAsync({ uri: await pdfOf(html) }).catch((error: Error & { code?: string }) => {
      // iOS rejects when the user closes the print sheet.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
  async sharePdf(html, dialogTitle) {
    const type = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
    await shareAsync(await pdfOf(html), { ...type, dialogTitle });
  },
  shareText,
  async mail({ to, subject, body }) {
    const fields = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    // A clinic's phone may have no mail app.
    await Linking.openURL(`mailto:${encodeURIComponent(to)}?${fields}`).catch(() =>
      shareText(body),
    );
  },
};
