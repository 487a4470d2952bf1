import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNote } from '@/components/ui/error-note';
import { TOUCH_TARGET } from '@/constants/layout';
import { useErrorText } from '@/hooks/use-error-text';
import { useOnline } from '@/hooks/use-online';
import { usePreview } from '@/hooks/use-preview';
import { useStoryDefaults } from '@/hooks/use-story-defaults';
import { namePreviewSchema } from '@shared/contracts/voices';

/** Says a spelling aloud, in the family's usual language and voice. */
export function HearName({ spelling }: { spelling: string }) {
  const { t } = useTranslation('children');
  const { errorText } = useErrorText();
  const online = useOnline();
  const preview = usePreview();

  const spokenName = namePreviewSchema.shape.spokenName.safeParse(spelling).data ?? '';
  const clip = { kind: 'name', ...useStoryDefaults(), spokenName } as const;
  const status = preview.statusOf(clip);

  return (
    <View style={styles.hear}>
      <Button
        variant="outline"
        icon={status === 'playing' ? 'stop' : 'volume-up'}
        label={t(status === 'playing' ? 'form.stopHearing' : 'form.hear')}
        loading={status === 'loading'}
        disabled={!online || !spokenName}
        onPress={() => preview.toggle(clip)}
        style={styles.button}
      />
      {preview.error ? <ErrorNote message={errorText(preview.error)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hear: { gap: 6 },
  button: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET },
});
