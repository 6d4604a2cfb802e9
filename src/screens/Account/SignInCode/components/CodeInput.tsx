import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Flex';
import { FontScaleLimit } from '../../../../components/atoms/FontScaleLimit';
import { createStylesHook, radii } from '../../../../theme';
import { createRange } from '../../../../utils/collections';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over six boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const styles = useStyles();

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // Input past the sixth digit starts a new code. Shifting the old one would use up its attempts.
    onChange(
      digits.length > CODE_LENGTH ? digits.slice(code.length, code.length + CODE_LENGTH) : digits,
    );
  }
  return (
    <View>
      <FontScaleLimit>
        <Row aria-hidden>
          {createRange(CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                styles.box,
                hasError && code.length === CODE_LENGTH && styles.invalidBox,
                index === code.length && styles.activeBox,
              ]}
            >
              <AppText variant="title1" font="bold">
                {code[index]}
              </AppText>
            </View>
          ))}
        </Row>
      </FontScaleLimit>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={handleChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  activeBox: {
    borderWidth: 2,
    borderColor: colors.selected,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 3px ${colors.highlight}`,
  },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.dangerSubtle },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
