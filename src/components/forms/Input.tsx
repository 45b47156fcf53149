import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {TOUCH_TARGET} from '../../theme/sizes';
import {TYPE} from '../../theme/typography';

type InputProps = Omit<TextInputProps, 'style'> & {label: string};

const Input = ({label, textAlign, ...props}: InputProps) => {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      style={[styles.input, {color: palette.text, textAlign}]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
  },
});

export default Input;
