import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const MenuScreen = (): ReactElement => <Page title="Menu" />;
