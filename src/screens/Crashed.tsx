import type {FallbackProps} from 'react-error-boundary';
import Button from '../components/Button';
import Page from '../components/Page';
import Prompt from '../components/Prompt';
import ScrollBody from '../components/ScrollBody';

const Crashed = ({resetErrorBoundary}: FallbackProps) => (
  <Page>
    <ScrollBody>
      <Prompt
        icon="construct-outline"
        title="Something went wrong"
        message="That screen could not be shown. Everything you saved is still here.">
        <Button label="Back to Home" onPress={resetErrorBoundary} />
      </Prompt>
    </ScrollBody>
  </Page>
);

export default Crashed;
