import { useMemo, useState } from 'react';
import { EmptyState, ErrorState } from '../../components/kit';
import Screen from '../../components/layout/Screen';
import { useDisplay } from '../../hooks/useDisplay';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { OpenReportContext } from '../../hooks/useOpenReport';
import { useReport } from '../../hooks/useReport';
import ReportHeader from './ReportHeader';
import ReportPanel from './ReportPanel';

/** The frame around a report's tabs, which are its children. */
const ReportScreen = ({ id, children }) => {
  const { record, report, error, retry } = useReport(id);
  const display = useDisplay(report?.currency);
  const [panel, openPanel] = useState(null);
  const open = useMemo(
    () => ({ report, display, openPanel }),
    [report, display],
  );
  useLeaveWhen(!record);
  if (!record) return null;

  return (
    <Screen hasPlainTop>
      <ReportHeader record={record} onOpen={openPanel} />
      {report && <OpenReportContext value={open}>{children}</OpenReportContext>}
      {error && (
        <ErrorState
          title="This report could not be opened"
          message={error.message}
          onRetry={retry}
        />
      )}
      {!report && !error && <EmptyState title="Opening the report" />}
      {panel && <ReportPanel name={panel} record={record} onOpen={openPanel} />}
    </Screen>
  );
};

export default ReportScreen;
