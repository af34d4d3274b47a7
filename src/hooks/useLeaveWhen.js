import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back once what the screen shows is gone, deleted here or elsewhere. */
export const useLeaveWhen = isGone => {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isGone) navigation.goBack();
    }, [isGone, navigation]),
  );
};
