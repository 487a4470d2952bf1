import { z } from 'zod';

import { idField } from '@shared/contracts/fields';

export const idParams = z.object({ id: idField });
