/* eslint-disable @typescript-eslint/no-unused-vars */
import type { ReactElement } from 'react';

export const StormCards = (): ReactElement | null => null;
