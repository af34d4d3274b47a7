import Button from './Button';
import EmptyState from './EmptyState';

const ErrorState = ({ title, message, onRetry }) => (
  <EmptyState
    icon="alert-circle-outline"
    tone="danger"
    title={title}
    message={message}
  >
    <Button title="Try again" icon="refresh" onPress={onRetry} />
  </EmptyState>
);

export default ErrorState;
