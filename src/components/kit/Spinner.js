import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../utils/theming';

const Spinner = ({ tone = 'accent', size }) => (
  <ActivityIndicator
    accessibilityLabel="Working"
    size={size}
    color={useTheme().colors[tone]}
  />
);

export default Spinner;
