import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import TabHeader from '../../components/layout/TabHeader';
import DataRows from './DataRows';
import DisplayRows from './DisplayRows';
import PrivacyRows from './PrivacyRows';
import WeighInRows from './WeighInRows';

const Settings = () => (
  <Page tab="Settings" header={<TabHeader title="Settings" />}>
    <ScrollBody>
      <DisplayRows />
      <WeighInRows />
      <PrivacyRows />
      <DataRows />
    </ScrollBody>
  </Page>
);

export default Settings;
