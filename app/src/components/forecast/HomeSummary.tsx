/* eslint-disable @typescript-eslint/no-unused-vars */
import type { ReactElement } from 'react';

export const HomeSummary = (): ReactElement | null => null;
