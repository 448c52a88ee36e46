import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const SensorScreen = (): ReactElement => <Page title="Sensor" />;
