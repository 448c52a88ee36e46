/* global self */
// Part of the service worker: a tap on an alert opens its town or its gauge.
const addressOf = (data) => {
  if (!data) return '/app/menu/settings';
  if (data.sensorId) return `/app/hazards/sensor/${encodeURIComponent(data.sensorId)}`;
  return `/app/forecast?lat=${data.lat}&lon=${data.lon}`;
};

const openScreen = async (data) => {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(addressOf(data));
  page.postMessage({ tappedNotice: data });
  return page.focus();
};

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data));
});
