import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';

export const SettingsScreen = (): ReactElement => <Page title="Settings" />;
