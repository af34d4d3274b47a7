import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HazardsTab from '../screens/report/HazardsTab';
import InvestmentTab from '../screens/report/investment/InvestmentTab';
import KeyMetricsTab from '../screens/report/keyMetrics/KeyMetricsTab';
import MarketTab from '../screens/report/MarketTab';
import PhotosTab from '../screens/report/PhotosTab';
import RenovationTab from '../screens/report/RenovationTab';
import ReportScreen from '../screens/report/ReportScreen';
import ReportTabBar from '../screens/report/ReportTabBar';
import SchoolsTab from '../screens/report/SchoolsTab';
import ValueChartTab from '../screens/report/ValueChartTab';

const Tabs = createBottomTabNavigator();

const TABS = [
  ['Key Metrics', 'view-dashboard', KeyMetricsTab],
  ['Investment', 'cash-multiple', InvestmentTab],
  ['Value Chart', 'chart-line', ValueChartTab],
  ['Hazards', 'shield-alert', HazardsTab],
  ['Schools', 'school', SchoolsTab],
  ['Local Market', 'home-group', MarketTab],
  ['Renovation', 'hammer-wrench', RenovationTab],
  ['Photos', 'image-multiple', PhotosTab],
];

const renderTabBar = props => <ReportTabBar {...props} />;

const ReportTabs = ({ route }) => (
  <ReportScreen id={route.params.id}>
    <Tabs.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(([name, icon, component]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon }}
        />
      ))}
    </Tabs.Navigator>
  </ReportScreen>
);

export default ReportTabs;
