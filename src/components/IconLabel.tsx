import {StyleSheet} from 'react-native';
import Icon, {type IconName} from './Icon';
import Row from './layout/Row';
import TitledText from './TitledText';

export type IconLabelProps = {icon?: IconName; label: string; caption?: string};

/** The left side of a settings row. */
const IconLabel = ({icon, label, caption}: IconLabelProps) => (
  <Row style={styles.label}>
    {icon && <Icon name={icon} size={20} />}
    <TitledText title={label} type="body" captions={[caption]} />
  </Row>
);

const styles = StyleSheet.create({
  label: {flexGrow: 1, flexShrink: 1, minHeight: 48, paddingVertical: 6},
});

export default IconLabel;
