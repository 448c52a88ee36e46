import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

/** A link opens a screen over its tab's first, which is not drawn until the user goes back to it. */
export const OnceInFront = ({ children }: { children: ReactNode }): ReactNode => {
  const inFront = useIsFocused();
  const [seen, setSeen] = useState(inFront);
  if (inFront && !seen) setSeen(true);
  return seen && children;
};
