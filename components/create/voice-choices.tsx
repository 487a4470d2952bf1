import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/layout';
import { useErrorText } from '@/hooks/use-error-text';
import { usePreview, usePreviewProgress } from '@/hooks/use-preview';
import { type Language, type Voice, voices } from '@shared/enums';

interface VoiceChoicesProps {
  language: Language;
  selected: Voice;
  onChoose: (voice: Voice) => void;
}

export function VoiceChoices({ language, selected, onChoose }: VoiceChoicesProps) {
  const { t } = useTranslation(['create', 'common']);
  const { errorText } = useErrorText();
  const preview = usePreview();

  return (
    <>
      {preview.error ? <Banner tone="error" message={errorText(preview.error)} /> : null}
      <View role="radiogroup" aria-label={t('voice.narrator')} style={styles.voices}>
        {voices.map((voice) => {
          const clip = { kind: 'voice', voice, language } as const;
          const status = preview.statusOf(clip);
          const name = t(`common:voices.${voice}.name`);
          return (
            <ChoiceRow
              key={voice}
              label={name}
              description={t(`common:voices.${voice}.description`)}
              selected={voice === selected}
              onPress={() => onChoose(voice)}
              leading={
                <Touchable
                  aria-label={t(status === 'idle' ? 'voice.preview' : 'voice.stopPreview', { voice: name })}
                  onPress={() => preview.toggle(clip)}
                >
                  {status === 'idle' ? (
                    <ProgressRing value={0}>
                      <Icon name="play-arrow" />
                    </ProgressRing>
                  ) : (
                    <SoundingRing isLoading={status === 'loading'} />
                  )}
                </Touchable>
              }
            />
          );
        })}
      </View>
    </>
  );
}

function SoundingRing({ isLoading }: { isLoading: boolean }) {
  const progress = usePreviewProgress();
  return (
    <ProgressRing value={isLoading ? undefined : progress}>
      <Icon name="pause" />
    </ProgressRing>
  );
}

const styles = StyleSheet.create({ voices: { gap: space.sm } });
