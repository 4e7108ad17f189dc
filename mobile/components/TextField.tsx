import { t } from '@dairy/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, maxFontScale, space, touchTarget, typeface } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { fieldBox, Labelled, type LabelledProps } from './Labelled';

const inputKinds = {
  text: {},
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  url: { inputMode: 'url', autoCapitalize: 'none' },
  password: { autoCapitalize: 'none', autoComplete: 'current-password' },
  multiline: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends LabelledProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  /** Called by Enter. The keyboard stays up, ready for the next field. */
  onSubmit?: () => unknown;
  kind?: keyof typeof inputKinds;
  pill?: boolean;
  /** For a figure that is read at arm's length. */
  large?: boolean;
  icon?: IconName;
  /** An icon button inside the box, at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  help,
  error,
  onChange,
  onSubmit,
  kind = 'text',
  pill,
  large,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const multiline = kind === 'multiline';
  const isFigure = kind === 'decimal' || kind === 'integer';
  const locked = input.editable === false;

  return (
    <Labelled label={label} hideLabel={hideLabel} help={help} error={error}>
      <View
        style={[
          fieldBox(palette, { error, focused }),
          pill && styles.pill,
          locked && { backgroundColor: palette.tile },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={palette.muted} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? help}
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={large ? 1.4 : maxFontScale}
          placeholderTextColor={palette.muted}
          cursorColor={palette.text}
          secureTextEntry={kind === 'password' && !revealed}
          // iOS number pads have no return key. Naming one makes React Native add it in a bar above the pad.
          returnKeyType={multiline ? undefined : onSubmit ? 'next' : 'done'}
          // Phones read submitBehavior and react-native-web reads blurOnSubmit.
          submitBehavior={multiline ? 'newline' : onSubmit ? 'submit' : 'blurAndSubmit'}
          blurOnSubmit={!multiline && !onSubmit}
          onSubmitEditing={() => onSubmit?.()}
          onChangeText={onChange}
          // Android selects again at the field's next layout, which the first digit causes, so the second would replace it.
          selectTextOnFocus={Platform.OS !== 'web' && isFigure && !focused && input.value !== ''}
          onFocus={(event) => {
            setFocused(true);
            // react-native-web selects on a timer, which swallows a digit typed at once.
            if (Platform.OS === 'web' && isFigure) (event.target as { select?: () => void }).select?.();
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, large && styles.large, { color: palette.text }]}
          {...inputKinds[kind]}
          {...input}
        />
        {kind === 'password' && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? t('Hide characters') : t('Show characters')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingVertical: 0,
    paddingHorizontal: space.md,
    fontFamily: typeface.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { minHeight: 54, paddingHorizontal: 2, fontFamily: typeface.semibold, fontSize: 26, textAlign: 'center' },
  pill: { borderRadius: corner.pill, paddingHorizontal: 6 },
  icon: { marginLeft: space.md, marginRight: -space.xs },
  multiline: { minHeight: 88, paddingVertical: space.md },
});
