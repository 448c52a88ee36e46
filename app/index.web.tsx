import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { preloadScreens } from '@/navigators/screens';
import { whenLineIsQuiet } from '@/network/quiet-line';

const OPENS_ON_MAP = /^\/(app\/map\/?)?$/;

if (!OPENS_ON_MAP.test(location.pathname)) void preloadScreens();

createRoot(document.getElementById('root')!).render(<App />);

// The service worker downloads the rest of the app. If it is refused, the next launch asks again.
if (import.meta.env.PROD) {
  void whenLineIsQuiet()
    .then(() => navigator.serviceWorker?.register('/sw.js'))
    .catch(() => undefined);
}
