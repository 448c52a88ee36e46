import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const SavedPlacesScreen = (): ReactElement => <Page title="SavedPlaces" />;
