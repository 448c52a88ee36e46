import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingRows } from './LoadingRows';
import { Notice } from './Notice';

const Unavailable = (): ReactElement => <Notice title={useTranslation().t('chartUnavailable')} />;

/** The chart library is large and a launch does not need it, so a chart loads when first drawn. */
export const lazyChart = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  height: number,
): ComponentType<Props> => {
  const Chart = lazy<ComponentType<Props>>(async () => ({
    default: await load().catch(() => Unavailable),
  }));
  return (props) => (
    <Suspense fallback={<LoadingRows count={1} height={height} />}>
      <Chart {...props} />
    </Suspense>
  );
};
