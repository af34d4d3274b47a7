import { Banner } from '../../components/kit';
import { useIsOnline } from '../../hooks/useStores';

const OfflineBanner = ({ message }) =>
  useIsOnline() ? null : (
    <Banner
      icon="cloud-off-outline"
      tone="caution"
      message={`You are offline. ${message}`}
    />
  );

export default OfflineBanner;
