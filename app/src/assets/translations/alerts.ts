import { wording } from './wording';

export const alerts = wording(
  {
    title: 'Alerts',
    switchFor: 'Alerts for {{name}}',
    offer: 'Turn alerts on',
    turnedOn: 'Alerts are on for {{name}}.',
    warningsAndRain: {
      city: 'When PAGASA warns, or the chance of rain reaches {{pct}}%',
      station: 'For warnings and rain at this spot, not the station’s readings',
      gauge: 'When the water reaches alarm or critical, and for warnings and rain',
    },
    rainOnly: {
      city: 'When the chance of rain reaches {{pct}}% within 6 hours',
      station: 'For rain at this spot, not for the station’s readings',
      gauge: 'For rain at this spot, not for the water level',
    },
    kinds: {
      rain: 'Rain alerts',
      'wind-signal': 'Wind signals',
      'storm-surge': 'Storm surge',
      'rainfall-warning': 'Rainfall warnings',
      river: 'River levels',
      danger: 'Danger to life',
    },
    warnings: {
      title: 'Warning alerts',
      detail:
        'Wind signals, storm surge, orange and red rainfall warnings, and saved river gauges at alarm level',
    },
    wake: {
      title: 'Wake me when life is at risk',
      detail:
        'Signal No. 3 and up, a severe storm surge, a red rainfall warning and a critical river sound at any hour.',
    },
    test: {
      title: 'Send a test alert',
      detail: 'Hear how an alert sounds on this device.',
      noticeTitle: 'Test alert',
      noticeBody: 'This is only a test. This device can show alerts.',
      sent: 'A test alert was sent. If you did not hear it, check the volume and Do Not Disturb.',
      failed: 'The test alert could not be shown. Check the notification settings.',
    },
    background: {
      last: 'Last checked in the background: {{time}}',
      never: 'Not yet checked in the background',
      android:
        'If this falls hours behind, a battery saver is stopping the app. Allow it to run in the background in system settings.',
      ios: 'If this falls hours behind, turn on Background App Refresh, turn off Low Power Mode, and do not swipe the app away.',
    },
    notOfficial: {
      title: 'This is not an official emergency channel',
      detail:
        'An alert can come late or not at all. Listen to the radio, and follow PAGASA and your local officials.',
    },
    cannotShow: 'On, but notifications are not allowed',
    threshold: 'Alert me when the chance of rain reaches',
    rule: 'A warning alerts you each time that it rises. Rain alerts look 6 hours ahead, and come at most once in 6 hours for each place.',
    placesOn: 'Places with alerts on: {{amount}}',
    noPlaces: 'No place has alerts on yet',
    choosePlaces: 'Choose them in Saved Places',
    quiet: {
      title: 'Quiet hours',
      detail: 'No alerts in these hours, by this device’s clock',
      detailWithDanger: 'Only danger to life sounds in these hours, by this device’s clock',
      which: 'Which one do you mean?',
      from: 'Quiet from',
      until: 'Quiet until',
      unreadable: 'Type a time such as 10:00 PM or 22:00.',
      same: 'The start and the end are the same, so no hours are quiet.',
    },
    channel: {
      title: 'How alerts reach you',
      push: 'The server sends them through Apple, also when the app is closed, usually within a few minutes. With no signal, none arrives.',
      android:
        'This phone checks for itself: every 2 minutes while the app is open, and at best every 15 when it is closed. A sleeping phone can be hours late.',
      ios: 'This phone checks for itself every 2 minutes while the app is open. A closed app checks only when iOS allows, which can be hours, and never once you swipe it away.',
      browser:
        'This page checks for itself every 2 minutes, and only while it is open. A closed page gets no alerts.',
    },
    off: {
      phone: 'Notifications are off for this app, so alerts cannot be shown.',
      browser:
        'Notifications are not allowed for this site, so alerts cannot be shown. Allow them in the site’s settings, beside the address bar.',
      unsupported: 'Notifications are not available here, so alerts cannot be shown.',
      openSettings: 'Open system settings',
      allow: 'Allow notifications',
    },
  },
  {
    title: 'Mga alerto',
    switchFor: 'Mga alerto para sa {{name}}',
    offer: 'I-on ang mga alerto',
    turnedOn: 'Naka-on na ang mga alerto para sa {{name}}.',
    warningsAndRain: {
      city: 'Kapag may babala ang PAGASA, o umabot sa {{pct}}% ang tsansa ng ulan',
      station: 'Para sa babala at ulan sa lugar na ito, hindi sa sukat ng istasyon',
      gauge: 'Kapag umabot ang tubig sa alarm o critical level, at para sa babala at ulan',
    },
    rainOnly: {
      city: 'Kapag {{pct}}% o higit ang tsansa ng ulan sa susunod na 6 na oras',
      station: 'Para sa ulan sa lugar na ito, hindi sa sukat ng istasyon',
      gauge: 'Para sa ulan sa lugar na ito, hindi sa taas ng tubig',
    },
    kinds: {
      rain: 'Mga alerto sa ulan',
      'wind-signal': 'Mga wind signal',
      'storm-surge': 'Storm surge',
      'rainfall-warning': 'Mga babala sa ulan',
      river: 'Taas ng ilog',
      danger: 'Panganib sa buhay',
    },
    warnings: {
      title: 'Mga alerto sa babala',
      detail:
        'Wind signal, storm surge, kahel at pulang babala sa ulan, at naka-save na panukat ng ilog na nasa alarm level',
    },
    wake: {
      title: 'Gisingin ako kapag nanganganib ang buhay',
      detail:
        'Tutunog anumang oras ang Signal No. 3 pataas, malubhang storm surge, pulang babala sa ulan at ilog na nasa critical level.',
    },
    test: {
      title: 'Magpadala ng pansubok na alerto',
      detail: 'Pakinggan kung paano tumutunog ang alerto sa device na ito.',
      noticeTitle: 'Pansubok na alerto',
      noticeBody: 'Pagsubok lang ito. Nakakapagpakita ng alerto ang device na ito.',
      sent: 'Naipadala ang pansubok na alerto. Kung hindi mo narinig, tingnan ang volume at ang Do Not Disturb.',
      failed: 'Hindi maipakita ang pansubok na alerto. Tingnan ang settings ng mga notification.',
    },
    background: {
      last: 'Huling tumingin sa background: {{time}}',
      never: 'Hindi pa tumitingin sa background',
      android:
        'Kung ilang oras na itong huli, pinipigilan ng battery saver ang app. Payagan itong tumakbo sa background sa settings ng system.',
      ios: 'Kung ilang oras na itong huli, i-on ang Background App Refresh, i-off ang Low Power Mode, at huwag i-swipe paalis ang app.',
    },
    notOfficial: {
      title: 'Hindi ito opisyal na daluyan ng babala sa emergency',
      detail:
        'Maaaring mahuli o hindi dumating ang alerto. Makinig sa radyo, at sundin ang PAGASA at ang mga lokal na opisyal.',
    },
    cannotShow: 'Naka-on, pero hindi pinapayagan ang mga notification',
    threshold: 'Alertuhan ako kapag ang tsansa ng ulan ay umabot sa',
    rule: 'May alerto tuwing tumataas ang babala. Sakop ng alerto sa ulan ang susunod na 6 na oras, at isa lang ito bawat lugar sa loob ng 6 na oras.',
    placesOn: 'Mga lugar na may alerto: {{amount}}',
    noPlaces: 'Wala pang lugar na may alerto',
    choosePlaces: 'Pumili sa mga naka-save na lugar',
    quiet: {
      title: 'Oras ng katahimikan',
      detail: 'Walang alerto sa mga oras na ito, ayon sa orasan ng device',
      detailWithDanger:
        'Panganib sa buhay lang ang tutunog sa mga oras na ito, ayon sa orasan ng device',
      which: 'Alin ang ibig mong sabihin?',
      from: 'Tahimik mula',
      until: 'Tahimik hanggang',
      unreadable: 'Mag-type ng oras gaya ng 10:00 PM o 22:00.',
      same: 'Pareho ang simula at ang wakas, kaya walang oras na tahimik.',
    },
    channel: {
      title: 'Paano dumarating ang mga alerto',
      push: 'Ipinapadala ng server ang mga ito sa pamamagitan ng Apple, kahit sarado ang app, karaniwan sa loob ng ilang minuto. Walang darating kapag walang signal.',
      android:
        'Ang teleponong ito ang tumitingin: tuwing 2 minuto habang bukas ang app, at pinakamadalas na ang tuwing 15 kapag sarado. Maaaring mahuli nang ilang oras kapag tulog ang telepono.',
      ios: 'Tumitingin ang teleponong ito tuwing 2 minuto habang bukas ang app. Kapag sarado, tumitingin lang ito kung pinapayagan ng iOS, na maaaring abutin ng ilang oras, at hindi na kapag ini-swipe mo ito paalis.',
      browser:
        'Ang pahinang ito ang tumitingin tuwing 2 minuto, habang nakabukas lang ito. Walang alerto kapag sarado ang pahina.',
    },
    off: {
      phone: 'Naka-off ang mga notification ng app na ito, kaya hindi maipapakita ang mga alerto.',
      browser:
        'Hindi pinapayagan ang mga notification sa site na ito, kaya hindi maipapakita ang mga alerto. Payagan ang mga ito sa settings ng site, sa tabi ng address bar.',
      unsupported: 'Walang notification dito, kaya hindi maipapakita ang mga alerto.',
      openSettings: 'Buksan ang settings ng system',
      allow: 'Payagan ang mga notification',
    },
  },
);
