import type { SystemPush } from './push.types';

export const systemPush: SystemPush | null = null;
