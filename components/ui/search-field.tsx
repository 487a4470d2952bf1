import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { space } from '@/constants/layout';
import { useTheme } from '@/lib/theme/theme';
import { limits } from '@shared/limits';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useInputLook } from './use-input-look';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { input, frame, isFocused } = useInputLook();

  // A letter shows at once. Its results are drawn after it, and give way to the next letter.
  const [typed, setTyped] = useOptimistic(value);
  const change = (text: string) =>
    startTransition(() => {
      setTyped(text);
      onChangeText(text);
    });

  return (
    <View style={[frame, !isFocused && { borderColor: colors.border }]}>
      <View style={styles.icon}>
        <Icon name="search" size={22} color="muted" />
      </View>
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={typed}
        onChangeText={change}
        maxLength={limits.search.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {typed !== '' && (
        <IconButton
          icon="close"
          iconSize={20}
          color="muted"
          label={t('actions.clear')}
          onPress={() => change('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ icon: { width: space.xxl, alignItems: 'flex-end' } });
