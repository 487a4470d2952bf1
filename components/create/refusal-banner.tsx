import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useErrorText } from '@/hooks/use-error-text';
import { ApiError, hasCode } from '@/lib/api/api-error';
import { reviseStep } from '@/lib/stores/draft';

/** Why a story was not started, and what to do about it. */
export function RefusalBanner({ error }: { error: Error }) {
  const { t } = useTranslation('create');
  const reason = useErrorText().errorText(error);
  const field = error instanceof ApiError ? error.field : undefined;

  if (field === 'theme') {
    const action = { label: t('review.change'), onPress: () => reviseStep('theme') };
    return <Banner tone="error" message={t('review.rejected', { reason })} action={action} />;
  }
  if (field === 'sequelOf') return <Banner tone="error" message={t('sequel.gone')} />;
  if (field === 'childIds') return <Banner tone="error" message={t('review.childGone')} />;
  return (
    <Banner
      tone="error"
      message={hasCode(error, 'content_rejected') ? t('review.profileRejected', { reason }) : reason}
    />
  );
}
