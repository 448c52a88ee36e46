/* global self */
// Part of the service worker: a tap on a rain alert opens that place's forecast.
const openForecast = async (data) => {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(`/app/forecast?lat=${data.lat}&lon=${data.lon}`);
  page.postMessage({ tappedNotice: data });
  return page.focus();
};

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openForecast(event.notification.data));
});
