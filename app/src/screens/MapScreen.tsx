import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const MapScreen = (): ReactElement => <Page title="Map" />;
