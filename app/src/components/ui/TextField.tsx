import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { use, useId, useState, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { space } from '../../providers/theme/tokens';
import { typography } from '../../providers/theme/typography';
import { useColors } from '../../providers/theme/useColors';
import { useLayout } from '../../providers/theme/useLayout';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ScrollContext } from './Scroll';
import { Text } from './Text';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** The keyboard and autofill for each kind of thing typed. */
const kinds = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, autoComplete: 'email', inputMode: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  code: { ...verbatim, autoComplete: 'one-time-code', inputMode: 'numeric' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  zip: { autoComplete: 'postal-code', inputMode: 'numeric' },
  number: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  search: { ...verbatim, inputMode: 'search', enterKeyHint: 'search' },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    value: string | null | undefined;
    onChange: (value: string) => void;
    kind?: keyof typeof kinds;
    /** A unit after the value. */
    suffix?: string;
    ref?: Ref<TextInputInstance>;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  kind = 'text',
  suffix,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const t = useCommonText();
  const box = useBoxStyles();
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useLayout();
  const { noteFocus } = use(ScrollContext);
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <Field {...{ label, hideLabel, hint, error, noteId }}>
      <View
        style={[
          box.box,
          isFocused && box.focused,
          error !== undefined && box.invalid,
          props.editable === false && box.off,
          isSecret && styles.withButton,
        ]}
      >
        {kind === 'search' && <Icon icon={Search} tone="muted" />}
        {kind === 'money' && <Text tone="muted">$</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(Platform.OS === 'web' && {
            'aria-invalid': Boolean(error),
            'aria-describedby': (error ?? hint) && noteId,
          })}
          value={value ?? ''}
          onChangeText={onChange}
          secureTextEntry={isSecret && !isRevealed}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setIsFocused(true);
            noteFocus();
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            kind === 'multiline' && { minHeight: 24 + 66 * fontScale, textAlignVertical: 'top' },
            style,
          ]}
          {...kinds[kind]}
          {...props}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
        {isSecret && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            tone="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  // The box shows the focus.
  input: {
    ...typography.body,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    color: colors.text,
    outlineWidth: 0,
  },
  withButton: { paddingRight: 0, gap: 0 },
}));
