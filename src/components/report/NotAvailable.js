import { NOT_AVAILABLE } from '@gablewise/core/notices';
import { EmptyState } from '../kit';
import TabPage from './TabPage';

const NotAvailable = props => (
  <TabPage>
    <EmptyState tone="neutral" title={NOT_AVAILABLE} {...props} />
  </TabPage>
);

export default NotAvailable;
