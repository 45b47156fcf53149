import Page from '../../components/Page';
import ScrollBody from '../../components/ScrollBody';
import TabHeader from '../../components/TabHeader';
import DisplayRows from './DisplayRows';
import WeighInRows from './WeighInRows';

const Settings = () => (
  <Page tab="Settings" header={<TabHeader title="Settings" />}>
    <ScrollBody>
      <DisplayRows />
      <WeighInRows />
    </ScrollBody>
  </Page>
);

export default Settings;
