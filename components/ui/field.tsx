import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';
import { countCharacters } from '@shared/text';

import { ErrorNote } from './error-note';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useInputLook } from './use-input-look';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a count. Typing past it is allowed, so that pasted text is never cut. */
  maxCharacters?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  maxCharacters,
  trailing,
  secureTextEntry,
  style,
  ...props
}: FieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { input, frame } = useInputLook(props);
  const [isRevealed, setRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text aria-hidden variant="small" weight="bold" style={styles.label}>
          {label}
        </Text>
        {maxCharacters !== undefined && (
          <Count used={countCharacters(props.value ?? '')} max={maxCharacters} />
        )}
      </View>
      <View
        style={[
          frame,
          error !== undefined && { borderColor: colors.danger, backgroundColor: colors.surface },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          {...props}
          {...input}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[input.style, props.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            color="muted"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? <ErrorNote message={error} /> : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

function Count({ used, max }: { used: number; max: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" color={used > max ? 'danger' : 'muted'}>
      {t('characterCount', { used, max })}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  label: { flex: 1 },
  multiline: { minHeight: 104, paddingTop: space.md, textAlignVertical: 'top' },
});
