import { readAddress } from './address';

const ADDRESS = 'https://orbits.example/gp?GROUP={group}';

it.each([
  ` ${ADDRESS}\n`,
  `<${ADDRESS}>`,
  'orbits.example/gp?GROUP={GROUP}',
  'https://orbits.example/gp?GROUP=%7Bgroup%7D',
])('reads "%s"', (text) => expect(readAddress(text)).toBe(ADDRESS));

it.each([
  'orbits',
  'two words.example',
  'https://',
  'ftp://orbits.example',
  'javascript:alert(1)',
])('refuses "%s"', (text) => expect(readAddress(text)).toBeNull());
