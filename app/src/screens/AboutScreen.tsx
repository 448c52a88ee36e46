import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const AboutScreen = (): ReactElement => <Page title="About" />;
