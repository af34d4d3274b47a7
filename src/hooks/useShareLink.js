import { formatDate } from '@gablewise/core/format';
import { titleOf } from '../utils/reportRecord';
import { useAction } from './useAction';
import { useWorkspace } from './useStores';

/** Hands a fresh link to the report's PDF to the system's share sheet. */
export const useShareLink = reportId => {
  const { services, reports, sending } = useWorkspace();
  return useAction('The link could not be shared', async () => {
    const title = `Property report: ${titleOf(reports.get(reportId))}`;
    const { url, expiresAt } = await sending.createLink(reportId);
    await services.shareSheet.shareLink({
      title,
      message: `${title}. The link expires on ${formatDate(expiresAt)}.`,
      url,
    });
  });
};
