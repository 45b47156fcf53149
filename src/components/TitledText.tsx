import {StyleSheet, View} from 'react-native';
import type {TypeStyle} from '../theme/typography';
import AppText from './AppText';

type TitledTextProps = {
  title: string;
  type?: TypeStyle;
  /** Empty ones are left out. */
  captions: (string | null | undefined | false)[];
};

/** A title over its captions, taking the spare width of a row. */
const TitledText = ({title, type = 'label', captions}: TitledTextProps) => (
  <View style={styles.block}>
    <AppText type={type}>{title}</AppText>
    {captions.map((caption, index) =>
      caption ? (
        <AppText key={index} type="caption" color="muted">
          {caption}
        </AppText>
      ) : null,
    )}
  </View>
);

const styles = StyleSheet.create({
  block: {flexGrow: 1, flexShrink: 1, gap: 1},
});

export default TitledText;
