import { expect, test } from 'vitest';
import { parseUserAgent } from './parse-user-agent';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15';
const CHROME = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

test.each([
  ['iPhone', 'Safari', true, `${IPHONE} Version/18.0 Mobile/15E148 Safari/604.1`],
  ['iPhone', 'Chrome', true, `${IPHONE} CriOS/140.0 Mobile/15E148 Safari/604.1`],
  ['iPhone', 'LINE', true, `${IPHONE} Mobile/15E148 Safari Line/14.0.0`],
  ['Android', 'Chrome', true, `Mozilla/5.0 (Linux; Android 10; K) ${CHROME}`],
  ['Windows', 'Edge', false, `Mozilla/5.0 (Windows NT 10.0; Win64; x64) ${CHROME} Edg/140.0.0.0`],
  ['Mac', 'Firefox', false, 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10.15) Firefox/140.0'],
])('a browser on %s is recognized as %s', (platform, browser, isHandheld, userAgent) => {
  expect(parseUserAgent(userAgent)).toEqual({ platform, browser, isHandheld, isPhoneApp: false });
});

test.each([
  ['iOS', 'StylistBooking/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
  ['Android', 'okhttp/4.12.0'],
])('the phone app on %s is recognized', (platform, userAgent) => {
  expect(parseUserAgent(userAgent)).toMatchObject({ platform, isPhoneApp: true });
});

test.each(['', 'curl/8.5.0'])('"%s" has neither a platform nor a browser', (userAgent) => {
  expect(parseUserAgent(userAgent)).toMatchObject({ platform: null, browser: null });
});
