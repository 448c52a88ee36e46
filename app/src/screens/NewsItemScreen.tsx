import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const NewsItemScreen = (): ReactElement => <Page title="NewsItem" />;
