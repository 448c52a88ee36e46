import { wording } from './wording';

export const alerts = wording(
  {
    title: 'Rain alerts',
    switchFor: 'Rain alerts for {{name}}',
    whenCity: 'When the chance reaches {{pct}}% within 6 hours',
    whenStation: 'For rain at this spot, not for the station’s readings',
    cannotShow: 'On, but notifications are not allowed',
    threshold: 'Alert me when the chance of rain reaches',
    rule: 'Alerts look 6 hours ahead. Each place gets at most one in 6 hours.',
    placesOn: 'Places with alerts on: {{amount}}',
    noPlaces: 'No place has alerts on yet',
    choosePlaces: 'Choose them in Saved Places',
    quiet: {
      title: 'Quiet hours',
      detail: 'No alerts in these hours, by this device’s clock',
      from: 'Quiet from',
      until: 'Quiet until',
      unreadable: 'Type a time such as 10:00 PM or 22:00.',
      same: 'The start and the end are the same, so no hours are quiet.',
    },
    channel: {
      title: 'How alerts reach you',
      push: 'The server sends them through Apple, also when the app is closed.',
      pushLost:
        'The server cannot be reached. After 15 minutes this phone checks its saved forecast instead, while the app is running.',
      android:
        'This phone checks for itself, and schedules alerts from the saved forecast. A closed app is checked only when Android allows, so an alert can come late.',
      ios: 'This phone checks for itself, and schedules alerts from the saved forecast. A closed app gets a newer forecast only when iOS allows, and never once you swipe it away.',
      browser:
        'This page checks for itself, and only while it is open. A closed page gets no alerts.',
    },
    off: {
      phone: 'Notifications are off for this app, so rain alerts cannot be shown.',
      browser:
        'Notifications are not allowed for this site, so rain alerts cannot be shown. Allow them in the site’s settings, beside the address bar.',
      unsupported: 'Notifications are not available here, so rain alerts cannot be shown.',
      openSettings: 'Open system settings',
      allow: 'Allow notifications',
    },
  },
  {
    title: 'Mga alerto sa ulan',
    switchFor: 'Mga alerto sa ulan para sa {{name}}',
    whenCity: 'Kapag {{pct}}% o higit ang tsansa sa susunod na 6 na oras',
    whenStation: 'Para sa ulan sa lugar na ito, hindi sa sukat ng istasyon',
    cannotShow: 'Naka-on, pero hindi pinapayagan ang mga notification',
    threshold: 'Alertuhan ako kapag ang tsansa ng ulan ay umabot sa',
    rule: 'Sakop ng alerto ang susunod na 6 na oras. Isa lang bawat lugar sa loob ng 6 na oras.',
    placesOn: 'Mga lugar na may alerto: {{amount}}',
    noPlaces: 'Wala pang lugar na may alerto',
    choosePlaces: 'Pumili sa mga naka-save na lugar',
    quiet: {
      title: 'Oras ng katahimikan',
      detail: 'Walang alerto sa mga oras na ito, ayon sa orasan ng device',
      from: 'Tahimik mula',
      until: 'Tahimik hanggang',
      unreadable: 'Mag-type ng oras gaya ng 10:00 PM o 22:00.',
      same: 'Pareho ang simula at ang wakas, kaya walang oras na tahimik.',
    },
    channel: {
      title: 'Paano dumarating ang mga alerto',
      push: 'Ipinapadala ng server ang mga ito sa pamamagitan ng Apple, kahit sarado ang app.',
      pushLost:
        'Hindi maabot ang server. Pagkalipas ng 15 minuto, ang naka-save na taya ang titingnan ng teleponong ito habang tumatakbo ang app.',
      android:
        'Ang teleponong ito ang tumitingin at nag-iiskedyul ng mga alerto mula sa naka-save na taya. Kapag sarado ang app, tumitingin lang ito kung pinapayagan ng Android, kaya maaaring mahuli ang alerto.',
      ios: 'Ang teleponong ito ang tumitingin at nag-iiskedyul ng mga alerto mula sa naka-save na taya. Kapag sarado ang app, kumukuha lang ito ng bagong taya kung pinapayagan ng iOS, at hindi na kapag ini-swipe mo ito paalis.',
      browser:
        'Ang pahinang ito ang tumitingin, habang nakabukas lang ito. Walang alerto kapag sarado ang pahina.',
    },
    off: {
      phone:
        'Naka-off ang mga notification ng app na ito, kaya hindi maipapakita ang mga alerto sa ulan.',
      browser:
        'Hindi pinapayagan ang mga notification sa site na ito, kaya hindi maipapakita ang mga alerto sa ulan. Payagan ang mga ito sa settings ng site, sa tabi ng address bar.',
      unsupported: 'Walang notification dito, kaya hindi maipapakita ang mga alerto sa ulan.',
      openSettings: 'Buksan ang settings ng system',
      allow: 'Payagan ang mga notification',
    },
  },
);
