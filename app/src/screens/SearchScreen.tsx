import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const SearchScreen = (): ReactElement => <Page title="Search" />;
