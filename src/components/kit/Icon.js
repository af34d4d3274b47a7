import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../../utils/theming';

const Icon = ({ name, size = 20, tone = 'accent' }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useTheme().colors[tone]}
  />
);

export default memo(Icon);
