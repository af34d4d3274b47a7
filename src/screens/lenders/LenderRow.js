import { Avatar, Chip, ListRow } from '../../components/kit';

export const NO_LENDERS = 'Save a lender to share reports in one tap';

const LenderRow = ({
  lender: { name, company, email },
  action,
  icon,
  ...props
}) => (
  <ListRow
    leading={<Avatar name={name} size={40} />}
    title={name}
    detail={[company, email].filter(Boolean).join('\n')}
    trailing={<Chip large icon={icon} title={action} />}
    {...props}
  />
);

export default LenderRow;
