import { useMutation } from '@tanstack/react-query';

import { checkContent } from '@/lib/api/content-checks';

export const useContentCheck = () => useMutation({ mutationFn: checkContent });
