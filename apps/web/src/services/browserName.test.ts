import { getBrowserName } from './browserName';

test.each([
  ['Edge · Windows', '(Windows NT 10.0; Win64; x64) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0'],
  ['Chrome · Android', '(Linux; Android 10; K) Chrome/140.0.0.0 Mobile Safari/537.36'],
  ['Safari · iPhone', '(iPhone; CPU iPhone OS 18_6 like Mac OS X) Version/18.6 Safari/604.1'],
  ['Firefox · Mac', '(Macintosh; Intel Mac OS X 10.15; rv:142.0) Gecko/20100101 Firefox/142.0'],
  ['', 'unknown'],
])('the name is "%s" for %s', (expectedName, userAgent) => {
  expect(getBrowserName(`Mozilla/5.0 ${userAgent}`)).toBe(expectedName);
});
