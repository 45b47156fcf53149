import {StyleSheet, Text, type TextProps} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {spoken} from '../rules/words';
import type {ColorName} from '../theme/palettes';
import {TYPE, type TypeStyle} from '../theme/typography';

type AppTextProps = TextProps & {
  type?: TypeStyle;
  color?: ColorName;
  centered?: boolean;
  children: string;
};

const AppText = ({
  type = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: AppTextProps) => {
  const palette = usePalette();
  const inWords = spoken(props.children);
  return (
    <Text
      accessibilityLabel={inWords === props.children ? undefined : inWords}
      maxFontSizeMultiplier={2}
      style={[
        TYPE[type],
        {color: palette[color]},
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;
