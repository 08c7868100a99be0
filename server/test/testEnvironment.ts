/** Valid values for every required variable except DATABASE_URL, and a free loopback port. */
export const TEST_ENVIRONMENT = {
  RP_ID: 'localhost',
  IOS_APP_ID: 'ABCDE12345.test.hanasa',
  ANDROID_PACKAGE_NAME: 'test.hanasa',
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('FB').join(':'),
  HOST: '127.0.0.1',
  PORT: '0',
};
