import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/layout';
import { useAccount } from '@/hooks/use-account';
import { useDraft } from '@/hooks/use-draft';
import { useOnline } from '@/hooks/use-online';
import { useSubmitDraft } from '@/hooks/use-submit-draft';
import { STORY_COST } from '@shared/limits';

import { CreateHeader } from './create-header';
import { RefusalBanner } from './refusal-banner';
import { ReviewLines } from './review-lines';
import { SequelCard } from './sequel-card';
import { StepTitle } from './step-title';

export function ReviewStep() {
  const { t } = useTranslation('create');
  const online = useOnline();
  const { choices } = useDraft();
  const { submit, isPending, error } = useSubmitDraft(choices);

  return (
    <Screen
      header={<CreateHeader />}
      footer={
        <>
          <OfflineBanner message={t('offline')} />
          {online && error && <RefusalBanner error={error} />}
          <Cost />
          <Button label={t('review.create')} loading={isPending} disabled={!online} onPress={submit} />
        </>
      }
    >
      <StepTitle title={t(choices.sequelOf ? 'sequel.title' : 'review.title')} hint={t('review.hint')} />
      {choices.sequelOf && <SequelCard storyId={choices.sequelOf} />}
      <ReviewLines />
    </Screen>
  );
}

function Cost() {
  const { t } = useTranslation('create');
  const account = useAccount().data;
  return (
    <View style={styles.cost}>
      <Icon name="auto-awesome" size={18} color="gold" />
      <View style={styles.amounts}>
        <Text variant="small" weight="bold">
          {t('review.cost', { count: STORY_COST })}
        </Text>
        {account && (
          <Text variant="small" color="muted">
            {t('review.balance', { count: account.creditBalance })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cost: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  amounts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
