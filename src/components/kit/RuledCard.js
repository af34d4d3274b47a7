import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';
import SectionTitle from './SectionTitle';

/** A card with an optional title, and a rule between its children. */
const RuledCard = ({ icon, title, aside, children, ...props }) => (
  <Card {...props}>
    {title && <SectionTitle icon={icon} title={title} aside={aside} />}
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {(title || index > 0) && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

export default RuledCard;
