import Page from '../../components/Page';
import ScrollBody from '../../components/ScrollBody';
import TabHeader from '../../components/TabHeader';
import DisplayRows from './DisplayRows';

const Settings = () => (
  <Page tab="Settings" header={<TabHeader title="Settings" />}>
    <ScrollBody>
      <DisplayRows />
    </ScrollBody>
  </Page>
);

export default Settings;
