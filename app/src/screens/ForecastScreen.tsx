import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const ForecastScreen = (): ReactElement => <Page title="Forecast" />;
