import Share from 'react-native-share';
import { failWith } from './failWith';

export const shareSheet = {
  async shareLink({ title, message, url }) {
    await Share.open({
      title,
      subject: title,
      message,
      url,
      failOnCancel: false,
    }).catch(failWith('The link could not be shared. Try again.'));
  },
};
