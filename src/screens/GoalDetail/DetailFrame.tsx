import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import Pane from '../../components/layout/Pane';
import TabHeader from '../../components/layout/TabHeader';
import type {Navigation} from '../../routes';
import GoalActions, {type GoalActionsProps} from './GoalActions';
import {useIsBesideList} from './useIsBesideList';

/** `footer` takes the place of "Log weight". */
type DetailFrameProps = PropsWithChildren<
  GoalActionsProps & {footer?: ReactNode}
>;

/** The header and the main action around a goal or a kept weight. */
const DetailFrame = ({footer, children, ...props}: DetailFrameProps) => {
  const {goal, name} = props;
  const navigation = useNavigation<Navigation>();
  const actions = <GoalActions {...props} />;

  if (useIsBesideList()) {
    return (
      <Pane
        maxWidth="100%"
        showsToast={false}
        header={<TabHeader title={name}>{actions}</TabHeader>}
        footer={!goal.archived && footer}>
        {children}
      </Pane>
    );
  }
  const logWeight = (
    <Button
      label="Log weight"
      icon="scale-outline"
      onPress={() => navigation.navigate('LogWeight', {goalId: goal.id})}
    />
  );
  return (
    <Page
      header={
        <PageHeader title={name} onBack={navigation.goBack}>
          {actions}
        </PageHeader>
      }
      footer={!goal.archived && (footer || logWeight)}>
      {children}
    </Page>
  );
};

export default DetailFrame;
