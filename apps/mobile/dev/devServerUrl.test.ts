import { getDevServerUrl } from './devServerUrl';

test.each([
  ['http://localhost:8081/dev/index.bundle?platform=ios', 'http://localhost:8080'],
  ['http://10.0.2.2:8081/dev/index.bundle?platform=android', 'http://10.0.2.2:8080'],
  ['http://192.168.1.20:8081/dev/index.bundle', 'http://192.168.1.20:8080'],
  ['file:///Quintet.app/main.jsbundle', 'http://localhost:8080'],
])('a bundle from %s talks to %s', (bundleUrl, expectedUrl) => {
  expect(getDevServerUrl(bundleUrl)).toBe(expectedUrl);
});

test('the port follows the PORT setting', () => {
  expect(getDevServerUrl('http://10.0.2.2:8081/', '9000')).toBe('http://10.0.2.2:9000');
});
