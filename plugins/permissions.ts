/** What the template and libraries ask for on Android, for features that the app does not use. */
export const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** iOS draws this prompt itself, so its words cannot come from i18next. */
export const LOCAL_NETWORK_PROMPT = {
  en: 'Pullfinch connects to the git servers that you add on your own network.',
  de: 'Pullfinch verbindet sich mit hinzugefügten Git-Servern im eigenen Netzwerk.',
  es: 'Pullfinch se conecta a los servidores git que añadas en tu propia red.',
  fr: 'Pullfinch se connecte aux serveurs git que vous ajoutez sur votre propre réseau.',
  'zh-Hans': 'Pullfinch 需要连接你添加的本地网络中的 Git 服务器。',
};

/** The reasons that React Native and the Expo modules declare for the system calls that Apple lists. */
const ACCESSED_APIS = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
