import type {FallbackProps} from 'react-error-boundary';
import EmptyState from '../components/feedback/EmptyState';
import Button from '../components/forms/Button';
import Page from '../components/layout/Page';
import ScrollBody from '../components/layout/ScrollBody';

const Crashed = ({resetErrorBoundary}: FallbackProps) => (
  <Page>
    <ScrollBody>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="That screen could not be shown. Everything you saved is still here.">
        <Button label="Back to Home" onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollBody>
  </Page>
);

export default Crashed;
