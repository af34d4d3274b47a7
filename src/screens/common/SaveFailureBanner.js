import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '../../components/kit';
import { useStores } from '../../hooks/useStores';

const SaveFailureBanner = () =>
  useStore(useStores().conditions, ({ canSave }) => canSave) ? null : (
    <SafeAreaView edges={['bottom']}>
      <Banner
        icon="content-save-alert-outline"
        tone="danger"
        title="Your latest changes are not saved"
        message="Free some space on this phone, and keep Gablewise open until this goes away."
      />
    </SafeAreaView>
  );

export default SaveFailureBanner;
