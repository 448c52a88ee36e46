import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const TyphoonScreen = (): ReactElement => <Page title="Typhoon" />;
