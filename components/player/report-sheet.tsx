import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { FormField } from '@/components/ui/form-field';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useErrorText } from '@/hooks/use-error-text';
import { useHoldStory } from '@/hooks/use-follow-queue';
import { useOnline } from '@/hooks/use-online';
import { useReportStory } from '@/hooks/use-story';
import { newReportSchema } from '@shared/contracts/stories';
import { reportReasons } from '@shared/enums';
import { limits } from '@shared/limits';

import type { StorySheetProps } from './sheet-props';

/** What was typed stays when the sheet is closed, until it has been sent. */
export function ReportSheet({ story, visible, onClose }: StorySheetProps) {
  const { t } = useTranslation(['player', 'common']);
  const { errorText } = useErrorText();
  const online = useOnline();
  const sending = useReportStory();
  const form = useForm({ resolver: zodResolver(newReportSchema), defaultValues: { note: '' } });
  const { field: reason, fieldState } = useController({ control: form.control, name: 'reason' });
  const send = form.handleSubmit((report) => sending.mutate({ storyId: story.id, report }));
  useHoldStory(visible);

  if (sending.isSuccess) {
    const startAfresh = () => {
      form.reset();
      sending.reset();
    };
    return (
      <Sheet
        visible={visible}
        onClose={onClose}
        onClosed={startAfresh}
        title={t('report.thanksTitle')}
        footer={<Button label={t('common:actions.done')} onPress={onClose} />}
      >
        <Text color="muted">{t('report.thanksMessage')}</Text>
      </Sheet>
    );
  }

  const footer = (
    <>
      <OfflineBanner message={t('problem.needsConnection')} />
      {fieldState.error && <Banner tone="error" message={t('report.chooseReason')} />}
      {online && sending.error && <Banner tone="error" message={errorText(sending.error)} />}
      <Button label={t('report.send')} loading={sending.isPending} disabled={!online} onPress={send} />
    </>
  );
  return (
    <Sheet visible={visible} onClose={onClose} title={t('report.title')} footer={footer}>
      <Text variant="small" color="muted">
        {t('report.hint')}
      </Text>
      {reportReasons.map((choice) => (
        <ChoiceRow
          key={choice}
          label={t(`report.reasons.${choice}`)}
          selected={choice === reason.value}
          onPress={() => reason.onChange(choice)}
        />
      ))}
      <FormField
        control={form.control}
        name="note"
        label={t('report.note')}
        range={limits.reportNote}
        counted
        multiline
      />
    </Sheet>
  );
}
