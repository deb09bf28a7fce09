import { z } from 'zod';
import { parseIdentity } from '@/station/model/identity';
import { words } from '@/text';

export const identityField = z.string().transform(parseIdentity).pipe(z.number(words.common.badIdentity));
