import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  /** Holds their room. */
  meanwhile?: ReactNode;
  children: ReactNode;
}

/**
 * Draws its children one frame after the rest. On a slow phone the first frame is what is waited
 * for, so it holds only a screen's answer, and what lies below that goes in here.
 */
export const Later = ({ meanwhile, children }: Props): ReactNode =>
  useDeferredValue(true, false) ? children : meanwhile;
