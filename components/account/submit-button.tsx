import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

interface Props {
  form: { submit(): void; isSending: boolean; failure?: string };
  label: string;
}

export function SubmitButton({ form, label }: Props) {
  return (
    <>
      {form.failure && <Banner tone="error" message={form.failure} />}
      <Button label={label} loading={form.isSending} onPress={form.submit} />
    </>
  );
}
