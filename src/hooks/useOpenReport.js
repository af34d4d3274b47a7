import { createContext, useContext } from 'react';

export const OpenReportContext = createContext(null);

/** {report, display, openPanel}, for the tabs of the report on screen. */
export const useOpenReport = () => useContext(OpenReportContext);
