import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NightScene } from '@/components/cover/night-scene';
import { LanguageSheet } from '@/components/settings/language-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CrescentDivider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTENT_WIDTH, space, TOUCH_TARGET } from '@/constants/layout';
import { palettes } from '@/constants/palettes';
import { useLanguage } from '@/lib/i18n/i18n';
import { languageNames } from '@/lib/i18n/languages';
import { chooseLanguage } from '@/lib/interface-language';
import type { ScreenProps } from '@/lib/routes';
import { useSession } from '@/lib/session/session';
import { ThemeScope } from '@/lib/theme/theme';

/** On a small phone the picture gives way, so that both buttons show without scrolling. */
const ROOM_FOR_WORDS = 400;
const PICTURE_SHARE = 0.47;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common', 'settings']);
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const language = useLanguage();
  const ending = useSession((session) => session.ending);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <ThemeScope name="night">
      <StatusBar style="light" />
      <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.content}>
        <NightScene
          width={width}
          height={Math.max(0, Math.min(height * PICTURE_SHARE, height - bottom - ROOM_FOR_WORDS))}
        />
        <View style={[styles.column, { paddingBottom: bottom + space.lg }]}>
          <View style={styles.words}>
            <View>
              <Text role="heading" variant="storyTitle" size={40} color="primary" align="center">
                {t('common:appName')}
              </Text>
              <CrescentDivider />
            </View>
            <Text size={18} align="center">
              {t('welcome.tagline')}
            </Text>
            {ending === 'expired' || ending === 'deleted' ? (
              <Banner message={t(`welcome.${ending}`)} />
            ) : (
              <Text variant="small" color="muted" align="center">
                {t('welcome.promise')}
              </Text>
            )}
          </View>
          <Button label={t('welcome.signUp')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="outline"
            label={t('welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Touchable
            aria-label={t('welcome.language', { language: languageNames[language] })}
            style={styles.language}
            onPress={() => setIsChoosing(true)}
          >
            <Icon name="language" size={20} color="muted" />
            <Text color="muted">{languageNames[language]}</Text>
            <Icon name="expand-more" size={20} color="muted" />
          </Touchable>
        </View>
      </ScrollView>
      <LanguageSheet
        title={t('settings:appLanguage')}
        visible={isChoosing}
        selected={language}
        onChoose={chooseLanguage}
        onClose={() => setIsChoosing(false)}
      />
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palettes.night.background },
  content: { flexGrow: 1, alignItems: 'center' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 10,
    paddingHorizontal: space.gutter,
  },
  words: { flexGrow: 1, gap: space.md, paddingBottom: space.sm },
  language: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
  },
});
