import Share from 'react-native-share';

import { UserFacingError } from '@/types/errors';
import type { ShareSheet } from '@/types/shareSheet';

/** Android derives the file type from the URL, and finds none if these characters are unescaped. */
function escapePunctuation(uri: string): string {
  return uri.replace(/['!~]/g, character => `%${character.charCodeAt(0).toString(16)}`);
}

export const shareSheet: ShareSheet = {
  async sharePdf({ uri }) {
    try {
      await Share.open({
        url: escapePunctuation(uri),
        type: 'application/pdf',
        failOnCancel: false,
      });
    } catch {
      throw new UserFacingError('The PDF could not be shared. Try again, or choose another app.');
    }
  },
};
