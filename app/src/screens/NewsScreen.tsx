import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const NewsScreen = (): ReactElement => <Page title="News" />;
