import { useState } from 'react';

import { ChildForm } from '@/components/children/child-form';
import { useChildren } from '@/hooks/use-children';
import type { ScreenProps } from '@/lib/routes';

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const children = useChildren().data;
  // The profile as it was opened: a refresh must not pull it from under the parent's typing.
  const [child] = useState(() => children?.find(({ id }) => id === route.params?.childId));
  return <ChildForm child={child} />;
}
