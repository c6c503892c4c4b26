import type {Services} from '@recado/lib/services';

import {requiredContext} from './requiredContext';

export const [ServicesContext, useServices] =
  requiredContext<Services>('Services');
