import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecord } from '../../hooks/useReport';
import { useWorkspace } from '../../hooks/useStores';
import { showAboveList } from '../common/openReport';

/** A step's record. The steps close once it is finished or deleted, here or elsewhere. */
export const useDraftRecord = id => {
  const navigation = useNavigation();
  const { reports } = useWorkspace();
  useEffect(
    () =>
      reports.subscribe(({ [id]: now }, { [id]: before }) => {
        if (before && !now) showAboveList(navigation, id, []);
        else if (before?.draft && !now.draft)
          showAboveList(navigation, id, ['Report']);
      }),
    [reports, navigation, id],
  );
  return useRecord(id);
};
