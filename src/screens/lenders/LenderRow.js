import { Avatar, ListRow } from '../../components/kit';

export const NO_LENDERS = 'Save a lender to share reports in one tap';

const LenderRow = ({ lender: { name, company, email }, ...props }) => (
  <ListRow
    leading={<Avatar name={name} size={40} />}
    title={name}
    detail={[company, email].filter(Boolean).join(' · ')}
    {...props}
  />
);

export default LenderRow;
