import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const SectionTitle = ({ icon, title, aside }) => (
  <Row>
    {icon && <Icon name={icon} />}
    <AppText role="heading" aria-level={2} variant="section" grow>
      {title}
    </AppText>
    {aside}
  </Row>
);

export default SectionTitle;
