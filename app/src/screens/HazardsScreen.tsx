import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const HazardsScreen = (): ReactElement => <Page title="Hazards" />;
