import { LOGO } from '@gablewise/core/brand';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../utils/theming';

const Logo = ({ size, tone = 'white' }) => (
  <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
    <Path
      d={LOGO.path}
      fill="none"
      stroke={useTheme().colors[tone]}
      strokeWidth={LOGO.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default Logo;
