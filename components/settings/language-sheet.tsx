import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/choice-row';
import { Sheet } from '@/components/ui/sheet';
import { space } from '@/constants/layout';
import { languageNames } from '@/lib/i18n/languages';
import { type Language, languages } from '@shared/enums';

interface Props {
  title: string;
  visible: boolean;
  selected?: Language;
  onChoose: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet({ selected, onChoose, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} style={styles.choices}>
        {languages.map((language) => (
          <ChoiceRow
            key={language}
            label={languageNames[language]}
            language={language}
            selected={language === selected}
            onPress={() => {
              sheet.onClose();
              onChoose(language);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
