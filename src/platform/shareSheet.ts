import Share from 'react-native-share';

import { UserFacingError } from '@/types/errors';
import type { ShareSheet } from '@/types/shareSheet';

export const shareSheet: ShareSheet = {
  async sharePdf({ uri }) {
    try {
      await Share.open({ url: uri, type: 'application/pdf', failOnCancel: false });
    } catch {
      throw new UserFacingError('The PDF could not be shared. Try again, or choose another app.');
    }
  },
};
